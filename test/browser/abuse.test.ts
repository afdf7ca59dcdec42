import { accountEndpoints } from '@sikka/contract/accounts';
import { chatEndpoints } from '@sikka/contract/chat';
import { browserForFile } from '../support/browser';
import { newChat, say } from '../support/chat';
import { serverForFile } from '../support/server';
import { signInAs } from '../support/signIn';
import { newModerator, report } from '../support/trust';

const server = await serverForFile();
const { open } = await browserForFile(server);
const moderator = newModerator(server);

test('the owner signs in with the long code after a stranger’s requests and guesses', async () => {
  const { email } = server.member({ displayName: 'Layla Haddad' });
  for (let count = 0; count < 5; count++) {
    await server.guest.call(accountEndpoints.requestCode, { email });
    const code = server.mails.at(-1).subject.startsWith('0') ? '111111' : '000000';
    await server.guest.refusal(accountEndpoints.login, { email, code });
  }

  const app = await open('/profile');
  await app.push('Sign in');
  await signInAs(app, server, { email });
  await app.field('Long code').waitFor();
  await app.field('Long code').fill(server.mails.at(-1).text.match(/\d{5} \d{5} \d{5}/)[0]);

  await app.sees('Layla Haddad');
});

test('an open chat replaces its composer after a block or a suspension', async () => {
  const { buyer, seller, chat } = await newChat(server);
  const app = await open(`/chat/${chat.id}`, { user: buyer });
  await say(server, buyer, chat, 'Hello');
  await app.sees('Hello');
  await app.waitUntilIdle();

  await seller.call(chatEndpoints.block, { userId: buyer.id });
  await app.sees('This person is not taking messages from you.');
  await moderator.hide(seller);
  await app.sees('Account suspended');
  await app.getByRole('textbox').filter({ visible: true }).waitFor({ state: 'detached' });
});

test('a moderator is told when another has already decided the case', async () => {
  const user = server.member();
  await report(server.member(), user);
  const app = await open(`/moderation/user/${user.id}`, { user: moderator });
  await app.push('Dismiss');
  await app.push('Within the terms');
  await newModerator(server).hide(user);

  await app.push('Dismiss reports');

  await app.sees('This case was already decided, so nothing changed.');
});
