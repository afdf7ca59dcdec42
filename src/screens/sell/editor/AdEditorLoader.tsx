import type { Ad } from '@sikka/contract/ads';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { SignInPrompt } from '../../../components/SignInPrompt';
import { EmptyState, ErrorState, Header, Screen, Skeleton } from '../../../components/ui';
import { useAppStore, useUser } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { hasCode } from '../../../services/requestError';
import { getBlocker } from '../../../store/adEdit';
import { keyOfAd, selectEdits } from '../../../store/adEdits';
import { adsApi } from '../../../store/api/ads';
import { SLOW_REPLY_MS } from '../../../store/api/api';
import { AdEditor } from './AdEditor';
import type { EditorOptions } from './useEditor';

/** The key of the stored edit to resume, and the id of the ad to load if the editor needs one. */
function useEditSource(id: string | undefined, editKey: string | undefined) {
  const { getState } = useAppStore();
  const [source] = useState(() => {
    const edits = selectEdits(getState());
    const storedKey = (id && keyOfAd(edits, id)) || editKey;
    const edit = edits[storedKey ?? ''];
    if (!edit) return { idToLoad: id };
    return { storedKey, idToLoad: edit.baseline || getBlocker(edit) ? undefined : edit.adId };
  });
  return source;
}

/**
 * Requests the ad once, so that the editor opens at the step that its current state calls for.
 * If the reply is slow, the stored copy serves: saving merges with any newer version.
 */
function useFreshAd(id: string | undefined) {
  const [openedAt] = useState(Date.now);
  const [ad, setAd] = useState<Ad>();
  const [isReplySlow, setIsReplySlow] = useState(false);
  const query = adsApi.useAdQuery(id && !ad ? { id } : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const { currentData, fulfilledTimeStamp = 0, isFetching, refetch } = query;
  if (!ad && currentData && (fulfilledTimeStamp >= openedAt || isReplySlow)) setAd(currentData);

  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsReplySlow(true), SLOW_REPLY_MS);
    return () => clearTimeout(timer);
  }, [isFetching]);

  return { ad, error: isFetching ? undefined : query.error, refetch };
}

interface Props extends Omit<EditorOptions, 'opened'> {
  /** Undefined for a new ad. */
  id: string | undefined;
}

/** Renders the editor once the ad has loaded, or the reason that it cannot be edited. */
export function AdEditorLoader({ id, kind, editKey, queue, defaults }: Props) {
  const { t } = useWords();
  const stack = useStack();
  const user = useUser();
  const { storedKey, idToLoad } = useEditSource(id, editKey);
  const { ad, error, refetch } = useFreshAd(user ? idToLoad : undefined);
  const startNewAd = () => stack.replace(kind === 'car' ? 'SellCar' : 'SellPlate');

  function renderFallback() {
    if (!user) {
      return (
        <SignInPrompt icon="tag-outline" title={t('sell.guestTitle')} text={t('sell.guestIntro')} />
      );
    }
    if (user.hiddenReason) {
      return <EmptyState icon="cancel" title={t('account.suspended')} text={user.hiddenReason} />;
    }
    if (hasCode(error, 'notFound') || (ad && ad.sellerId !== user.id)) {
      const action = queue
        ? { label: t('stock.queue.skip'), onPress: queue.onSkip }
        : { label: t('sell.startNew'), onPress: startNewAd };
      return <EmptyState icon="tag-off-outline" title={t('ad.goneTitle')} action={action} />;
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return idToLoad && !ad ? <Skeleton inset heights={[72, 52, 52, 160]} /> : undefined;
  }

  const fallback = renderFallback();
  if (!fallback)
    return (
      <AdEditor
        kind={ad?.kind ?? kind}
        opened={ad}
        editKey={storedKey}
        queue={queue}
        defaults={defaults}
      />
    );
  const title = t(queue ? 'stock.queue.title' : `sell.title.${kind}`);
  return <Screen header={<Header title={title} />}>{fallback}</Screen>;
}
