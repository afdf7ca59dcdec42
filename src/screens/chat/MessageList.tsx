import type { Conversation } from '@sikka/contract/chat';
import { memo, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import {
  Button,
  CountBadge,
  EmptyState,
  ErrorState,
  IconButton,
  Page,
  Skeleton,
} from '../../components/ui';
import { space } from '../../theme';
import type { BubbleProps } from './Bubble';
import { DayLabel } from './DayLabel';
import { isPending, markOf, type Entry } from './entries';
import { MessageRow } from './MessageRow';
import { useChatWords } from './useChatWords';
import type { History } from './useHistory';
import { useReadReceipt } from './useReadReceipt';

/** Further than this from the latest message, the reader is reading back and is not to be moved. */
const READING_BACK = 240;

interface Props {
  conversation: Conversation;
  /** Newest first. */
  entries: Entry[];
  history: History;
}

function Older({ history: { hasOlder, isFetching, error, loadMore } }: Pick<Props, 'history'>) {
  const { t } = useChatWords();
  if (!hasOlder) return null;
  if (error) return <Button small look="tinted" label={t('chat.loadOlder')} onPress={loadMore} />;
  return isFetching && <Skeleton heights={[56, 56]} />;
}

function NoEntries({ history: { hasOlder, error, loadMore } }: Pick<Props, 'history'>) {
  const { t } = useChatWords();
  if (hasOlder) {
    return error ? (
      <ErrorState error={error} onRetry={loadMore} />
    ) : (
      <Skeleton heights={[56, 56, 160]} />
    );
  }
  return (
    <EmptyState
      icon="shield-check-outline"
      title={t('chat.openingTitle')}
      text={t('chat.openingIntro')}
    />
  );
}

/** Memoised, because FlatList calls `renderItem` for every mounted cell whenever it renders. */
const MessageCell = memo(
  ({ previousEntry, ...bubble }: BubbleProps & { previousEntry?: Entry }) => (
    <View>
      <DayLabel entry={bubble.entry} previousEntry={previousEntry} />
      <MessageRow {...bubble} />
    </View>
  ),
);

export function MessageList({ conversation, entries, history }: Props) {
  const { t } = useChatWords();
  const list = useRef<FlatList<Entry>>(null);
  const [readingBack, setReadingBack] = useState(false);
  const viewabilityProps = useReadReceipt(conversation);
  const [latest] = entries;
  const justWritten = latest && isPending(latest) && latest.clientId;
  const showLatest = () => list.current?.scrollToOffset({ offset: 0 });

  useEffect(() => {
    if (justWritten) showLatest();
  }, [justWritten]);

  const renderEntry = ({ item, index }: ListRenderItemInfo<Entry>) => (
    <MessageCell
      entry={item}
      previousEntry={entries[index + 1]}
      mark={markOf(item, conversation)}
    />
  );

  if (!latest) {
    return (
      <Page contentContainerStyle={styles.page}>
        <NoEntries history={history} />
      </Page>
    );
  }
  return (
    <View style={styles.frame}>
      {/* Inverted, so it stays at the newest message as the keyboard opens and older pages load. */}
      <FlatList
        ref={list}
        inverted
        {...viewabilityProps}
        data={entries}
        // The user's own message keeps its key on leaving the outbox, so its bubble stays put.
        keyExtractor={entry =>
          `${markOf(entry, conversation) ? 'mine' : 'theirs'} ${entry.clientId}`
        }
        renderItem={renderEntry}
        initialNumToRender={20}
        // In viewports. Each new page or message re-renders the cells in this window.
        windowSize={7}
        // On Android, clipping stops text from being selected.
        removeClippedSubviews={false}
        onEndReached={() => history.error || history.loadMore()}
        onEndReachedThreshold={1}
        ListFooterComponent={<Older history={history} />}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: READING_BACK,
        }}
        onScroll={({ nativeEvent }) => setReadingBack(nativeEvent.contentOffset.y > READING_BACK)}
        // Above 16 ms, Android drops throttled events, including the final offset.
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {readingBack && (
        <View style={styles.toLatest}>
          <IconButton
            look="onPhoto"
            icon="chevron-down"
            label={t('chat.toLatest')}
            onPress={showLatest}
          />
          <View style={styles.unreadCount}>
            <CountBadge count={conversation.unreadCount} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  page: { paddingTop: space.lg },
  // The list is upside down, so this holds a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  toLatest: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  unreadCount: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' },
});
