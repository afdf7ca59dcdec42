import type { Switches } from '@sikka/contract/notifications';
import type { Context } from '../feature';

export const MAIL_SWITCH_NAMES = ['importantEmail', 'email'] as const;
export type MailSwitchName = (typeof MAIL_SWITCH_NAMES)[number];

export const getMailSwitchName = (isImportant: boolean): MailSwitchName =>
  isImportant ? 'importantEmail' : 'email';

export function getSwitches({ db }: Context, userId: string): Switches {
  const [choices = '{}'] = db.column<string>(
    'SELECT choices FROM notification_switches WHERE userId = ?',
    userId,
  );
  return {
    alerts: true,
    follows: true,
    priceDrops: true,
    chats: true,
    // Push does not reach a user who signed out, denied the permission or uninstalled the app.
    importantEmail: true,
    email: false,
    ...(JSON.parse(choices) as Partial<Switches>),
  };
}

export function setSwitches({ db }: Context, userId: string, changes: Partial<Switches>) {
  db.run(
    `INSERT INTO notification_switches VALUES (?, ?)
     ON CONFLICT DO UPDATE SET choices = json_patch(choices, excluded.choices)`,
    [userId, JSON.stringify(changes)],
  );
}
