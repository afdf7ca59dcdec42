import type { AdKind } from '@sikka/contract/adFields';
import { searchKey } from '@sikka/contract/searchEdits';
import { memo } from 'react';
import { View } from 'react-native';
import { SearchRow } from '../../components/search/SearchRow';
import { EmptyState, Loaded, Skeleton } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { searchApi } from '../../store/api/search';
import { countText } from './countText';

export const Suggestions = memo(({ kind, text }: { kind: AdKind; text: string }) => {
  const { t } = useWords();
  const stack = useStack();
  const query = searchApi.useSuggestionsQuery({ kind, q: text });
  // The last suggestions stay while the next ones load.
  const currentData = query.isError ? query.currentData : query.data;

  const nothing = (
    <EmptyState
      icon="magnify"
      title={t('search.noSuggestions')}
      text={t('search.noSuggestionsIntro')}
      action={{
        label: t('search.useFilters'),
        onPress: () => stack.replace('Filters', { search: { kind, filters: {} } }),
      }}
    />
  );

  return (
    <Loaded query={{ ...query, currentData }} skeleton={<Skeleton heights={[36, 36, 36]} />}>
      {({ items }) =>
        items.length ? (
          <View>
            {items.map(({ search, count }) => (
              <SearchRow
                key={searchKey(search)}
                icon="magnify"
                search={search}
                detail={countText(search.kind, count)}
              />
            ))}
          </View>
        ) : (
          nothing
        )
      }
    </Loaded>
  );
});
