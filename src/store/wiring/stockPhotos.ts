import { SECOND } from '@sikka/contract/time';
import pLimit from 'p-limit';
import { selectOnline } from '../online';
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

  const resumeQueue = () => store.dispatch(stockPhotos.resumed());
  const scheduleAttachment = () => runSerially(() => store.dispatch(attachNextPhotos()));

  function cancelResume() {
    if (resumeTimer) clearTimeout(resumeTimer);
  }

  return [
    watch(store, selectOnline, isOnline => isOnline && resumeQueue()),
    watch(store, selectNextAttachment, scheduleAttachment),
    watch(store, selectIsPaused, isPaused => {
      cancelResume();
      if (isPaused) resumeTimer = setTimeout(resumeQueue, RESUME_DELAY_MS);
      else scheduleAttachment();
    }),
    cancelResume,
  ];
};
