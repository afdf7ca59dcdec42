import { foldText } from '@sikka/contract/text';
import type { UserRow } from '../../accounts/userRow';
import type { Context } from '../../feature';
import { raiseFlag } from '../flags';

/** Words that can be added to a name, or left out, without making it another name. */
const FILLER_WORDS = new Set(
  'the llc fze est co official uae dubai معرض شركه الرسمي ذ م ذمم الامارات دبي'.split(' '),
);

/** Digits and Cyrillic letters that pass for Latin letters. A capital I passes for an l. */
const LOOKALIKES: Record<string, string> = {
  ...{ 0: 'o', 1: 'l', 3: 'e', 5: 's', i: 'l' },
  ...{ а: 'a', е: 'e', о: 'o', р: 'p', с: 'c', у: 'y', х: 'x', і: 'l', м: 'm', т: 't', к: 'k' },
};

const getNameKey = (name: string) =>
  foldText(name)
    .replaceAll('.', '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => !FILLER_WORDS.has(word))
    .join('')
    .replace(/./gu, character => LOOKALIKES[character] ?? character)
    .replaceAll('rn', 'm')
    .replace(/(.)\1+/gu, '$1')
    .replace(/s$/, '');

export function updateCheckedName({ db }: Context, user: UserRow) {
  const nameKey = user.licenceExpiresAt === null ? '' : getNameKey(user.displayName);
  if (nameKey) db.run('REPLACE INTO checked_names VALUES (?, ?)', user.id, nameKey);
  else db.run('DELETE FROM checked_names WHERE traderId = ?', user.id);
}

/** Flags a user whose name passes for that of a trader with a checked licence. */
export function checkName(context: Context, user: UserRow) {
  if (user.licenceExpiresAt !== null) return;
  const [traderId] = context.db.column<string>(
    `SELECT traderId FROM checked_names CROSS JOIN existing_users ON id = traderId
     WHERE nameKey = ? AND mailbox != ?`,
    [getNameKey(user.displayName), user.mailbox],
  );
  if (!traderId) return;
  raiseFlag(context, {
    targetType: 'user',
    targetId: user.id,
    reason: 'impersonation',
    findingKey: traderId,
    twinId: traderId,
  });
}
