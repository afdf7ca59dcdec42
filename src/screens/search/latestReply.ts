/** A query's last reply stays while the next one loads, but must not pass for one that failed. */
export const latestReply = <Reply>(query: {
  data?: Reply;
  currentData?: Reply;
  isError: boolean;
}) => (query.isError ? query.currentData : query.data);
