import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameSearchField } from '../../components/catalogue/NameSearchField';
import { EmptyState, Header, IconButton, Screen, Segmented } from '../../components/ui';
import { useAppSelector, useUser } from '../../hooks/store';
import { useDebounced } from '../../hooks/useDebounced';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { selectConversations } from '../../store/chats';
import { space } from '../../theme';
import { ChatInvitation } from './ChatInvitation';
import { ConversationList } from './inbox/ConversationList';

const SEARCH_DEBOUNCE_MS = 300;

const tabFilters = ['all', 'buying', 'selling', 'unread'] as const;
type TabFilter = (typeof tabFilters)[number];

function Conversations() {
  const { t } = useWords();
  const stack = useStack();
  const [filter, setFilter] = useState<TabFilter>('all');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebounced(typedText.trim(), typedText ? SEARCH_DEBOUNCE_MS : 0);
  const hasConversations = useAppSelector(state => selectConversations(state).length > 0);

  function renderEmptyState() {
    if (searchText) {
      return (
        <EmptyState icon="magnify" title={t('inbox.noMatches')} text={t('inbox.noMatchesIntro')} />
      );
    }
    return filter === 'all' ? (
      <EmptyState
        icon="chat-processing-outline"
        title={t('chat.emptyTitle')}
        text={t('chat.emptyIntro')}
        action={{ label: t('chat.browse'), onPress: () => stack.popTo('Tabs', { tab: 'home' }) }}
      />
    ) : (
      <EmptyState
        icon={filter === 'unread' ? 'check-all' : 'chat-processing-outline'}
        title={t(`chat.emptyFilter.${filter}`)}
        action={{ label: t('chat.showAll'), onPress: () => setFilter('all') }}
      />
    );
  }

  return (
    <>
      {hasConversations && (
        <>
          <NameSearchField label={t('inbox.search')} text={typedText} onChange={setTypedText} />
          <View style={styles.filters}>
            <Segmented<TabFilter>
              label={t('common.tabs.chats')}
              options={tabFilters}
              labelOf={option => t(`chat.filters.${option}`)}
              value={filter}
              onChange={setFilter}
            />
          </View>
        </>
      )}
      <ConversationList filter={filter} searchText={searchText} empty={renderEmptyState()} />
    </>
  );
}

export function ChatsScreen() {
  const { t } = useWords();
  const stack = useStack();
  const user = useUser();
  const header = (
    <Header back={false} title={t('common.tabs.chats')}>
      {user && (
        <IconButton
          icon="archive-outline"
          label={t('inbox.archived')}
          onPress={() => stack.navigate('ArchivedChats')}
        />
      )}
    </Header>
  );
  return <Screen header={header}>{user ? <Conversations /> : <ChatInvitation />}</Screen>;
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.page, paddingBottom: space.xs },
});
