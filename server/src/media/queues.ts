import pLimit from 'p-limit';

// Together these bound the memory of media processing, however many uploads arrive at once.

/** For photos that are decoded a few scanlines at a time. */
export const queueStreamingJob = pLimit(4);

/** For videos, and for photos that are held in memory whole. */
export const queueBufferedJob = pLimit(1);
