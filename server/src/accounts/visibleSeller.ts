import { maySee } from '@sikka/contract/adStatus';
import { notFound } from '../core/errors';
import type { Context } from '../feature';
import { isOnboarded, type UserRow } from './userRow';

/** A hidden user's profile is open to the same people as their hidden ads. */
export function visibleSeller({ users }: Context, id: string, viewer: UserRow | undefined) {
  const seller = users.find(id);
  const status = seller?.hiddenReason === null ? 'active' : 'hidden';
  if (seller && isOnboarded(seller) && maySee({ status, sellerId: id }, viewer)) return seller;
  throw notFound('seller');
}
