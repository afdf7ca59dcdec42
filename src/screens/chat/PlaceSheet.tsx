import { MapSheet } from '../../components/map/MapSheet';
import { Button } from '../../components/ui';
import type { Coordinates } from '../../device/types';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';

export function PlaceSheet({ place, onClose }: { place: Coordinates; onClose(): void }) {
  const { t } = useWords();
  const { openInMaps } = useDevice();
  const toast = useToast();
  const title = t('chat.sharedLocation');
  return (
    <MapSheet
      title={title}
      safetyTip={t('chat.meetingTip')}
      center={place}
      pin={place}
      onClose={onClose}
    >
      <Button
        icon="directions"
        label={t('chat.openInMaps')}
        onPress={() => openInMaps(place, title).catch(() => toast.show(t('chat.noMapsApp')))}
      />
    </MapSheet>
  );
}
