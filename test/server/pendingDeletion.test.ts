import { accountEndpoints } from '@sikka/contract/accounts';
import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { pino } from 'pino';
import { publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile({ log: pino({ level: 'silent' }) });

// Every deletion stops before its last batch.
server.db.run(`CREATE TRIGGER abort_user_delete BEFORE DELETE ON users
  BEGIN SELECT RAISE(ABORT, 'Interrupted by the test'); END`);

const startDeletion = user => user.refusal(accountEndpoints.remove);

test('no e-mail is sent for a partly deleted account', async () => {
  const [seller, follower, deletedFollower] = [server.member(), server.member(), server.member()];
  for (const user of [follower, deletedFollower]) {
    await user.call(followEndpoints.add, { sellerId: seller.id });
    await user.call(notificationEndpoints.setSwitches, { email: true });
  }
  await startDeletion(deletedFollower);

  await publishPlate(seller);
  await server.jobs.runAll();

  expect(server.mails.map(mail => mail.to)).toEqual([follower.email]);
});

test("a hidden user's address is barred from the start of their deletion", async () => {
  const user = server.member();
  await newModerator(server).hide(user);
  await startDeletion(user);
  expect(() => server.signIn(user.email)).toThrow('This address can no longer be used');
});
