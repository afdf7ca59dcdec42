import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { PATH_PARAM } from '@sikka/contract/endpoint';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { stockEndpoints } from '@sikka/contract/stock';
import { HOUR } from '@sikka/contract/time';
import { aPlate, publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { makeOffer, proposeViewing } from '../support/deals';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';

// One scenario runs on two servers that differ only in a plate's code. While that code is hidden,
// everything that other users receive must be identical.

const NUMBER = '4816';
const GUESSED_CODE = 'Q';
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const START_TIME = Date.now();

const FILTERS = [{}, { codes: [GUESSED_CODE] }, { text: `${GUESSED_CODE}${NUMBER}` }];

/** The reply of every read route, for each of `ids` in its path and each of `FILTERS`. */
async function readAllRoutes(server, reader, ids) {
  const endpoints = server.routes
    .map(route => route.endpoint)
    .filter(({ method, path }) => method === 'GET' || path === '/ads/:id/translate')
    .filter(endpoint => endpoint !== stockEndpoints.export && endpoint.path !== '/openapi.json');
  const subject = aPlate({ code: GUESSED_CODE, number: NUMBER });
  const input = { ids, subject, q: `Dubai ${GUESSED_CODE}`, language: 'ar' };
  const replies = [];
  for (const endpoint of endpoints) {
    const paramNames = [...endpoint.path.matchAll(PATH_PARAM)].map(([, name]) => name);
    const filtersList = endpoint.path.startsWith('/plates') ? FILTERS : [{}];
    const variations =
      paramNames.length > 0
        ? ids.map(id => Object.fromEntries(paramNames.map(name => [name, id])))
        : filtersList.map(filters => ({ filters }));
    for (const variation of variations) {
      const response = await reader.send(endpoint, { ...input, ...variation });
      replies.push(
        `${endpoint.path} #${replies.length} ${response.status} ${await response.text()}`,
      );
    }
  }
  return replies;
}

async function runScenario(server, advanceClock, { code, hideCode, laterEdit = {} }) {
  const [seller, buyer, rival] = [server.member(), server.member(), server.member()];
  const neighbours = [];
  for (const [index, number] of ['2739', '5927', '6038', '7149', '8251', '9362'].entries()) {
    const fields = { number, code: GUESSED_CODE, priceAed: 10_000 + 1000 * index };
    neighbours.push(await publishPlate(server.member(), fields));
  }
  await advanceClock();

  async function subscribeBuyer() {
    await buyer.call(followEndpoints.add, { sellerId: seller.id });
    for (const filters of FILTERS) {
      await buyer.call(alertEndpoints.create, { kind: 'plate', filters });
    }
  }

  // An alert for a code that was public at the time has rightly matched it.
  const isHiddenLater = laterEdit.hideCode;
  if (isHiddenLater) await rival.call(alertEndpoints.create, { kind: 'plate', filters: {} });
  else await subscribeBuyer();
  const ad = await publishPlate(seller, { number: NUMBER, code, hideCode, priceAed: 20_000 });
  await server.jobs.runAll();
  await buyer.call(favouriteEndpoints.add, { adId: ad.id });
  const chat = await startChat(server, buyer, ad);
  const viewing = await proposeViewing(server, buyer, chat);
  const ids = [ad, seller, neighbours[0], chat, viewing].map(({ id }) => id);
  await advanceClock();
  if (isHiddenLater) {
    // Fills any cache while the code is public.
    await readAllRoutes(server, buyer, ids);
    await subscribeBuyer();
  }

  const socket = await openSocket(server, buyer);
  await seller.call(adEndpoints.update, { id: ad.id, priceAed: 18_000, ...laterEdit });
  await server.jobs.runAll();
  await makeOffer(buyer, chat, 17_000);
  const guess = await publishPlate(rival, { number: NUMBER, code: GUESSED_CODE });
  await advanceClock();
  return [
    ...(await readAllRoutes(server, buyer, ids)),
    ...(await readAllRoutes(server, rival, [ad.id, guess.id])),
    ...socket.unread.map(frame => `frame ${JSON.stringify(frame)}`),
  ];
}

/** What a buyer and a rival seller receive, without the ports and ids that differ by chance. */
async function recordObservations(plate) {
  let time = START_TIME;
  const server = await startTestServer({ now: () => time });
  async function advanceClock() {
    await server.jobs.runAll();
    time += HOUR;
    server.travel(0);
    await server.jobs.runAll();
  }
  try {
    const { port } = server.http.address();
    const observations = await runScenario(server, advanceClock, plate);
    return observations
      .map(text =>
        text.replace(UUID, 'ID').replace(new RegExp(`(?<=:|%3A|\\.)${port}`, 'g'), 'PORT'),
      )
      .sort();
  } finally {
    await server.stop();
  }
}

test.each([
  ['from the start', { hideCode: true }],
  ['by a later edit', { hideCode: false, laterEdit: { hideCode: true } }],
])('nothing that others receive depends on a code hidden %s', async (_name, plate) => {
  const ifGuessed = await recordObservations({ ...plate, code: GUESSED_CODE });
  expect(await recordObservations({ ...plate, code: 'AA' })).toEqual(ifGuessed);
});

test('the same comparison detects a public code', async () => {
  const ifGuessed = await recordObservations({ hideCode: false, code: GUESSED_CODE });
  const otherwise = await recordObservations({ hideCode: false, code: 'AA' });
  const sources = ifGuessed
    .filter(text => !otherwise.includes(text))
    .map(text => text.split(' ')[0]);
  const expectedSources = [
    ...['/ads/:id', '/plates', '/plates/counts', '/ads/:id/price-guide', '/price-estimate'],
    ...['/a/:id', '/a/:id/preview.jpg', '/conversations', '/notifications', 'frame'],
  ];
  expect(expectedSources.filter(source => !sources.includes(source))).toEqual([]);
});
