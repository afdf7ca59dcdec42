import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { shopEndpoints } from '@sikka/contract/shops';
import { DAY } from '@sikka/contract/time';
import { maskVin } from '@sikka/contract/vin';
import { publishCar } from '../support/ads';
import { serverForFile } from '../support/server';
import { createAlias } from '../support/trust';

const PHONE = '+971501234567';
// The default of 300, multiplied by RATE_LIMIT_FACTOR.
const SELLER_LIMIT = 3;

const server = await serverForFile({ env: { RATE_LIMIT_FACTOR: '0.01' } });
const readAd = (reader, { id }) => reader.call(adEndpoints.get, { id });

async function createTrader() {
  const trader = server.member({ phone: PHONE, sellerType: 'trader' });
  await trader.call(shopEndpoints.update, { showPhone: true });
  return Object.assign(trader, { ad: await publishCar(trader, { showPhone: true }) });
}

const trader = await createTrader();
const otherTraders = await Promise.all(Array.from({ length: SELLER_LIMIT }, createTrader));
const withheld = { phone: null, vin: maskVin(trader.ad.vin) };

test('a member gets the phone number and the whole VIN', async () => {
  expect(await readAd(server.member(), trader.ad)).toMatchObject({
    phone: PHONE,
    vin: trader.ad.vin,
  });
});

test('an account with no name or accepted terms gets neither', async () => {
  expect(await readAd(server.signIn('nameless@example.com'), trader.ad)).toMatchObject(withheld);
});

test('a blocked member gets neither, from an ad or from the shop', async () => {
  const reader = server.member();
  await trader.call(chatEndpoints.block, { userId: reader.id });
  expect(await readAd(reader, trader.ad)).toMatchObject({ ...withheld, showPhone: false });
  expect(await reader.call(shopEndpoints.revealPhone, { id: trader.id })).toEqual({ phone: null });
});

describe('past the daily allowance', () => {
  let reader;
  beforeEach(async () => {
    reader = server.member();
    for (const { ad } of otherTraders) await readAd(reader, ad);
  });

  test('an ad opens without them, and says until when', async () => {
    const ad = await readAd(reader, trader.ad);
    expect(ad).toMatchObject({ ...withheld, priceAed: trader.ad.priceAed });
    expect(Date.parse(ad.contactLimitEndsAt)).toBeCloseTo(server.now() + DAY, -5);
  });

  test('a shop’s number is refused with the time to wait', async () => {
    const refusal = await reader.refusal(shopEndpoints.revealPhone, { id: trader.id });
    expect(refusal).toMatchObject({
      code: 'tooManyContacts',
      retryAfterSeconds: expect.closeTo(86_400, -2),
    });
  });

  test('a seller who was already counted is still shown', async () => {
    expect((await readAd(reader, otherTraders[0].ad)).phone).toBe(PHONE);
  });

  test('an alias has no allowance of its own', async () => {
    expect(await readAd(createAlias(server, reader), trader.ad)).toMatchObject(withheld);
  });

  test('the next day has a new allowance', async () => {
    server.travel(DAY);
    expect((await readAd(reader, trader.ad)).phone).toBe(PHONE);
  });
});

test('an alias of a blocked user gets no phone number', async () => {
  const [owner, blockedUser] = [server.member({ phone: '+971501234567' }), server.member()];
  const { id } = await publishCar(owner, { showPhone: true });
  await owner.call(chatEndpoints.block, { userId: blockedUser.id });
  expect((await createAlias(server, blockedUser).call(adEndpoints.get, { id })).phone).toBeNull();
});
