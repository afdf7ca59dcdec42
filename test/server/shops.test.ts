import { accountEndpoints } from '@sikka/contract/accounts';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { shareEndpoints } from '@sikka/contract/share';
import { shopEndpoints } from '@sikka/contract/shops';
import { draftCar, publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const PHONE = '+971501234567';
const SHOP = {
  description: 'Family-run since 2009.',
  address: 'Showroom 42, Ras Al Khor',
  pin: { lat: 25.17, lng: 55.37 },
  openingHours: [[{ opens: '09:00', closes: '21:00' }], [], [], [], [], [], []],
  showPhone: true,
};

async function createShop(fields = {}) {
  const trader = server.member({ sellerType: 'trader', phone: PHONE });
  await trader.call(shopEndpoints.update, { ...SHOP, ...fields });
  return trader;
}

const fetchShop = async ({ id }) => (await server.guest.call(sellerEndpoints.get, { id })).shop;
const fetchPage = ({ id }) => server.guest.call(shareEndpoints.shopPage, { id });
const revealPhone = ({ id }) => server.member().call(shopEndpoints.revealPhone, { id });

test('a guest reads a trader’s shop front', async () => {
  expect(await fetchShop(await createShop())).toEqual(SHOP);
});

test('an edit keeps the fields that it omits', async () => {
  const trader = await createShop();
  await trader.call(shopEndpoints.update, { pin: null });
  expect(await fetchShop(trader)).toEqual({ ...SHOP, pin: null });
});

test('an invalid time is rejected with its path', async () => {
  const trader = await createShop();
  const openingHours = [[{ opens: '9am', closes: '21:00' }], [], [], [], [], [], []];
  const { fields } = await trader.refusal(shopEndpoints.update, { openingHours });
  expect(fields).toEqual({ 'openingHours.0.0.opens': 'clockTime' });
});

test('a trader who becomes a private seller has no shop, page or shop phone', async () => {
  const trader = await createShop();
  await trader.call(accountEndpoints.update, { sellerType: 'private' });
  expect(await fetchShop(trader)).toBeNull();
  expect(await revealPhone(trader)).toEqual({ phone: null });
  expect((await server.guest.send(shareEndpoints.shopPage, { id: trader.id })).status).toBe(404);
});

test.each([
  [true, PHONE],
  [false, null],
])('with showPhone %s, a member gets the number %s', async (showPhone, phone) => {
  expect(await revealPhone(await createShop({ showPhone }))).toEqual({ phone });
});

test('deleting the account erases the shop', async () => {
  const trader = await createShop();
  await trader.call(accountEndpoints.remove);
  await server.jobs.runAll();
  expect(server.db.all('SELECT * FROM shops WHERE sellerId = ?', trader.id)).toEqual([]);
});

describe('the web page', () => {
  test('shows the address, directions and hours', async () => {
    const html = await fetchPage(await createShop());
    expect(html).toContain(SHOP.address);
    expect(html).toContain('destination=25.17,55.37');
    expect(html).toContain('9:00 AM – 9:00 PM');
  });

  test('links to active ads only', async () => {
    const trader = await createShop();
    const [active, draft] = [await publishCar(trader), await draftCar(trader)];
    const html = await fetchPage(trader);
    expect(html).toContain(`href="${active.shareUrl}"`);
    expect(html).not.toContain(draft.id);
  });

  test('omits the phone number', async () => {
    expect(await fetchPage(await createShop())).not.toContain(PHONE.slice(4));
  });

  test('escapes the trader’s text', async () => {
    const markup = '"><script>alert(1)</script>';
    const trader = await createShop({ description: markup, address: markup });
    await trader.call(accountEndpoints.update, { displayName: markup });
    expect(await fetchPage(trader)).not.toContain('<script>');
  });
});
