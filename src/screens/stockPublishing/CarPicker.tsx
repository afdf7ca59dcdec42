import type { StockCar } from '@sikka/contract/stockPublishing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, PagedList, Segmented, Sheet } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { myAdsApi } from '../../store/api/myAds';
import { space } from '../../theme';
import { AdSearchField } from '../myAds/AdSearchField';
import { StockCarRow } from './StockCarRow';

const unsoldStatuses = ['draft', 'active', 'paused'] as const;

interface Props {
  onPick(car: StockCar): void;
  onClose(): void;
}

function CarList({ onPick }: Pick<Props, 'onPick'>) {
  const { t, format } = useWords();
  const [q, setQuery] = useState('');
  const [status, setStatus] = useState<(typeof unsoldStatuses)[number]>('draft');
  const query = myAdsApi.useMyAdsInfiniteQuery({ kind: 'car', status, q });
  return (
    <>
      <AdSearchField onSearch={setQuery} />
      <View style={styles.tabs}>
        <Segmented<typeof status>
          label={t('myAds.title')}
          options={unsoldStatuses}
          labelOf={option => t(`myAds.tabs.${option}`)}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        query={query}
        rowHeight={72}
        renderItem={({ item }) =>
          item.kind === 'car' ? (
            <StockCarRow
              car={item}
              detail={format.km(item.mileageKm)}
              onPress={() => onPick(item)}
            />
          ) : null
        }
        empty={<EmptyState icon="magnify" title={t('common.noMatches')} />}
      />
    </>
  );
}

export function CarPicker({ onPick, onClose }: Props) {
  const { t } = useWords();
  return (
    <Sheet tall title={t('stockPhotos.chooseCar')} onClose={onClose}>
      <CarList onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
