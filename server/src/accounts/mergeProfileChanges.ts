import type { ProfileChanges } from '@sikka/contract/accounts';
import { mergeChanges } from '../core/mergeChanges';
import type { UserRow } from './userRow';

type ProfileUpdate = ProfileChanges & { baseline?: Record<string, unknown> };

export const mergeProfileChanges = (user: UserRow, { baseline, ...changes }: ProfileUpdate) =>
  mergeChanges({ ...user }, changes, baseline);
