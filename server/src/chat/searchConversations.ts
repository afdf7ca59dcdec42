import { adTitle } from '@sikka/contract/adTitle';
import { foldName } from '@sikka/contract/text';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';

// Text is folded in JavaScript, so these bound the time that a search takes.
const MAX_CONVERSATIONS = 1000;
const MAX_MESSAGES = 50;
const MAX_TEXT_LENGTH = 2000;

interface Candidate {
  id: string;
  adId: string;
  partnerName: string | null;
  recentText: string | null;
}

/** The ids of conversations that have every word in the partner's name, the ad's title or the text. */
export function searchConversations({ db, cards }: Context, user: UserRow, query: string) {
  const words = query.split(/\s+/).map(foldName);
  const candidates = db.all<Candidate>(
    `SELECT id, adId,
       (SELECT displayName FROM existing_users WHERE id = partnerId) AS partnerName,
       (SELECT substr(group_concat(body, ' '), -${MAX_TEXT_LENGTH}) FROM messages
        WHERE conversationId = id AND seq > lastSeq - ${MAX_MESSAGES}) AS recentText
     FROM (SELECT * FROM memberships WHERE userId = ? ORDER BY recency DESC LIMIT ${MAX_CONVERSATIONS})`,
    user.id,
  );
  const ads = cards.visibleByIds([...new Set(candidates.map(({ adId }) => adId))], user);

  function isMatch({ adId, partnerName, recentText }: Candidate) {
    const ad = ads.get(adId);
    const titles = ad ? [adTitle(ad, 'en'), adTitle(ad, 'ar')] : [];
    const text = foldName([partnerName, ...titles, recentText].join(' '));
    return words.every(word => text.includes(word));
  }

  return candidates.filter(isMatch).map(({ id }) => id);
}
