import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { liveFrames } from '@sikka/contract/live';
import { DAY, isoTime } from '@sikka/contract/time';
import { createUnsubscribeToken } from '../../server/src/notifications/unsubscribe';
import {
  chatWithSeller,
  createActiveAd,
  createAdPhoto,
  createAlert,
  createCase,
  createChat,
  createLicence,
  createShop,
  createChatPhoto,
  createDraft,
  createDraftPhoto,
  createHiddenAd,
  createPausedAd,
  createReply,
  createReview,
  createSoldAd,
  hideUser,
  receiveReview,
  requestCode,
  uploadLicence,
} from '../support/accessInputs';
import { aPlate, photoFile, publishPlate } from '../support/ads';
import {
  acceptViewing,
  createOwnOffer,
  createOwnViewing,
  receiveOffer,
  receiveViewing,
} from '../support/dealInputs';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { newModerator, targetOf } from '../support/trust';

const server = await serverForFile();
const moderator = newModerator(server);
const otherAd = await publishPlate(server.member());
const otherUserId = otherAd.sellerId;
const context = { server, moderator, otherAd };
const [trim] = (await server.guest.call(catalogueEndpoints.trims)).items;

const ANY_CAR = { kind: 'car', filters: {} };
const NEXT_WEEK = isoTime(Date.now() + 7 * DAY);
const VIN = '1HGCM82633A004352';
const STOCK_FILE = { name: 'stock.csv', bytes: 'Make,Model,Year,Price\nToyota,Camry,2019,75000' };
const STOCK_ROWS = [{ line: 2, ad: { kind: 'car', vin: VIN } }];

/** The columns of both tables, in order. The hidden user is the owner, after a moderator's hide. */
const callerFactories = {
  guest: () => server.guest,
  stranger: () => server.member(),
  owner: owner => owner,
  hiddenUser: owner => hideUser(owner, context),
  moderator: () => newModerator(server),
};
const roles = Object.keys(callerFactories);

const getRefreshToken = ({ refreshToken }) => ({ refreshToken });
const getUnsubscribeToken = ({ id }) => ({ token: createUnsubscribeToken(server.db, id, 'email') });

/**
 * The status for a guest, a stranger, the owner, a hidden user and a moderator; the route; and the
 * parts of its input, each an object or a function that builds one.
 */
// prettier-ignore
const routeTable = [
  [[200, 200, 200, 200, 200], 'GET /health'],
  [[200, 200, 200, 200, 200], 'GET /openapi.json'],
  [[200, 200, 200, 200, 200], 'GET /contact'],
  [[200, 200, 200, 200, 200], 'GET /app-version'],
  // This server has neither ANDROID_CERT_SHA256 nor APPLE_TEAM_ID.
  [[404, 404, 404, 404, 404], 'GET /.well-known/assetlinks.json'],
  [[404, 404, 404, 404, 404], 'GET /.well-known/apple-app-site-association'],

  [[204, 204, 204, 204, 204], 'POST /auth/code', requestCode],
  [[200, 200, 200, 200, 200], 'POST /auth/login', requestCode],
  [[200, 200, 200, 200, 200], 'POST /auth/refresh', getRefreshToken],
  [[401, 401, 401, 401, 401], 'POST /auth/refresh', { refreshToken: 'unknown' }],
  [[204, 204, 204, 204, 204], 'POST /auth/logout', getRefreshToken],
  [[401, 200, 200, 200, 200], 'GET /me'],
  [[401, 200, 200, 200, 200], 'PATCH /me', { theme: 'dark' }],
  [[401, 204, 204, 204, 204], 'DELETE /me'],

  [[401, 200, 200, 403, 200], 'POST /media', { file: await photoFile() }],
  // A private file needs a signed URL, whatever the token.
  [[200, 200, 200, 404, 200], 'GET /media/:key', createAdPhoto],
  [[404, 404, 404, 404, 404], 'GET /media/:key', createDraftPhoto],
  [[404, 404, 404, 404, 404], 'GET /media/:key', createChatPhoto],

  [[401, 200, 200, 403, 200], 'POST /ads', aPlate()],
  [[200, 200, 200, 200, 200], 'GET /ads', { ids: [otherAd.id] }],
  [[200, 200, 200, 200, 200], 'GET /ads/:id', createActiveAd],
  [[404, 404, 200, 200, 200], 'GET /ads/:id', createDraft],
  [[404, 404, 200, 200, 200], 'GET /ads/:id', createHiddenAd],
  [[401, 404, 200, 403, 404], 'PATCH /ads/:id', createActiveAd, { priceAed: 1000 }],
  [[401, 404, 200, 403, 404], 'PATCH /ads/:id', createHiddenAd, { priceAed: 1000 }],
  [[401, 404, 204, 204, 404], 'DELETE /ads/:id', createActiveAd],
  [[401, 404, 204, 204, 404], 'DELETE /ads/:id', createHiddenAd],
  [[401, 404, 200, 403, 404], 'POST /ads/:id/publish', createDraft],
  [[401, 404, 409, 403, 404], 'POST /ads/:id/publish', createHiddenAd],
  [[401, 404, 200, 403, 404], 'POST /ads/:id/pause', createActiveAd],
  [[401, 404, 409, 403, 404], 'POST /ads/:id/pause', createHiddenAd],
  [[401, 404, 200, 403, 404], 'POST /ads/:id/resume', createPausedAd],
  [[401, 404, 409, 403, 404], 'POST /ads/:id/resume', createHiddenAd],
  [[401, 404, 200, 403, 404], 'POST /ads/:id/sold', createActiveAd],
  [[401, 404, 409, 403, 404], 'POST /ads/:id/sold', createHiddenAd],
  [[401, 404, 200, 403, 404], 'POST /ads/:id/confirm', createActiveAd],
  [[401, 404, 409, 403, 404], 'POST /ads/:id/confirm', createHiddenAd],
  [[401, 404, 200, 403, 404], 'POST /ads/:id/relist', createSoldAd],
  [[401, 404, 409, 403, 404], 'POST /ads/:id/relist', createHiddenAd],
  // The reply is null for all but the seller and the buyer, which sales.test.ts checks.
  [[401, 200, 200, 200, 200], 'GET /ads/:id/sale', createSoldAd],

  [[200, 200, 200, 200, 200], 'GET /ads/:id/similar', createActiveAd],
  [[404, 404, 200, 200, 200], 'GET /ads/:id/similar', createHiddenAd],
  [[200, 200, 200, 200, 200], 'GET /ads/:id/price-guide', createActiveAd],
  [[404, 404, 200, 200, 200], 'GET /ads/:id/price-guide', createHiddenAd],
  [[200, 200, 200, 200, 200], 'GET /ads/:id/price-history', createActiveAd],
  [[404, 404, 200, 200, 200], 'GET /ads/:id/price-history', createHiddenAd],
  [[200, 200, 200, 200, 200], 'GET /price-estimate', { subject: aPlate() }],
  [[200, 200, 200, 200, 200], 'GET /valuation', { subject: aPlate() }],
  [[200, 200, 200, 200, 200], 'POST /ads/:id/translate', createActiveAd, { language: 'en' }],
  [[404, 404, 200, 200, 200], 'POST /ads/:id/translate', createHiddenAd, { language: 'en' }],
  [[200, 200, 200, 200, 200], 'GET /translation/languages'],
  // A shared link gives every caller the guest's view.
  [[200, 200, 200, 404, 200], 'GET /a/:id', createActiveAd],
  [[404, 404, 404, 404, 404], 'GET /a/:id', createDraft],
  [[404, 404, 404, 404, 404], 'GET /a/:id', createHiddenAd],
  [[200, 200, 200, 404, 200], 'GET /a/:id/preview.jpg', createActiveAd],
  [[404, 404, 404, 404, 404], 'GET /a/:id/preview.jpg', createHiddenAd],

  [[401, 200, 200, 200, 200], 'GET /me/ads'],
  [[401, 200, 200, 200, 200], 'GET /me/ads/all'],
  [[401, 200, 200, 403, 200], 'POST /me/ads/prices', { prices: [{ id: otherAd.id, fromAed: 9000, toAed: 8000 }] }],
  [[401, 204, 204, 403, 204], 'POST /ads/:id/calls', createActiveAd],
  [[401, 200, 200, 403, 200], 'POST /me/ads/status', { ids: [otherAd.id], action: 'pause' }],
  [[401, 200, 200, 200, 200], 'GET /me/ads/stats'],
  [[401, 200, 200, 200, 200], 'GET /me/ads/unconfirmed'],
  [[401, 204, 204, 403, 204], 'POST /me/ads/confirm'],
  [[401, 404, 200, 200, 404], 'GET /ads/:id/stats', createActiveAd],
  [[401, 200, 200, 403, 200], 'POST /stock/preview', { file: STOCK_FILE }],
  [[401, 200, 200, 403, 200], 'POST /stock/import', { rows: STOCK_ROWS }],
  [[401, 200, 200, 200, 200], 'GET /stock/drafts'],
  [[401, 200, 200, 200, 200], 'GET /stock/drafts/check'],
  [[401, 200, 200, 403, 200], 'POST /stock/photos/match', { fileNames: ['A7.jpg'] }],
  [[401, 200, 200, 403, 200], 'POST /stock/publish', { ids: [otherAd.id] }],
  [[401, 200, 200, 200, 200], 'GET /stock/count'],
  [[401, 200, 200, 200, 200], 'GET /stock/export'],

  [[200, 200, 200, 200, 200], 'GET /cars'],
  [[200, 200, 200, 200, 200], 'GET /cars/counts'],
  [[200, 200, 200, 200, 200], 'GET /cars/counts/generations'],
  [[200, 200, 200, 200, 200], 'GET /plates'],
  [[200, 200, 200, 200, 200], 'GET /plates/counts'],
  [[200, 200, 200, 200, 200], 'GET /search/interpret', { q: 'camry' }],
  [[200, 200, 200, 200, 200], 'GET /search/suggest', { q: 'cam' }],
  [[401, 200, 200, 200, 200], 'GET /search/history'],
  [[401, 200, 200, 200, 200], 'PATCH /search/history', { changes: [{ action: 'clear' }] }],
  [[200, 200, 200, 200, 200], 'GET /vin/:vin', { vin: VIN }],
  [[401, 200, 200, 200, 200], 'GET /vin/:vin/my-ads', { vin: VIN }],
  [[200, 200, 200, 200, 200], 'GET /catalogue/makes'],
  [[200, 200, 200, 200, 200], 'GET /catalogue/resolve', { q: 'patrol 2020' }],
  [[200, 200, 200, 200, 200], 'GET /catalogue/specs', { makeName: 'Kia', modelName: 'K5' }],
  [[200, 200, 200, 200, 200], 'GET /catalogue/trims'],
  [[200, 200, 200, 200, 200], 'GET /catalogue/generations'],
  [[200, 200, 200, 200, 200], 'GET /catalogue/trims/:id', trim],
  [[200, 200, 200, 200, 200], 'GET /catalogue/generations/:id/on-sale', trim.generation],

  [[401, 200, 200, 403, 200], 'POST /conversations', { adId: otherAd.id }],
  [[401, 200, 200, 200, 200], 'GET /conversations'],
  [[401, 404, 200, 200, 404], 'GET /conversations/:id', createChat],
  [[401, 404, 200, 200, 404], 'GET /conversations/:id/messages', createChat],
  [[401, 404, 200, 200, 404], 'GET /conversations/:id/attachments', createChat, { seqs: [1] }],
  [[401, 404, 200, 200, 404], 'POST /conversations/:id/messages/:seq/translate', createChat, { language: 'en' }],
  [[401, 404, 200, 200, 404], 'PATCH /conversations/:id', createChat, { archived: true }],
  [[401, 200, 200, 200, 200], 'GET /me/saved-replies'],
  [[401, 200, 200, 200, 200], 'PUT /me/saved-replies', { texts: ['Yes'] }],
  [[401, 404, 200, 403, 404], 'POST /conversations/:id/offers', createChat, { clientId: 'offer', amountAed: 900 }],
  [[401, 404, 200, 200, 404], 'GET /offers/:id', receiveOffer],
  [[401, 404, 200, 403, 404], 'POST /offers/:id/accept', receiveOffer],
  [[401, 404, 403, 403, 404], 'POST /offers/:id/accept', createOwnOffer],
  [[401, 404, 200, 403, 404], 'POST /offers/:id/decline', receiveOffer],
  [[401, 404, 200, 403, 404], 'POST /offers/:id/withdraw', createOwnOffer],
  [[401, 404, 200, 403, 404], 'POST /conversations/:id/viewings', createChat, { clientId: 'viewing', startsAt: NEXT_WEEK }],
  [[401, 404, 200, 200, 404], 'GET /viewings/:id', receiveViewing],
  [[401, 404, 200, 403, 404], 'POST /viewings/:id/accept', receiveViewing],
  [[401, 404, 200, 403, 404], 'POST /viewings/:id/decline', receiveViewing],
  [[401, 404, 200, 403, 404], 'POST /viewings/:id/withdraw', createOwnViewing],
  [[401, 404, 200, 409, 404], 'GET /viewings/:id/calendar', acceptViewing],
  [[401, 200, 200, 200, 200], 'GET /blocks'],
  [[401, 204, 204, 204, 204], 'PUT /blocks/:userId', { userId: server.member().id }],
  [[401, 204, 204, 204, 204], 'DELETE /blocks/:userId', { userId: otherUserId }],

  [[401, 200, 200, 200, 200], 'GET /favourites'],
  [[401, 200, 200, 200, 200], 'GET /favourites/ids'],
  [[401, 200, 200, 200, 200], 'GET /favourites/ads', { ids: [otherAd.id] }],
  [[401, 204, 204, 204, 204], 'PUT /favourites/:adId', { adId: otherAd.id }],
  [[401, 204, 204, 204, 204], 'DELETE /favourites/:adId', { adId: otherAd.id }],
  [[401, 200, 200, 200, 200], 'GET /follows'],
  [[401, 200, 200, 200, 200], 'GET /follows/ids'],
  [[401, 204, 204, 204, 204], 'PUT /follows/:sellerId', { sellerId: otherUserId }],
  [[401, 204, 204, 204, 204], 'DELETE /follows/:sellerId', { sellerId: otherUserId }],
  [[401, 200, 200, 200, 200], 'GET /alerts'],
  [[401, 200, 200, 200, 200], 'POST /alerts', ANY_CAR],
  [[401, 404, 200, 200, 404], 'PATCH /alerts/:id', createAlert, { active: false }],
  [[401, 404, 204, 204, 404], 'DELETE /alerts/:id', createAlert],
  [[401, 200, 200, 200, 200], 'GET /notifications'],
  [[401, 200, 200, 200, 200], 'GET /notifications/unread'],
  [[401, 204, 204, 204, 204], 'POST /notifications/read'],
  [[401, 200, 200, 200, 200], 'GET /notifications/settings'],
  [[401, 200, 200, 200, 200], 'PATCH /notifications/settings', { chats: false }],
  [[200, 200, 200, 200, 200], 'GET /unsubscribe/:token', getUnsubscribeToken],
  [[200, 200, 200, 200, 200], 'POST /unsubscribe/:token', getUnsubscribeToken],
  [[404, 404, 404, 404, 404], 'POST /unsubscribe/:token', { token: otherUserId }],
  [[200, 200, 200, 200, 200], 'GET /open', { path: '/profile' }],
  [[401, 204, 204, 204, 204], 'PUT /push-token', { token: 'device', platform: 'ios' }],
  [[204, 204, 204, 204, 204], 'POST /push-token/forget', { token: 'device' }],

  [[200, 200, 200, 200, 200], 'GET /sellers/:id', { id: otherUserId }],
  [[404, 404, 200, 200, 200], 'GET /sellers/:id', hideUser],
  [[200, 200, 200, 200, 200], 'GET /sellers/:id/ads', { id: otherUserId }],
  [[404, 404, 200, 200, 200], 'GET /sellers/:id/ads', hideUser],
  [[200, 200, 200, 200, 200], 'GET /sellers/:id/reviews', { id: otherUserId }],
  [[404, 404, 200, 200, 200], 'GET /sellers/:id/reviews', hideUser],
  [[401, 403, 200, 403, 403], 'POST /sellers/:id/reviews', chatWithSeller, { stars: 5 }],
  [[401, 404, 200, 403, 404], 'PATCH /reviews/:id', createReview, { stars: 1 }],
  [[401, 404, 204, 204, 404], 'DELETE /reviews/:id', createReview],
  [[401, 404, 200, 403, 404], 'PUT /reviews/:id/reply', receiveReview, { text: 'Thank you' }],
  [[401, 404, 404, 403, 404], 'PUT /reviews/:id/reply', createReview, { text: 'Thank you' }],
  [[401, 404, 204, 204, 404], 'DELETE /reviews/:id/reply', createReply],
  [[401, 404, 200, 403, 404], 'PUT /reviews/:id/purchase', receiveReview, { answer: 'confirmed' }],
  [[401, 404, 404, 403, 404], 'PUT /reviews/:id/purchase', createReview, { answer: 'confirmed' }],
  [[200, 200, 200, 404, 200], 'POST /reviews/:id/translate', createReview, { language: 'en' }],
  [[200, 200, 200, 404, 200], 'POST /reviews/:id/translate', receiveReview, { language: 'en' }],
  [[200, 200, 200, 404, 200], 'POST /reviews/:id/reply/translate', createReply, { language: 'en' }],
  [[401, 200, 200, 403, 200], 'POST /reports', targetOf(otherAd), { reason: 'scam' }],

  [[401, 403, 200, 403, 403], 'PATCH /me/shop', createShop, { id: undefined, address: 'Al Quoz' }],
  [[200, 200, 200, 404, 200], 'GET /s/:id', createShop],
  [[401, 200, 200, 403, 200], 'POST /sellers/:id/phone', createShop],
  [[401, 200, 200, 200, 200], 'GET /me/licence'],
  [[401, 403, 200, 403, 403], 'PUT /me/licence', uploadLicence],
  [[401, 403, 403, 403, 200], 'GET /moderation/licences'],
  [[401, 403, 403, 403, 204], 'POST /moderation/licences/:id/approve', createLicence, { displayName: 'Oasis Motors', expiresOn: '2099-12-31' }],
  [[401, 403, 403, 403, 204], 'POST /moderation/licences/:id/reject', createLicence, { reason: 'Unreadable' }],

  [[401, 403, 403, 403, 200], 'GET /moderation/cases'],
  [[401, 403, 403, 403, 200], 'GET /moderation/cases/:targetType/:targetId', createCase],
  [[401, 403, 403, 403, 204], 'POST /moderation/cases/:targetType/:targetId/hide', createCase],
  [[401, 403, 403, 403, 204], 'POST /moderation/cases/:targetType/:targetId/dismiss', createCase],
  [[401, 403, 403, 403, 204], 'POST /moderation/cases/:targetType/:targetId/restore', createCase],
];

const TEXT_MESSAGE = { clientId: 'reply', kind: 'text', body: 'Yes' };

/** The same for frames. An outcome is a close code, an error's code, or the first reply's type. */
// prettier-ignore
const frameTable = [
  [[4401, 'ready', 'ready', 'ready', 'ready'], 'auth'],
  [[4401, 'pong', 'pong', 'pong', 'pong'], 'ping'],
  [[4401, 'notFound', 'message.new', 'accountHidden', 'notFound'], 'message.send', createChat, TEXT_MESSAGE],
  [[4401, 'notFound', 'unread', 'unread', 'notFound'], 'conversation.read', createChat],
];

const formatRoute = ({ method, path }) => `${method} ${path}`;

const endpoints = [
  { method: 'GET', path: '/health' },
  { method: 'GET', path: '/openapi.json' },
  ...server.routes.map(route => route.endpoint),
];

async function sendRequest(caller, route, input) {
  const endpoint = endpoints.find(candidate => formatRoute(candidate) === route);
  const response = await caller.send(endpoint, input);
  await response.arrayBuffer();
  return response.status;
}

async function sendFrame(caller, type, input) {
  const { accessToken } = caller;
  const isAuthenticated = accessToken && type !== 'auth';
  const { socket, send } = await openSocket(server, isAuthenticated ? caller : undefined);
  const outcome = new Promise(resolve => {
    socket.on('close', resolve);
    socket.on('message', data => {
      const reply = JSON.parse(data);
      if (!reply.type.startsWith('notification.')) resolve(reply.code ?? reply.type);
    });
  });
  send(type === 'auth' ? { type, accessToken } : { type, ...input });
  return outcome.finally(() => socket.close());
}

/** Gives each role its own owner and objects, so that no call affects another. */
async function collectOutcomes(send, name, inputParts) {
  const outcomes = {};
  for (const role of roles) {
    const owner = server.member();
    const input = {};
    for (const part of inputParts) {
      Object.assign(input, typeof part === 'function' ? await part(owner, context) : part);
    }
    outcomes[role] = await send(await callerFactories[role](owner), name, input);
  }
  return outcomes;
}

const parseRow = ([outcomes, name, ...inputParts]) => ({
  title: typeof inputParts[0] === 'function' ? `${name} after ${inputParts[0].name}` : name,
  name,
  inputParts,
  expected: Object.fromEntries(roles.map((role, index) => [role, outcomes[index]])),
});

const listNames = rows => [...new Set(rows.map(row => row.name))].sort();

describe('routes', () => {
  const rows = routeTable.map(parseRow);

  test('are all in the table', () => {
    expect(listNames(rows)).toEqual(endpoints.map(formatRoute).sort());
  });

  test.each(rows)('$title', async ({ name, inputParts, expected }) => {
    expect(await collectOutcomes(sendRequest, name, inputParts)).toEqual(expected);
  });
});

describe('frames', () => {
  const rows = frameTable.map(parseRow);

  test('are all in the table', () => {
    const kinds = [liveFrames.auth, liveFrames.ping, ...server.frames.map(frame => frame.kind)];
    expect(listNames(rows)).toEqual(kinds.map(kind => kind.type).sort());
  });

  test.each(rows)('$title', async ({ name, inputParts, expected }) => {
    expect(await collectOutcomes(sendFrame, name, inputParts)).toEqual(expected);
  });
});
