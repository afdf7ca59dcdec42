import type { AdKind } from '@sikka/contract/adFields';
import { searchKey } from '@sikka/contract/searchEdits';
import { searchLine } from '@sikka/contract/searchWords';
import { memo } from 'react';
import { View } from 'react-native';
import { SearchRow } from '../../components/search/SearchRow';
import { EmptyState, Loaded, Skeleton } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useSearchedSellerId } from '../../hooks/useSearchedSellerId';
import { useWords } from '../../i18n/format';
import { searchApi } from '../../store/api/search';
import { countText } from './countText';
import { latestReply } from './latestReply';
import { useTypedSearch } from './useTypedSearch';

export const Suggestions = memo(({ kind, text }: { kind: AdKind; text: string }) => {
  const { t, format } = useWords();
  const { makes } = useMakes();
  const sellerId = useSearchedSellerId();
  const { submit } = useTypedSearch(kind);
  const query = searchApi.useSuggestionsQuery({ kind, q: text });
  const currentData = latestReply(query);

  const nothing = (
    <EmptyState
      icon="magnify"
      title={t('search.noSuggestions')}
      text={t('search.noSuggestionsIntro')}
      action={{ label: t('search.searchAnyway'), onPress: () => submit(text) }}
    />
  );

  return (
    <Loaded query={{ ...query, currentData }} skeleton={<Skeleton heights={[36, 36, 36]} />}>
      {({ items, sort, ignored }) =>
        items.length ? (
          <View>
            {items.map(({ search, count }) => (
              <SearchRow
                key={searchKey(search)}
                icon="magnify"
                search={search}
                line={searchLine(search, format.language, makes)}
                resultsParams={{ sort, ignored: ignored.join(t('search.comma')) || undefined }}
                // `count` covers all sellers.
                detail={sellerId ? undefined : countText(search.kind, count)}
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
