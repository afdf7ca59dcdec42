import { moderationEndpoints } from '@sikka/contract/moderation';
import { reportEndpoints } from '@sikka/contract/reports';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { randomUUID } from 'node:crypto';
import { startChat } from './chat';

/** A buyer chats about an ad, then reviews its seller. */
export async function leaveReview(server, buyer, ad, stars, text) {
  await startChat(server, buyer, ad);
  return buyer.call(reviewEndpoints.create, { id: ad.sellerId, stars, text });
}

/** Names an ad, a review or a user as reports and moderators do. */
export const targetOf = thing => ({
  targetType: thing.kind ? 'ad' : thing.stars ? 'review' : 'user',
  targetId: thing.id,
});

export const report = (reporter, thing, fields) =>
  reporter.call(reportEndpoints.create, { ...targetOf(thing), reason: 'scam', ...fields });

/** A new moderator, with short ways to do their work. */
export function newModerator(server) {
  const moderator = server.member({ role: 'moderator', displayName: 'Maryam Saleh' });
  const decide =
    verdict =>
    (thing, reason = 'Checked by phone') =>
      moderator.call(moderationEndpoints[verdict], { ...targetOf(thing), reason });
  return Object.assign(moderator, {
    hide: decide('hide'),
    dismiss: decide('dismiss'),
    restore: decide('restore'),
    caseOf: thing => moderator.call(moderationEndpoints.get, targetOf(thing)),
  });
}

/** A new member whose address is an alias of `user`'s. */
export function createAlias(server, user) {
  const alias = server.signIn(user.email.replace('@', `+${randomUUID()}@`));
  server.users.update(alias.id, { displayName: 'Alias', acceptTerms: true });
  return alias;
}
