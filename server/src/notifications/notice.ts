import type { Language } from '@sikka/contract/vocabulary';
import type { AlertNotice } from '../alerts/firing';
import type { Events } from '../events';

type Verdict = Pick<Events['moderated'], 'action' | 'targetType' | 'reason'>;

/** What a notification tells, as it is stored. */
export type Notice =
  | AlertNotice
  | { kind: 'follow'; adId: string }
  | { kind: 'priceDrop'; adId: string; fromAed: number; toAed: number }
  | { kind: 'chat'; conversationId: string; senderId: string; seq: number }
  // Not `conversationId`, under which the chat's next message would overwrite the notice.
  | { kind: 'viewingReminder'; adId: string; chatId: string; startsAt: number }
  | { kind: 'availableAgain'; adId: string; chatId: string }
  | { kind: 'partnerHidden'; senderId: string; chatId: string }
  | { kind: 'licence'; rejectionReason: string | null }
  | ({ kind: 'unconfirmedAds' } & Omit<Events['adsUnconfirmed'], 'sellerId'>)
  | { kind: 'reviewInvitation'; adId: string; senderId: string }
  | { kind: 'review'; reviewId: string; senderId: string }
  | ({ kind: 'moderation'; adId?: string } & Verdict);

/** Tells a user, within the transaction under way. False if they have switched that kind off. */
export type Notify = (userId: string, notice: Notice) => boolean;

/** A stored notification, beside the present state of what it names. */
export interface NotificationRow {
  num: number;
  id: string;
  userId: string;
  notice: string;
  isRead: 0 | 1;
  isImportant: 0 | 1;
  createdAt: number;
  email: string;
  language: Language;
  adNum: number | null;
  /** A chat's sender, or the seller of an ad or of a summary's search. */
  personId: string | null;
  messageKind: Events['messageSent']['kind'] | null;
  messageBody: string | null;
  /** How many of a summary's ads are still on sale. */
  adsLeft: number;
}
