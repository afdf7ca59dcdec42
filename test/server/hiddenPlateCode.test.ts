import { adEndpoints } from '@sikka/contract/ads';
import { saleEndpoints } from '@sikka/contract/sales';
import { searchEndpoints } from '@sikka/contract/search';
import { aPlate, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const { guest } = server;
const seller = server.member();
const moderator = newModerator(server);

const publishHidden = (fields = {}) =>
  publishPlate(seller, { code: 'Q', hideCode: true, ...fields });
const getAd = (reader, { id }) => reader.call(adEndpoints.get, { id });
const updateAd = ({ id }, fields) => seller.call(adEndpoints.update, { id, ...fields });

test('a buyer sees "?" for the code', async () => {
  const ad = await getAd(server.member(), await publishHidden());
  expect([ad.code, ad.hideCode, ad.hiddenCode]).toEqual(['?', true, undefined]);
});

test.each([
  ['the seller', seller],
  ['a moderator', moderator],
])('%s receives the code in a separate field', async (_name, reader) => {
  expect(await getAd(reader, await publishHidden())).toMatchObject({ code: '?', hiddenCode: 'Q' });
});

test.each(['Q', ''])('the code "%s" survives an edit and can be shown again', async code => {
  const ad = await publishHidden({ code });
  await updateAd(ad, { priceAed: 8000 });
  await updateAd(ad, { hideCode: false });
  expect(await getAd(guest, ad)).toMatchObject({ code, hideCode: false });
});

test('an edit of the hidden code merges against its actual value', async () => {
  const ad = await updateAd(await publishHidden(), { code: 'R', baseline: { code: 'Q' } });
  expect(ad).toMatchObject({ code: '?', hiddenCode: 'R' });
});

test('a hidden code must suit the emirate', async () => {
  const { id } = await publishHidden();
  const { fields } = await seller.refusal(adEndpoints.update, { id, emirate: 'sharjah' });
  expect(fields).toEqual({ code: 'codeOneDigit' });
});

test('"?" is not accepted as a code', async () => {
  const { fields } = await seller.refusal(adEndpoints.create, aPlate({ code: '?' }));
  expect(fields).toEqual({ code: 'codeShape' });
});

test('the hidden code of a sold ad cannot change', async () => {
  const { id } = await seller.call(adEndpoints.sold, { id: (await publishHidden()).id });
  expect((await seller.refusal(adEndpoints.update, { id, code: 'R' })).code).toBe('adSold');
});

test('a relisted ad keeps its code hidden', async () => {
  const { id } = await seller.call(adEndpoints.sold, { id: (await publishHidden()).id });
  expect(await seller.call(saleEndpoints.relist, { id })).toMatchObject({
    code: '?',
    hiddenCode: 'Q',
  });
});

test('the plate is found by its number, and is counted under no code', async () => {
  const { number } = await publishHidden();
  const counts = await guest.call(searchEndpoints.plateCounts, { filters: { number } });
  expect([counts.total, counts.options.codes]).toEqual([1, {}]);
});

test('two hidden codes on one number give no duplicate warning', async () => {
  const { number } = await publishHidden();
  const other = await publishPlate(server.member(), { number, code: 'R', hideCode: true });
  expect(other.duplicate).toBe(false);
});

test.each([
  [true, false],
  [false, true],
  [true, true],
])('moderators get a duplicate with hideCode %s and %s', async (isFirstHidden, hideCode) => {
  const { number } = await publishHidden({ hideCode: isFirstHidden });
  const copy = await publishPlate(server.member(), { number, code: 'Q', hideCode });
  expect((await moderator.caseOf(copy)).reports).toMatchObject([{ reason: 'duplicate' }]);
});
