import { z } from 'zod';
import { publicUser } from './accounts';
import { adKinds } from './adKinds';
import { adCard } from './ads';
import { endpoint, listOf, pageQuery } from './endpoint';
import { review } from './reviews';
import { shop } from './shops';

const sellerProfile = z.lazy(() =>
  publicUser
    .extend({
      /** How many reviews gave one star, then two, up to five. */
      starCounts: z.array(z.int()),
      activeAds: z.record(z.enum(adKinds), z.int()),
      /** Whether the reader has chatted with this seller as a buyer, and has yet to review them. */
      mayReview: z.boolean(),
      myReview: review.nullable(),
      /** Whether this seller has named the reader as the buyer of a sold ad. */
      soldToMe: z.boolean().default(false),
      shop: shop.nullable().default(null).describe('Null for a private seller.'),
      shareUrl: z.string().nullable().default(null).describe('The web page of the shop.'),
      /** Only its owner and moderators are given a hidden profile. */
      hiddenReason: z.string().nullable(),
    })
    .meta({ id: 'SellerProfile' }),
);
export type SellerProfile = z.output<typeof sellerProfile>;

export const sellerEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/sellers/:id',
    summary: 'A member’s public profile',
    access: 'public',
    reply: sellerProfile,
  }),
  ads: endpoint({
    method: 'GET',
    path: '/sellers/:id/ads',
    summary: 'A seller’s active cars or plates, newest first',
    access: 'public',
    query: pageQuery.extend({ kind: z.enum(adKinds).default('car') }),
    reply: listOf(adCard),
  }),
};
