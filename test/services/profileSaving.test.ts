import { accountEndpoints } from '@sikka/contract/accounts';
import { saveProfile } from '../../src/store/accountActions';
import { startSignedInApp } from '../support/appStore';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const PROFILE = { displayName: 'Layla', sellerType: 'private', phone: '+971501111111' };
const NEW_PHONE = '+971502222222';

/** Saves a form that was opened before another phone changed the number. */
async function saveStaleForm(changes) {
  const user = server.member(PROFILE);
  const app = await startSignedInApp(server, user);
  const baseline = app.getState().account.user;
  await user.call(accountEndpoints.update, { phone: NEW_PHONE });
  const conflicts = await app.dispatch(saveProfile(baseline, { ...PROFILE, ...changes }));
  return { conflicts, account: await user.call(accountEndpoints.me) };
}

test("changing the name keeps another phone's new number", async () => {
  const { account } = await saveStaleForm({ displayName: 'Layla Haddad' });
  expect(account).toMatchObject({ displayName: 'Layla Haddad', phone: NEW_PHONE });
});

test('changing the number on both phones is a conflict', async () => {
  const { conflicts, account } = await saveStaleForm({ phone: '+971503333333' });
  expect(conflicts).toEqual(['phone']);
  expect(account.phone).toBe(NEW_PHONE);
});
