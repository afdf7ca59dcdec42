import type { Search } from '@sikka/contract/filters';
import { hasFilters } from '@sikka/contract/searchEdits';
import { searchLine } from '@sikka/contract/searchWords';
import { useState, type PropsWithChildren } from 'react';
import { Card, Icon, ListRow } from '../../../components/ui';
import { useMakes } from '../../../hooks/useMakes';
import { useWords } from '../../../i18n/format';

interface Props {
  /** The filters that the sections inside have set. They stay readable while it is collapsed. */
  search: Search;
  /** Names the sections inside. */
  placeholder: string;
}

export function MoreFilters({ search, placeholder, children }: PropsWithChildren<Props>) {
  const { t, format } = useWords();
  const { makes } = useMakes();
  const [isExpanded, setIsExpanded] = useState(hasFilters(search));
  return (
    <>
      <Card flush>
        <ListRow
          label={t('search.moreFilters')}
          detail={hasFilters(search) ? searchLine(search, format.language, makes) : placeholder}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
      {isExpanded && children}
    </>
  );
}
