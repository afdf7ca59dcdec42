import { specLabels } from '@sikka/contract/specLabels';
import type { CheckedDraft } from '@sikka/contract/stockPublishing';
import { useAppSelector } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { selectStockPhotos } from '../../store/stockPhotos';
import { StockCarRow } from './StockCarRow';

export function DraftRow({ draft }: { draft: CheckedDraft }) {
  const { t, format } = useWords();
  const stack = useStack();
  const isUploading = useAppSelector(state =>
    selectStockPhotos(state).some(photo => photo.adId === draft.id && !photo.error),
  );
  const fieldLabels: Record<string, string> = {
    ...specLabels[format.language],
    mediaKeys: t('publishStock.photo'),
  };
  const fields = draft.missingFields
    .filter(name => name !== 'mediaKeys' || !isUploading)
    .map(name => fieldLabels[name] ?? name)
    .join(t('stock.listSeparator'));

  return (
    <StockCarRow
      car={draft}
      detail={dotted(
        fields ? t('publishStock.missing', { fields }) : format.aed(draft.priceAed),
        isUploading && t('publishStock.uploading'),
      )}
      onPress={() => stack.navigate('SellCar', { id: draft.id })}
    />
  );
}
