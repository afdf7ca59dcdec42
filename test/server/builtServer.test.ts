import { accountEndpoints } from '@sikka/contract/accounts';
import { searchEndpoints } from '@sikka/contract/search';
import { stockEndpoints } from '@sikka/contract/stock';
import { vinEndpoints } from '@sikka/contract/vin';
import { startMailbox } from '../../dev/mailbox';
import { publishCar, publishPlate } from '../support/ads';
import { startScriptPath, runAdminCommand } from '../support/builtServer';
import { startChat } from '../support/chat';
import { startServerProcess } from '../support/process';
import { openSocket } from '../support/socket';
import { workbookOf } from '../support/workbook';

const mailbox = await startMailbox();
const server = await startServerProcess({
  env: { SMTP_URL: mailbox.url },
  command: [startScriptPath],
});
const guest = server.as();

afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

async function signUp(email) {
  await guest.call(accountEndpoints.requestCode, { email });
  const [code] = mailbox.mails.find(mail => mail.to === email).text.match(/\d{6}/);
  const user = server.as(await guest.call(accountEndpoints.login, { email, code }));
  await user.call(accountEndpoints.update, { displayName: 'Layla Haddad', acceptTerms: true });
  return user;
}

test('a user signs up with a code sent by SMTP', async () => {
  const user = await signUp('new@example.com');
  expect(await user.call(accountEndpoints.me)).toMatchObject({
    email: 'new@example.com',
    onboarded: true,
  });
});

test('a car listed from its VIN is found by search', async () => {
  const seller = await signUp('seller@example.com');
  const vin = '1HGCM82633A004352';
  const { makeName, modelName, year } = await seller.call(vinEndpoints.decode, { vin });
  const ad = await publishCar(seller, { vin, makeName, modelName, year });

  const results = await guest.call(searchEndpoints.cars, { filters: { makes: ['Honda'] } });
  expect(results.items).toMatchObject([{ id: ad.id, modelName: 'Accord', year: 2003 }]);
});

test('a chat message reaches the seller’s socket', async () => {
  const seller = await signUp('plates@example.com');
  const socket = await openSocket(server, seller);
  await startChat(server, await signUp('buyer@example.com'), await publishPlate(seller), 'Salaam');
  expect((await socket.next('message.new')).message.body).toBe('Salaam');
});

test('the built worker reads a workbook', async () => {
  const trader = await signUp('trader@example.com');
  await trader.call(accountEndpoints.update, { sellerType: 'trader' });
  const bytes = workbookOf([
    ['VIN', 'Price'],
    ['1HGCM82633A004352', 9000],
  ]);
  const { rows } = await trader.call(stockEndpoints.preview, {
    file: { name: 'stock.xlsx', bytes },
  });
  expect(rows).toMatchObject([{ line: 2 }]);
});

test('an admin command takes effect on the running server', async () => {
  const user = await signUp('moderator@example.com');
  await runAdminCommand(server.dataDir, 'grant-moderator', 'moderator@example.com');
  expect((await user.call(accountEndpoints.me)).role).toBe('moderator');
});

test('SIGTERM closes sockets with 1001 and exits with 0', async () => {
  const socket = await openSocket(server, await signUp('connected@example.com'));
  const exitCode = await server.kill('SIGTERM');
  await server.start();
  expect([await socket.closed, exitCode]).toEqual([1001, 0]);
});
