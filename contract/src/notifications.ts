import { z } from 'zod';
import { publicUser } from './accounts';
import { adCard } from './ads';
import type { AdStatus } from './adStatus';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, timestamp } from './fields';
import type { Search } from './filters';
import { frame } from './live';
import { withFallback } from './reply';

const LINK_PREFIX = 'sikka://';

/** The deep links that notifications and the share page open. */
export const appLinks = {
  home: LINK_PREFIX,
  ad: (adId: string) => `${LINK_PREFIX}ad/${adId}`,
  chat: (conversationId: string) => `${LINK_PREFIX}chat/${conversationId}`,
  results: (search: Search) =>
    `${LINK_PREFIX}results?search=${encodeURIComponent(JSON.stringify(search))}`,
  seller: (sellerId: string) => `${LINK_PREFIX}seller/${sellerId}`,
  licence: `${LINK_PREFIX}profile/licence`,
  myAds: (status: AdStatus) => `${LINK_PREFIX}my-ads/${status}`,
  reviews: (sellerId: string) => `${LINK_PREFIX}seller/${sellerId}?tab=reviews`,
  writeReview: (sellerId: string) => `${LINK_PREFIX}seller/${sellerId}/review`,
  profile: `${LINK_PREFIX}profile`,
};

export const pathOfLink = (link: string) => link.replace(LINK_PREFIX, '/');

const notificationKind = z.enum([
  'alert',
  'summary',
  'follow',
  'priceDrop',
  'chat',
  'viewingReminder',
  'availableAgain',
  'moderation',
  'partnerHidden',
  'unconfirmedAds',
  'reviewInvitation',
  'review',
  'licence',
]);

const notification = z
  .object({
    id,
    kind: withFallback(notificationKind, () => 'unsupported'),
    title: z.string(),
    body: z.string(),
    link: z.string(),
    adId: id.nullable(),
    ad: adCard.nullable(),
    /** Who wrote, for a chat. */
    sender: publicUser.nullable(),
    read: z.boolean(),
    createdAt: timestamp,
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notification>;

const switches = z.strictObject({
  alerts: z.boolean(),
  follows: z.boolean(),
  priceDrops: z.boolean(),
  chats: z.boolean(),
  importantEmail: z.boolean().describe('E-mail about your own chats and ads'),
  email: z.boolean().describe('E-mail of the other kinds. Sent alone, it sets importantEmail too'),
});
export type Switches = z.output<typeof switches>;

const token = z.string().min(1).max(4096);

export const notificationEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: "Your inbox, newest first, in your account's language",
    access: 'account',
    query: pageQuery,
    reply: listOf(notification),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications you have not read',
    access: 'account',
    reply: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notification as read, or with no id all of them',
    access: 'account',
    body: z.strictObject({ id: id.optional() }),
  }),
  switches: endpoint({
    method: 'GET',
    path: '/notifications/settings',
    summary: 'Which kinds of notification you get, and whether by e-mail too',
    access: 'account',
    reply: z.object(switches.shape),
  }),
  setSwitches: endpoint({
    method: 'PATCH',
    path: '/notifications/settings',
    summary: 'Switch kinds of notification, or e-mail, on or off',
    access: 'account',
    body: switches.partial(),
    reply: z.object(switches.shape),
  }),
  unsubscribePage: endpoint({
    method: 'GET',
    path: '/unsubscribe/:token',
    summary: "The page that confirms an e-mail's unsubscribe link",
    access: 'public',
    produces: 'text/html',
  }),
  unsubscribe: endpoint({
    method: 'POST',
    path: '/unsubscribe/:token',
    summary: 'Turn off the switch that an e-mail was sent under (RFC 8058)',
    access: 'public',
    produces: 'text/html',
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/push-token',
    summary: 'Tie a push token to this sign-in, taking it from any other',
    access: 'account',
    body: z.object({ token, platform: z.string().min(1).max(20) }),
  }),
  forgetDevice: endpoint({
    method: 'POST',
    path: '/push-token/forget',
    summary: 'Stop pushes to a device that signed out while offline',
    access: 'public',
    body: z.object({ token }),
  }),
};

export const notificationFrames = {
  arrived: frame('notification.new', { notification }),
  /** Some were read, perhaps on another device. */
  read: frame('notification.read', {}),
};
