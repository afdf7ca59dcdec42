import { adEndpoints } from '@sikka/contract/ads';
import { closeCodes } from '@sikka/contract/live';
import { mediaEndpoints } from '@sikka/contract/media';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { priceEndpoints } from '@sikka/contract/prices';
import { reportEndpoints } from '@sikka/contract/reports';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { shareEndpoints } from '@sikka/contract/share';
import { stockEndpoints } from '@sikka/contract/stock';
import { DAY } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { readSettings } from '../../server/src/settings';
import { photoFile, publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { serverForFile, testEnvironment } from '../support/server';
import { openSocket } from '../support/socket';
import { targetOf } from '../support/trust';

// The default limits multiplied by RATE_LIMIT_FACTOR.
const RATE_LIMIT_FACTOR = '0.005';
const SIGN_IN_LIMIT = 3;
const WRITE_LIMIT = 6;
const ADDRESS_LIMIT = 300;

const defaultServer = await serverForFile();
const strictServer = await serverForFile({ env: { RATE_LIMIT_FACTOR } });
const unproxiedServer = await serverForFile({
  env: { RATE_LIMIT_FACTOR, TRUST_PROXY: '192.0.2.1' },
});

const requestCode = (server, forwardedFor) =>
  fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ email: `${randomUUID()}@example.com` }),
  });

async function countAccepted(requestCount, sendRequest) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const response = await sendRequest(index);
    await response.arrayBuffer();
    if (response.ok) acceptedCount++;
  }
  return acceptedCount;
}

test('500 phones behind one address can request sign-in codes', async () => {
  expect(await countAccepted(500, () => requestCode(defaultServer, '203.0.113.1'))).toBe(500);
});

test('a request over a rate limit gets 429 with Retry-After', async () => {
  await countAccepted(SIGN_IN_LIMIT, () => requestCode(strictServer, '203.0.113.2'));
  const response = await requestCode(strictServer, '203.0.113.2');
  expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '600']);
  expect((await response.json()).error.code).toBe('tooManyRequests');
});

test('all requests from one address share a limit', async () => {
  const getHealth = () =>
    fetch(`${strictServer.url}/health`, { headers: { 'X-Forwarded-For': '203.0.113.3' } });
  expect(await countAccepted(ADDRESS_LIMIT + 1, getHealth)).toBe(ADDRESS_LIMIT);
});

test('addresses forwarded by a trusted proxy are limited separately', async () => {
  expect(await countAccepted(10, index => requestCode(strictServer, `198.51.100.${index}`))).toBe(
    10,
  );
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  const sendRequest = index => requestCode(unproxiedServer, `198.51.100.${index}`);
  expect(await countAccepted(10, sendRequest)).toBe(SIGN_IN_LIMIT);
});

test('a hop count in TRUST_PROXY is refused at start', () => {
  const env = { ...testEnvironment(defaultServer.url, 'data'), TRUST_PROXY: '1' };
  expect(() => readSettings(env)).toThrow(/TRUST_PROXY.*must be an IP address/);
});

test('signed-in users behind one address are limited separately', async () => {
  for (const user of [strictServer.member(), strictServer.member()]) {
    const markRead = () => user.send(notificationEndpoints.markRead);
    expect(await countAccepted(WRITE_LIMIT + 1, markRead)).toBe(WRITE_LIMIT);
  }
});

describe('routes with their own rate', () => {
  const publishAd = () => publishPlate(strictServer.member());
  const stockFile = { name: 'stock.csv', bytes: 'Make,Model,Year\nToyota,Camry,2020' };

  const sendUpload = async user => user.send(mediaEndpoints.upload, { file: await photoFile() });
  const sendReport = async user =>
    user.send(reportEndpoints.create, { ...targetOf(await publishAd()), reason: 'scam' });
  const requestPreviewImage = async user =>
    user.send(shareEndpoints.previewImage, { id: (await publishAd()).id });
  const previewStock = user => user.send(stockEndpoints.preview, { file: stockFile });
  const exportStock = user => user.send(stockEndpoints.export);
  const requestValuation = user =>
    user.send(priceEndpoints.valuation, {
      subject: { kind: 'plate', emirate: 'dubai', number: '7' },
    });
  const repriceAds = user =>
    user.send(myAdsEndpoints.reprice, { prices: [{ id: 'unknown', fromAed: 9000, toAed: 8000 }] });

  async function sendReview(user) {
    const ad = await publishAd();
    // Renews the allowance of new conversations. Request rates follow the real clock.
    strictServer.travel(DAY);
    await startChat(strictServer, user, ad);
    return user.send(reviewEndpoints.create, { id: ad.sellerId, stars: 5 });
  }

  // Each limit is the default multiplied by RATE_LIMIT_FACTOR, rounded up.
  test.each([
    ['uploads', 5, sendUpload],
    ['reviews', 1, sendReview],
    ['reports', 1, sendReport],
    ['link preview images', 3, requestPreviewImage],
    ['stock previews', 2, previewStock],
    ['stock exports', 1, exportStock],
    ['valuations', 6, requestValuation],
    ['bulk repricings', 3, repriceAds],
  ])('a user’s %s get 429 after the first %i', async (_, limit, sendRequest) => {
    const user = strictServer.member({ sellerType: 'trader' });
    expect(await countAccepted(limit, () => sendRequest(user))).toBe(limit);
    expect((await sendRequest(user)).status).toBe(429);
  });
});

test('a socket that sends too many protocol pings is closed', async () => {
  const client = await openSocket(strictServer, strictServer.member());
  for (let index = 0; index < 20; index++) client.socket.ping();
  expect(await client.closed).toBe(closeCodes.tooManyFrames);
});

test('a seller’s 20,001st ad is refused', async () => {
  const seller = defaultServer.member();
  defaultServer.db.run(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 20000)
     INSERT INTO ads (id, kind, sellerId, createdAt, updatedAt)
     SELECT 'draft-' || n, 'plate', ?, 0, 0 FROM numbers`,
    seller.id,
  );
  const refusal = await seller.refusal(adEndpoints.create, { kind: 'plate' });
  expect(refusal).toMatchObject({ status: 409, code: 'tooManyAds' });
});
