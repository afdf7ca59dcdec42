import type { AdKind } from '@sikka/contract/adFields';
import { sorts } from '@sikka/contract/search';
import { SearchLauncher } from '../../components/search/SearchLauncher';
import { Column, MenuButton, Row } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

/** Opens the ordinary search, filters or sorted results for one seller's ads. */
export function StockSearch({ sellerId, kind }: { sellerId: string; kind: AdKind }) {
  const { t } = useWords();
  const stack = useStack();
  const search = { kind, filters: { sellerId } };
  return (
    <Row>
      <Column grow>
        <SearchLauncher search={search} />
      </Column>
      <MenuButton
        icon="sort"
        label={t('search.sortBy')}
        title={t('search.sortBy')}
        items={sorts[kind].map(sort => ({
          label: t(`search.sorts.${sort}`),
          onPress: () => stack.push('Results', { search, sort }),
        }))}
      />
    </Row>
  );
}
