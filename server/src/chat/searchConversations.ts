import { maySee } from '@sikka/contract/adStatus';
import { adTitle } from '@sikka/contract/adTitle';
import { foldName } from '@sikka/contract/text';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import type { Membership } from './rows';

// Text is folded in JavaScript, so these bound the time that a search takes.
const MAX_CONVERSATIONS = 1000;
const MAX_MESSAGES = 50;
const MAX_TEXT_LENGTH = 2000;
const CONVERSATIONS_PER_STEP = 25;

interface Candidate extends Pick<Membership, 'id' | 'adId'> {
  adNum: number | null;
  partnerName: string | null;
  recentText: string | null;
}

function findMatchingIds({ db, cards }: Context, user: UserRow, ids: string[], words: string[]) {
  const candidates = db.all<Candidate>(
    `SELECT conversations.id, adId, (SELECT num FROM ads WHERE ads.id = adId) AS adNum,
       (SELECT displayName FROM existing_users AS users
        WHERE users.id = iif(buyerId = :userId, sellerId, buyerId)) AS partnerName,
       (SELECT substr(group_concat(body, ' '), -${MAX_TEXT_LENGTH}) FROM messages
        WHERE conversationId = conversations.id AND seq > lastSeq - ${MAX_MESSAGES}) AS recentText
     FROM json_each(:ids) CROSS JOIN conversations ON conversations.id = value`,
    { ids: JSON.stringify(ids), userId: user.id },
  );
  const ads = cards
    .rowsByNums(candidates.flatMap(({ adNum }) => adNum ?? []))
    .filter(ad => maySee(ad, user))
    .map(cards.of);

  return candidates.flatMap(({ id, adId, partnerName, recentText }) => {
    const ad = ads.find(card => card.id === adId);
    const titles = ad ? [adTitle(ad, 'en'), adTitle(ad, 'ar')] : [];
    const text = foldName([partnerName, ...titles, recentText].join(' '));
    return words.every(word => text.includes(word)) ? id : [];
  });
}

/** The ids of conversations that have every word in the partner's name, the ad's title or the text. */
export async function searchConversations(context: Context, user: UserRow, query: string) {
  const words = query.split(/\s+/).map(foldName);
  const pendingIds = context.db.column<string>(
    `SELECT id FROM memberships WHERE userId = ? ORDER BY recency DESC LIMIT ${MAX_CONVERSATIONS}`,
    user.id,
  );
  const matchingIds: string[] = [];
  function searchNextIds() {
    const ids = pendingIds.splice(0, CONVERSATIONS_PER_STEP);
    matchingIds.push(...findMatchingIds(context, user, ids, words));
    return pendingIds.length > 0;
  }
  await context.jobs.run({
    name: 'search conversations',
    runBatch: batch => batch.runSteps(searchNextIds),
  });
  return matchingIds;
}
