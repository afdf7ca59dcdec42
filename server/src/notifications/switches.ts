import type { Switches } from '@sikka/contract/notifications';
import type { Db } from '../core/db';
import type { Notice } from './notice';

const DEFAULTS: Switches = {
  alerts: true,
  follows: true,
  priceDrops: true,
  chats: true,
  email: false,
};

const switchFor = {
  alert: 'alerts',
  summary: 'alerts',
  follow: 'follows',
  priceDrop: 'priceDrops',
  chat: 'chats',
} as const;

export const allows = (switches: Switches, { kind }: Notice) =>
  kind === 'moderation' || switches[switchFor[kind]];

export function switchesOf(db: Db, userId: string): Switches {
  const [choices = '{}'] = db.column<string>(
    'SELECT choices FROM notification_switches WHERE userId = ?',
    userId,
  );
  return { ...DEFAULTS, ...(JSON.parse(choices) as Partial<Switches>) };
}

export function setSwitches(db: Db, userId: string, changes: Partial<Switches>) {
  db.run(
    `INSERT INTO notification_switches VALUES (?, ?)
     ON CONFLICT DO UPDATE SET choices = json_patch(choices, excluded.choices)`,
    [userId, JSON.stringify(changes)],
  );
  return switchesOf(db, userId);
}
