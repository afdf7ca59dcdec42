import { DAYS_UNTIL_PAUSE } from '@sikka/contract/adConfirmation';
import { DAY, isoTime } from '@sikka/contract/time';
import type { AdRow } from './adRow';

export const getConfirmationDueAt = ({ remindedAt }: AdRow) =>
  remindedAt === null ? null : isoTime(remindedAt + DAYS_UNTIL_PAUSE * DAY);
