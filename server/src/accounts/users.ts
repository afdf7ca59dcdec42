import type { Account, ProfileChanges, PublicUser } from '@sikka/contract/accounts';
import { isoTime } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Core } from '../core/core';
import { notFound, Refusal } from '../core/errors';
import type { MediaStore } from '../media/mediaStore';
import { createBarredAddresses } from './barredAddresses';
import { getMailbox } from './mailbox';
import { isOnboarded, type Rating, type UserRow } from './userRow';

export type Users = ReturnType<typeof createUsers>;

export function createUsers({ db, events, now, settings }: Core, media: MediaStore) {
  const barredAddresses = createBarredAddresses({ db, settings });
  const find = (id: string) => db.get<UserRow>('SELECT * FROM existing_users WHERE id = ?', id);
  const listByMailbox = (mailbox: string) =>
    db.all<UserRow>('SELECT * FROM existing_users WHERE mailbox = ?', mailbox);

  const toPublic = (user: UserRow): PublicUser => ({
    id: user.id,
    displayName: user.displayName,
    avatarUrl: user.avatarKey && media.publicCardUrl(user.avatarKey),
    sellerType: user.sellerType,
    isLicenceChecked: user.licenceExpiresAt !== null,
    ratingAvg: user.ratingAvg,
    ratingCount: user.ratingCount,
    createdAt: isoTime(user.createdAt),
  });

  return {
    find,
    listByMailbox,
    toPublic,
    hashMailbox: barredAddresses.hashMailbox,
    setMailboxBarred: barredAddresses.setBarred,

    get(id: string) {
      const user = find(id);
      if (!user) throw notFound('user');
      return user;
    },

    /** The public faces of many users, from one query. */
    publicByIds(ids: string[]) {
      const rows = db.all<UserRow>(
        'SELECT * FROM existing_users WHERE id IN (SELECT value FROM json_each(?))',
        JSON.stringify(ids),
      );
      return new Map(rows.map(user => [user.id, toPublic(user)]));
    },

    toAccount: (user: UserRow): Account => ({
      ...toPublic(user),
      email: user.email,
      phone: user.phone,
      showPhoneByDefault: user.showPhoneByDefault === 1,
      role: user.role,
      language: user.language,
      theme: user.theme,
      onboarded: isOnboarded(user),
      hiddenReason: user.hiddenReason,
    }),

    findOrCreate(email: string) {
      const known = db.get<UserRow>('SELECT * FROM users WHERE email = ?', email);
      if (known) return known;
      const mailbox = getMailbox(email);
      const hasHiddenAccount = listByMailbox(mailbox).some(user => user.hiddenReason !== null);
      if (hasHiddenAccount || barredAddresses.has(email)) {
        throw new Refusal(403, 'addressBarred', 'This address can no longer be used on Sikka.');
      }
      return db.transaction(() => {
        const user = db.one<UserRow>(
          'INSERT INTO users (id, email, mailbox, createdAt) VALUES (?, ?, ?, ?) RETURNING *',
          randomUUID(),
          email,
          mailbox,
          now(),
        );
        events.emit('accountCreated', { user });
        return user;
      });
    },

    update: (id: string, { acceptTerms, ...changes }: ProfileChanges) =>
      db.transaction(() => {
        const before = db.one<UserRow>('SELECT * FROM users WHERE id = ?', id);
        const merged = { ...before, ...changes };
        const after: UserRow = { ...merged, showPhoneByDefault: merged.showPhoneByDefault ? 1 : 0 };
        // A licence is checked against the name of a trader.
        if (after.displayName !== before.displayName || after.sellerType !== 'trader') {
          after.licenceExpiresAt = null;
        }
        if (acceptTerms) after.termsAcceptedAt ??= now();
        if (after.avatarKey !== before.avatarKey) {
          const holder = { id, ownerId: id, purpose: 'avatar', isPublic: true } as const;
          media.replace(holder, after.avatarKey ? [after.avatarKey] : []);
        }
        db.run(
          `UPDATE users SET displayName = :displayName, avatarKey = :avatarKey, phone = :phone,
             sellerType = :sellerType, language = :language, theme = :theme,
             termsAcceptedAt = :termsAcceptedAt, showPhoneByDefault = :showPhoneByDefault,
             licenceExpiresAt = :licenceExpiresAt
           WHERE id = :id`,
          after,
        );
        events.emit('userChanged', { before, after });
        return after;
      }),

    /** Hides the user, or restores them if `hiddenReason` is null. */
    setHidden(before: UserRow, hiddenReason: string | null) {
      db.run('UPDATE users SET hiddenReason = ? WHERE id = ?', hiddenReason, before.id);
      events.emit('userChanged', { before, after: { ...before, hiddenReason } });
    },

    /** Shows "Licence checked", or removes it if `licenceExpiresAt` is null. */
    setLicenceExpiry(before: UserRow, licenceExpiresAt: number | null) {
      db.run('UPDATE users SET licenceExpiresAt = ? WHERE id = ?', licenceExpiresAt, before.id);
      events.emit('userChanged', { before, after: { ...before, licenceExpiresAt } });
    },

    setRating: (id: string, { ratingAvg, ratingCount }: Rating) =>
      db.run(
        'UPDATE users SET ratingAvg = ?, ratingCount = ? WHERE id = ?',
        ratingAvg,
        ratingCount,
        id,
      ),

    /** Makes the address available for a new sign-up, unless the user is hidden. */
    markDeleted(user: UserRow) {
      if (user.hiddenReason !== null) {
        barredAddresses.setBarred(barredAddresses.hashMailbox(user.mailbox), true);
      }
      db.run(
        `UPDATE users SET deletedAt = ?, email = id || '@deleted.invalid', mailbox = id,
           displayName = '', avatarKey = NULL, phone = NULL
         WHERE id = ?`,
        [now(), user.id],
      );
      events.emit('accountDeleted', { user });
    },
  };
}
