import { photoFile } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('a moderator approves the licence that a trader sent', async () => {
  const trader = server.member({ sellerType: 'trader' });
  const traderPage = await open('/profile/licence', { user: trader });
  await traderPage.pick('Send a photo', [await photoFile()]);
  await traderPage.sees('Waiting for review');

  const moderatorPage = await open('/moderation/licences', { user: newModerator(server) });
  await moderatorPage.push('Approve');
  await moderatorPage.field('Expiry date on the licence').fill('31/12/2099');
  await moderatorPage.push('Approve licence');
  await moderatorPage.sees('No licences are waiting');

  expect(server.users.get(trader.id).licenceExpiresAt).toBe(Date.parse('2100-01-01T00:00+04:00'));
});
