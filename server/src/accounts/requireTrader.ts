import { Refusal } from '../core/errors';
import type { UserRow } from './userRow';

export function requireTrader({ sellerType }: UserRow) {
  if (sellerType === 'trader') return;
  throw new Refusal(403, 'tradersOnly', `sellerType must be "trader", but is "${sellerType}".`);
}
