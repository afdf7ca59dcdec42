import { entriesOf } from '../../src/screens/chat/entries';

const createMessage = (clientId, time) => ({ clientId, sentAt: new Date(time).toISOString() });
const thread = [createMessage('question', 100), createMessage('reply', 300)];

const listOldestFirst = unsent =>
  entriesOf(thread, unsent)
    .map(entry => entry.clientId)
    .reverse();

test('a failed message stays above the replies that came after it', () => {
  const failed = { clientId: 'failed', queuedAt: 200, failure: 'timeout' };

  expect(listOldestFirst([failed])).toEqual(['question', 'failed', 'reply']);
});

test('a queued message is last, where the server will put it', () => {
  const queued = { clientId: 'queued', queuedAt: 200 };

  expect(listOldestFirst([queued])).toEqual(['question', 'reply', 'queued']);
});
