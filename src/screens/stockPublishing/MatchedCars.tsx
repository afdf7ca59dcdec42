import { limits } from '@sikka/contract/limits';
import { CheckMark, EmptyState } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ReviewList } from './ReviewList';
import { StockCarRow } from './StockCarRow';
import type { PhotoReview } from './usePhotoReview';

export function MatchedCars({ carGroups, setIncluded }: PhotoReview) {
  const { t } = useWords();
  return (
    <ReviewList
      data={carGroups}
      keyExtractor={({ car }) => car.id}
      renderItem={({ item: { car, files, existingCount, excessCount, isIncluded } }) => (
        <StockCarRow
          car={car}
          role="checkbox"
          aria-checked={isIncluded}
          leading={<PhotoThumbnail uri={files[0]?.uri ?? car.cover?.url} />}
          detail={dotted(
            t('stockPhotos.photoCount', { count: files.length }),
            existingCount > 0 && t('stockPhotos.existing', { total: existingCount }),
            excessCount > 0 &&
              t('stockPhotos.excess', { total: excessCount, limit: limits.photosPerAd }),
          )}
          trailing={<CheckMark checked={isIncluded} />}
          onPress={() => setIncluded(car.id, !isIncluded)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="image-search-outline"
          title={t('stockPhotos.noMatches')}
          text={t('stockPhotos.noMatchesHelp')}
        />
      }
    />
  );
}
