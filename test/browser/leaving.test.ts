import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('Settings leads a guest to the terms, the privacy notice, tips and the operator', async () => {
  const app = await open('/settings');
  await app.sees('hello@sikka.example');
  for (const [page, heading] of [
    ['Terms', 'What Sikka does'],
    ['Privacy notice', 'What Sikka keeps'],
    ['Safety tips', 'See it before you pay'],
  ]) {
    await app.push(page);
    await app.sees(heading);
    await app.push('Back');
  }
});

test('a new user reads the terms without losing what they typed', async () => {
  const app = await open('/profile', { user: server.signIn('new@example.com') });
  await app.push('Sign in');
  await app.field('Your name').fill('Noor Ali');
  await app.push('Terms', 'link');
  await app.sees('What Sikka does');
  await app.push('Back');
  await app.expectValue('Your name', 'Noor Ali');
});

test('deleting an account says what stays, asks first, and signs out', async () => {
  const user = server.member();
  const app = await open('/settings', { user });
  await app.push('Delete account');
  await app.sees('The other side keeps a chat’s text, under “Deleted user”');
  await app.push('Delete my account');
  await app.push('Cancel');
  expect(server.users.find(user.id)).toBeDefined();

  await app.push('Delete my account');
  await app.push('Delete for good');
  await app.sees('Your account has been deleted');
  await app.sees('Welcome to Sikka');
  expect(server.users.find(user.id)).toBeUndefined();
  expect(await app.evaluate(() => globalThis.localStorage.getItem('sikka.keychain'))).toBeNull();
});
