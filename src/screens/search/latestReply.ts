export interface QueryState<Reply> {
  data?: Reply;
  currentData?: Reply;
  isError: boolean;
}

/** A query's last reply stays while the next one loads, but must not pass for one that failed. */
export const latestReply = <Reply>(query: QueryState<Reply>) =>
  query.isError ? query.currentData : query.data;
