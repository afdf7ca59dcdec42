import { SECOND } from '@sikka/contract/time';
import pLimit from 'p-limit';
import { selectOnlineUserId } from '../online';
import { attachNextPhotos } from '../stockPhotoActions';
import { selectNextAttachment, stockPhotos } from '../stockPhotos';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const RESUME_DELAY_MS = 15 * SECOND;

const selectIsPaused = (state: State) => state.stockPhotos.isPaused;

/** Attaches uploaded stock photos to their ads, and resumes a paused queue. */
export const wireStockPhotos: Wire = store => {
  const runSerially = pLimit(1);
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  const scheduleAttachment = () => runSerially(() => store.dispatch(attachNextPhotos()));

  function resumeQueue() {
    store.dispatch(stockPhotos.resumed());
    void scheduleAttachment();
  }

  function cancelResume() {
    if (resumeTimer) clearTimeout(resumeTimer);
  }

  return [
    watch(store, selectOnlineUserId, userId => userId && resumeQueue()),
    watch(store, selectNextAttachment, scheduleAttachment),
    watch(store, selectIsPaused, isPaused => {
      cancelResume();
      if (isPaused) resumeTimer = setTimeout(resumeQueue, RESUME_DELAY_MS);
    }),
    cancelResume,
  ];
};
