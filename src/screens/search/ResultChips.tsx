import type { Search } from '@sikka/contract/filters';
import { sorts, type Sort } from '@sikka/contract/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, MenuSheet, Strip } from '../../components/ui';
import { useSearchParts } from '../../hooks/useSearchText';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { SuggestedFilters } from './SuggestedFilters';

interface Props {
  search: Search;
  onSearch(search: Search): void;
  sort: Sort;
  onSort(sort: Sort): void;
  /** Whether there are enough results to suggest more filters. */
  canNarrow: boolean;
}

/** The order of the results, then each part of the search, which a press removes. */
export function ResultChips({ search, onSearch, sort, onSort, canNarrow }: Props) {
  const { t } = useWords();
  const [sorting, setSorting] = useState(false);
  const parts = useSearchParts(search);
  return (
    <View style={styles.bar}>
      <Strip>
        <Chip
          icon="sort"
          label={t(`search.sorts.${sort}`)}
          accessibilityHint={t('search.sortBy')}
          onPress={() => setSorting(true)}
        />
        {parts.map(({ filter, label, without }) => (
          <Chip
            key={filter + label}
            removable
            label={label}
            aria-label={t('search.remove', { what: label })}
            onPress={() => onSearch(without())}
          />
        ))}
        {canNarrow && <SuggestedFilters search={search} onSearch={onSearch} />}
      </Strip>
      {sorting && (
        <MenuSheet
          title={t('search.sortBy')}
          onClose={() => setSorting(false)}
          items={sorts[search.kind].map(option => ({
            label: t(`search.sorts.${option}`),
            current: option === sort,
            onPress: () => onSort(option),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.sm },
});
