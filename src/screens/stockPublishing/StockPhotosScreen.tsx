import { useState } from 'react';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import type { PickedPhoto } from '../../services/matchStockPhotos';
import { GuestScreen } from './GuestScreen';
import { PickPhotosStep } from './PickPhotosStep';
import { ReviewPhotosStep } from './ReviewPhotosStep';

export function StockPhotosScreen() {
  const { t } = useWords();
  const user = useUser();
  const [photos, setPhotos] = useState<PickedPhoto[]>();
  if (!user) return <GuestScreen title={t('stockPhotos.title')} />;
  return photos ? (
    <ReviewPhotosStep pickedPhotos={photos} />
  ) : (
    <PickPhotosStep onMatched={setPhotos} />
  );
}
