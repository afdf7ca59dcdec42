import pLimit from 'p-limit';

// Together these bound the memory of media processing, however many uploads arrive at once.

/** For photos decoded a few scanlines at a time. Leaves one of libuv's 4 threads for file I/O. */
export const queueStreamingJob = pLimit(3);

/** For videos, and for photos that are held in memory whole. */
export const queueBufferedJob = pLimit(1);
