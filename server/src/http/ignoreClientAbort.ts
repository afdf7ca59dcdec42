/** For the `catch` of a pipeline into a response. */
export function ignoreClientAbort(error: NodeJS.ErrnoException) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}
