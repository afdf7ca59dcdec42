import { useCallback, useState, type ReactNode } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { SignInPrompt } from '../../components/SignInPrompt';
import { EmptyState, ErrorState, Header, Screen, Skeleton } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { stockApi } from '../../store/api/stock';
import { AdEditorLoader } from '../sell/editor/AdEditorLoader';

function QueueFrame({ children }: { children: ReactNode }) {
  const { t } = useWords();
  return <Screen header={<Header title={t('stock.queue.title')} />}>{children}</Screen>;
}

function DraftSequence({ initialIds }: { initialIds: string[] }) {
  const { t } = useWords();
  const goBack = useGoBack();
  // A refetch would drop the published drafts and shift the positions.
  const [draftIds] = useState(initialIds);
  const [index, setIndex] = useState(0);
  const [skipCount, setSkipCount] = useState(0);
  const onPublished = useCallback(() => setIndex(index + 1), [index]);

  function onSkip() {
    setSkipCount(skipCount + 1);
    setIndex(index + 1);
  }

  const draftId = draftIds[index];
  if (draftId) {
    const queue = { position: index + 1, total: draftIds.length, onPublished, onSkip };
    return (
      <DoubleTapGuard step={index}>
        <AdEditorLoader key={draftId} id={draftId} kind="car" queue={queue} />
      </DoubleTapGuard>
    );
  }

  const counts = { published: draftIds.length - skipCount, total: draftIds.length };
  return (
    <DoubleTapGuard step={index}>
      <QueueFrame>
        <EmptyState
          icon="check-all"
          title={draftIds.length > 0 ? t('stock.queue.finished', counts) : t('stock.queue.empty')}
          text={skipCount > 0 ? t('stock.queue.skippedHelp') : undefined}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      </QueueFrame>
    </DoubleTapGuard>
  );
}

/** Opens the seller's car drafts in the editor one after another, starting at `params.id`. */
export function PublishDraftsScreen({ route }: ScreenProps<'PublishDrafts'>) {
  const { t } = useWords();
  const user = useUser();
  // The editor sets `params.id` to the current draft, which must not reload the list.
  const [fromId] = useState(route.params?.id);
  const query = stockApi.useCarDraftIdsQuery({ fromId }, { skip: !user });

  if (!user) {
    return (
      <QueueFrame>
        <SignInPrompt icon="tag-outline" title={t('sell.guestTitle')} text={t('sell.guestIntro')} />
      </QueueFrame>
    );
  }
  if (query.currentData) return <DraftSequence initialIds={query.currentData.ids} />;
  return (
    <QueueFrame>
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton inset heights={[52, 72, 160]} />
      )}
    </QueueFrame>
  );
}
