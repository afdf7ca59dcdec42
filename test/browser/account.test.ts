import { accountEndpoints } from '@sikka/contract/accounts';
import { photoFile, uploadPhoto } from '../support/ads';
import { browserForFile } from '../support/browser';
import { waitUntil } from '../support/waitUntil';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

const inkOf = heading => heading.evaluate(element => globalThis.getComputedStyle(element).color);
const LIGHT_INK = 'rgb(241, 245, 249)';
const DARK_INK = 'rgb(15, 23, 42)';

test('a new user signs in with an e-mailed code, stays signed in, and signs out', async () => {
  const app = await open('/profile');
  await app.push('Sign in');
  await app.field('E-mail address').fill('not an address');
  await app.push('Send code');
  await app.sees('Enter an e-mail address, such as name@example.com.');
  await app.field('E-mail address').fill('Noor@Example.com');
  await app.push('Send code');
  await app.sees('Check your e-mail');

  const [code] = server.mails.at(-1).text.match(/\d{6}/);
  await app.field('Sign-in code').fill(code === '000000' ? '000001' : '000000');
  await app.sees('That is not the code we sent. Check it and try again.');
  await app.field('Sign-in code').fill(code);
  await app.field('Your name').fill('Noor Ali');
  await app.push('Create account');
  await app.sees('Accept the terms to continue.');
  await app.push('I accept the terms and the privacy notice', 'checkbox');
  await app.push('Create account');
  await app.sees('Noor Ali');

  await app.restart('/settings');
  await app.sees('noor@example.com');
  await app.push('Sign out');
  await app.sees('Sign out of Sikka?');
  await app.push('Sign out');
  const { id } = server.users.findOrCreate('noor@example.com');
  await waitUntil(() =>
    expect(server.db.all('SELECT * FROM sessions WHERE userId = ?', id)).toEqual([]),
  );
});

test('with the theme on System, a dark device gets the dark theme', async () => {
  const app = await open('/settings', { dark: true });
  expect(await inkOf(app.control('Settings', 'heading'))).toBe(LIGHT_INK);
  await app.push('Light', 'tab');
  expect(await inkOf(app.control('Settings', 'heading'))).toBe(DARK_INK);
});

test('Arabic mirrors the layout and reaches the account', async () => {
  const user = server.member();
  const app = await open('/settings', { user });
  await app.push('العربية', 'tab');
  expect((await app.control('رجوع').boundingBox()).x).toBeGreaterThan(300);
  await waitUntil(async () =>
    expect(await user.call(accountEndpoints.me)).toMatchObject({ language: 'ar' }),
  );
});

test('a user edits their profile, and is asked before losing changes', async () => {
  const user = server.member();
  const app = await open('/profile', { user });
  await app.push('Edit profile');
  await app.pick('Add a photo', [await photoFile()]);
  await app.sees('Remove photo');
  await app.field('Your name').fill('Falcon Cars');
  await app.push('Trader', 'radio');
  await app.field('Phone number').fill('٠٥٠ ١٢٣ ٤٥٦٧');
  await app.push('Back');
  await app.sees('Discard your changes?');
  await app.push('Cancel');
  await app.push('Save');
  await app.sees('Falcon Cars');
  expect(await user.call(accountEndpoints.me)).toMatchObject({
    sellerType: 'trader',
    phone: '+971501234567',
    avatarUrl: expect.stringContaining('/media/'),
  });
});

test('a sign-in that the server ends returns the user to the sign-in screen', async () => {
  const user = server.member();
  const app = await open('/settings', { user });
  await app.sees(user.email);
  server.db.run('DELETE FROM sessions WHERE userId = ?', user.id);
  await app.setOffline(true);
  await app.sees("You're offline");
  await app.setOffline(false);
  await app.sees('Sign in to Sikka');
  await app.waitUntilIdle();
  expect(await app.evaluate(() => globalThis.localStorage.getItem('sikka.keychain'))).toBeNull();
});

test('discarding a profile edit keeps the photo', async () => {
  const user = server.member();
  const { mediaKey } = await uploadPhoto(user, 'avatar');
  await user.call(accountEndpoints.update, { avatarKey: mediaKey });
  const app = await open('/profile', { user });
  await app.push('Edit profile');
  await app.push('Remove photo');
  await app.push('Back');
  await app.push('Discard');
  await app.stopsSeeing('Add a photo');
  expect((await user.call(accountEndpoints.me)).avatarUrl).toContain(mediaKey);
});

test('the code step reopens after a restart', async () => {
  const { email } = server.member({ displayName: 'Noor Ali' });
  const app = await open('/profile');
  await app.push('Sign in');
  await app.field('E-mail address').fill(email);
  await app.push('Send code');
  await app.restart('/profile');
  await app.field('Sign-in code').fill(server.mails.at(-1).text.match(/\d{6}/)[0]);
  await app.sees('Noor Ali');
});
