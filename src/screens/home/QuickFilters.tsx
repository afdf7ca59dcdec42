import type { Search } from '@sikka/contract/filters';
import { hasFilters, searchKey } from '@sikka/contract/searchEdits';
import { searchLine } from '@sikka/contract/searchWords';
import { choicesOf } from '@sikka/contract/vocabulary';
import { bodyIcons } from '../../components/search/bodyIcons';
import { Chip, Row, Strip, type IconName } from '../../components/ui';
import { useWords } from '../../i18n/format';

const shortcuts: Record<Search['kind'], { filters: Search['filters']; icon?: IconName }[]> = {
  car: [
    { filters: {}, icon: 'view-grid' },
    ...choicesOf('bodyType').map(body => ({
      filters: { bodyTypes: [body] },
      icon: bodyIcons[body],
    })),
  ],
  plate: [
    {},
    ...[2, 3, 4].map(count => ({ digitCounts: [count] })),
    ...choicesOf('platePattern').map(pattern => ({ patterns: [pattern] })),
  ].map(filters => ({ filters })),
};

interface Props {
  search: Search;
  onChange(search: Search): void;
}

/** Narrows Home's list with one tap. */
export function QuickFilters({ search, onChange }: Props) {
  const { t, format } = useWords();
  return (
    <Strip>
      <Row role="radiogroup" aria-label={t('home.quickFilters')}>
        {shortcuts[search.kind].map(({ filters, icon }) => {
          const shortcut: Search = { kind: search.kind, filters };
          const key = searchKey(shortcut);
          return (
            <Chip
              key={key}
              role="radio"
              icon={icon}
              label={
                hasFilters(shortcut) ? searchLine(shortcut, format.language, []) : t('home.all')
              }
              selected={key === searchKey(search)}
              onPress={() => onChange(shortcut)}
            />
          );
        })}
      </Row>
    </Strip>
  );
}
