import type { CarCard } from '@sikka/contract/ads';
import { getModelNumber } from '@sikka/contract/modelNumber';
import { skipToken } from '@reduxjs/toolkit/query';
import { ListRow, RowGroup } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { searchApi } from '../../store/api/search';

/** Links a car that is known by a number to the plates that contain it, if any are for sale. */
export function MatchingPlates({ car }: { car: CarCard }) {
  const { t, format } = useWords();
  const stack = useStack();
  const number = getModelNumber(car);
  const search = number ? ({ kind: 'plate', filters: { contains: number } } as const) : undefined;
  const total = searchApi.useCountsQuery(search ?? skipToken).currentData?.total;
  if (!search || !total) return null;

  return (
    <RowGroup>
      <ListRow
        icon="numeric"
        label={t('plate.matching', { number })}
        detail={t('plate.matchingCount', { total: format.number(total) })}
        onPress={() => stack.push('Results', { search, sort: 'digitsAsc' })}
      />
    </RowGroup>
  );
}
