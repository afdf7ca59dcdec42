import { MAX_BULK_AD_COUNT } from '@sikka/contract/myAds';
import { useState } from 'react';
import { sendInBatches } from '../services/sendInBatches';
import { refreshAds } from '../store/adEditActions';
import { useAppDispatch } from './store';

type SendBatch<Item> = (batch: Item[]) => Promise<{ skippedIds: string[] }>;

/** Changes any number of ads through a bulk route, then refreshes every list once. */
export function useBulkChange() {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number>();

  /** Returns how many ads were changed. */
  async function changeAds<Item>(items: Item[], sendBatch: SendBatch<Item>) {
    setProgress(0);
    try {
      const replies = await sendInBatches(items, MAX_BULK_AD_COUNT, async batch => {
        const reply = await sendBatch(batch);
        setProgress((fraction = 0) => fraction + batch.length / items.length);
        return reply;
      });
      return items.length - replies.flatMap(reply => reply.skippedIds).length;
    } finally {
      setProgress(undefined);
      dispatch(refreshAds());
    }
  }

  return { changeAds, isRunning: progress !== undefined, progress: progress ?? 0 };
}
