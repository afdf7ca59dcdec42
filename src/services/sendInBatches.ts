/** Sends `items` one batch after another, and returns the replies. Stops at the first failure. */
export async function sendInBatches<Item, Reply>(
  items: Item[],
  batchSize: number,
  sendBatch: (batch: Item[]) => Promise<Reply>,
) {
  const replies: Reply[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    replies.push(await sendBatch(items.slice(start, start + batchSize)));
  }
  return replies;
}
