import type { Search } from '@sikka/contract/filters';
import { withFilters } from '@sikka/contract/searchEdits';
import { searchLine } from '@sikka/contract/searchWords';
import { Chip } from '../../components/ui';
import { useWords } from '../../i18n/format';

const suggestions: Search[] = [
  { kind: 'car', filters: { regionalSpecs: ['gcc'] } },
  { kind: 'car', filters: { accidentHistories: ['none'] } },
  { kind: 'car', filters: { warranties: ['yes'] } },
  { kind: 'car', filters: { sellerTypes: ['private'] } },
  { kind: 'plate', filters: { emirates: ['dubai'] } },
  { kind: 'plate', filters: { emirates: ['abuDhabi'] } },
  { kind: 'plate', filters: { digitCounts: [3] } },
  { kind: 'plate', filters: { digitCounts: [4] } },
];

interface Props {
  search: Search;
  onSearch(search: Search): void;
}

/** Chips that add a common filter which the search does not set yet. */
export function SuggestedFilters({ search, onSearch }: Props) {
  const { t, format } = useWords();
  const activeFilters = withFilters(search).filters;
  const isAvailable = ({ kind, filters }: Search) =>
    kind === search.kind && Object.keys(filters).every(name => !(name in activeFilters));

  return suggestions.filter(isAvailable).map(suggestion => {
    const label = searchLine(suggestion, format.language, []);
    return (
      <Chip
        key={label}
        icon="plus"
        label={label}
        aria-label={t('search.addFilter', { what: label })}
        onPress={() => onSearch(withFilters(search, suggestion.filters))}
      />
    );
  });
}
