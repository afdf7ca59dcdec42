import type { Search } from '@sikka/contract/filters';
import { withoutFilters } from '@sikka/contract/searchEdits';
import { StyleSheet } from 'react-native';
import { Card, Column, ListRow } from '../../components/ui';
import { useSearchParts } from '../../hooks/useSearchText';
import { useWords } from '../../i18n/format';
import { searchApi } from '../../store/api/search';
import { space } from '../../theme';
import { countText } from './countText';

interface Props {
  search: Search;
  onSearch(search: Search): void;
}

function WiderSearchRow({ search, label, onSearch }: Props & { label: string }) {
  const total = searchApi.useCountsQuery(search).currentData?.total;
  if (!total) return null;
  return (
    <Card flush>
      <ListRow
        icon="filter-remove-outline"
        label={label}
        detail={countText(search.kind, total)}
        onPress={() => onSearch(search)}
      />
    </Card>
  );
}

/** For a search with no results: each filter whose removal finds ads, with their count. */
export function WiderSearches({ search, onSearch }: Props) {
  const { t } = useWords();
  const parts = useSearchParts(search);
  const firstParts = parts.filter((part, index) => part.filter !== parts[index - 1]?.filter);
  // With one filter, "Clear filters" does the same.
  if (firstParts.length < 2) return null;

  return (
    <Column gap="sm" style={styles.list}>
      {firstParts.map(({ filter, without }) => {
        const labels = parts.filter(part => part.filter === filter).map(part => part.label);
        return (
          <WiderSearchRow
            key={filter}
            label={t('search.withoutFilter', { what: labels.join(t('search.comma')) })}
            // A filter's values are alternatives, so removing only one would narrow the search.
            search={labels.length > 1 ? withoutFilters(search, [filter]) : without()}
            onSearch={onSearch}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Cancels the empty state's side padding, to line up with the page margins.
  list: { alignSelf: 'stretch', marginTop: space.sm, marginHorizontal: -space.xl },
});
