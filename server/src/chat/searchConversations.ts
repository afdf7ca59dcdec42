import { adTitle } from '@sikka/contract/adTitle';
import { foldName } from '@sikka/contract/text';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import type { Membership } from './rows';

// Text is folded in JavaScript, so these bound the time that a search takes.
const MAX_CONVERSATIONS = 1000;
const MAX_MESSAGES = 50;
const MAX_TEXT_LENGTH = 2000;

type Candidate = Pick<Membership, 'id' | 'adId' | 'partnerId' | 'lastSeq'>;

function readSearchText({ db, cards, users }: Context, user: UserRow, candidate: Candidate) {
  const { id, adId, partnerId, lastSeq } = candidate;
  const partnerName = users.find(partnerId ?? '')?.displayName;
  const ad = cards.visibleByIds([adId], user).get(adId);
  const titles = ad ? [adTitle(ad, 'en'), adTitle(ad, 'ar')] : [];
  const [recentText] = db.column<string | null>(
    `SELECT substr(group_concat(body, ' '), -${MAX_TEXT_LENGTH}) FROM messages
     WHERE conversationId = ? AND seq > ?`,
    [id, lastSeq - MAX_MESSAGES],
  );
  return foldName([partnerName, ...titles, recentText].join(' '));
}

/** The ids of conversations that have every word in the partner's name, the ad's title or the text. */
export async function searchConversations(context: Context, user: UserRow, query: string) {
  const words = query.split(/\s+/).map(foldName);
  const candidates = context.db.all<Candidate>(
    `SELECT id, adId, partnerId, lastSeq FROM memberships
     WHERE userId = ? ORDER BY recency DESC LIMIT ${MAX_CONVERSATIONS}`,
    user.id,
  );
  const matchingIds: string[] = [];
  await context.jobs.runForEach('search conversations', candidates, candidate => {
    const text = readSearchText(context, user, candidate);
    if (words.every(word => text.includes(word))) matchingIds.push(candidate.id);
  });
  return matchingIds;
}
