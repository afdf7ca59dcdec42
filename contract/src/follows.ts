import { z } from 'zod';
import { publicUser } from './accounts';
import { adCard } from './ads';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id } from './fields';
import { frame } from './live';

export const FOLLOWS_PER_USER = 200;

const followedSeller = publicUser
  .extend({ newestAds: z.array(adCard) })
  .meta({ id: 'FollowedSeller' });
export type FollowedSeller = z.output<typeof followedSeller>;

/** The user followed or unfollowed a seller, on any device. */
export const followsChangedFrame = frame('follows.changed', {});

export const followEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/follows',
    summary: 'The sellers you follow, each with their newest ads',
    access: 'account',
    query: pageQuery,
    reply: listOf(followedSeller),
  }),
  ids: endpoint({
    method: 'GET',
    path: '/follows/ids',
    summary: 'The ids of all the sellers you follow',
    access: 'account',
    reply: z.object({ ids: z.array(id) }),
  }),
  add: endpoint({
    method: 'PUT',
    path: '/follows/:sellerId',
    summary: 'Follow a seller',
    access: 'account',
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/follows/:sellerId',
    summary: 'Stop following a seller',
    access: 'account',
  }),
};
