import { accountEndpoints } from '@sikka/contract/accounts';
import { closeCodes } from '@sikka/contract/live';
import { MINUTE } from '@sikka/contract/time';
import { uploadPhoto } from '../support/ads';
import { clientOf } from '../support/client';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';

const server = await serverForFile();
const { guest } = server;
const { requestCode, login, refresh, logout, me, update } = accountEndpoints;

async function codeFor(email) {
  await guest.call(requestCode, { email });
  return server.mails.at(-1).text.match(/\d{6}/)[0];
}
const signIn = async email => guest.call(login, { email, code: await codeFor(email) });
const holding = tokens => clientOf(server.url, tokens);

describe('signing in', () => {
  test('an address is one account whatever its case or spaces', async () => {
    const first = await signIn('noor@example.com');
    const second = await signIn('  Noor@Example.COM ');
    expect(second.user).toMatchObject({ id: first.user.id, onboarded: false, role: 'user' });
  });

  test('a code works once', async () => {
    const attempt = { email: 'once@example.com', code: await codeFor('once@example.com') };
    await guest.call(login, attempt);
    expect(await guest.refusal(login, attempt)).toMatchObject({ code: 'codeExpired' });
  });

  test('a code lasts ten minutes', async () => {
    const attempt = { email: 'late@example.com', code: await codeFor('late@example.com') };
    server.travel(10 * MINUTE);
    expect(await guest.refusal(login, attempt)).toMatchObject({ code: 'codeExpired' });
  });

  test('neither codes nor tokens are stored as they were sent', async () => {
    const code = await codeFor('hashed@example.com');
    const tokens = await guest.call(login, { email: 'hashed@example.com', code });
    const stored = ['sign_in_codes', 'token_pairs']
      .flatMap(table => server.db.all(`SELECT * FROM ${table}`))
      .flatMap(Object.values);
    for (const secret of [code, tokens.accessToken, tokens.refreshToken]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('staying signed in', () => {
  test('an access token lasts fifteen minutes, and a refresh renews it', async () => {
    const tokens = await signIn('renew@example.com');
    server.travel(15 * MINUTE);
    expect(await holding(tokens).refusal(me)).toMatchObject({ status: 401 });
    expect(await holding(await guest.call(refresh, tokens)).call(me)).toEqual(tokens.user);
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    const tokens = await signIn('tunnel@example.com');
    await guest.call(refresh, tokens);
    expect(await holding(await guest.call(refresh, tokens)).call(me)).toEqual(tokens.user);
  });

  test('replaying a refresh token after its successor was used ends the sign-in', async () => {
    const stolen = await signIn('replay@example.com');
    const owner = holding(await guest.call(refresh, stolen));
    await owner.call(me);
    expect(await guest.refusal(refresh, stolen)).toMatchObject({ status: 401 });
    expect(await owner.refusal(me)).toMatchObject({ status: 401 });
  });

  test('signing out ends that device’s tokens and socket, and no other’s', async () => {
    const phone = server.member();
    const tablet = server.signIn(phone.email);
    const socket = await openSocket(server, phone);
    await guest.call(logout, { refreshToken: phone.refreshToken });
    expect(await socket.closed).toBe(closeCodes.unauthorized);
    expect(await phone.refusal(me)).toMatchObject({ status: 401 });
    expect(await tablet.call(me)).toMatchObject({ id: phone.id });
  });
});

describe('the profile', () => {
  test('a name and the terms finish signing up', async () => {
    const user = holding(await signIn('new@example.com'));
    expect(await user.call(update, { displayName: ' سالم ' })).toMatchObject({ onboarded: false });
    expect(await user.call(update, { acceptTerms: true })).toMatchObject({
      displayName: 'سالم',
      onboarded: true,
    });
  });

  test('a new photo replaces the old one', async () => {
    const user = server.member();
    const setPhoto = async () =>
      user.call(update, { avatarKey: (await uploadPhoto(user, 'avatar')).mediaKey });
    const before = await setPhoto();
    const after = await setPhoto();
    expect((await fetch(before.avatarUrl)).status).toBe(404);
    expect((await fetch(after.avatarUrl)).status).toBe(200);
  });
});
