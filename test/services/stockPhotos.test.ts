import { adEndpoints } from '@sikka/contract/ads';
import { aCar, photoFile, publishCar } from '../support/ads';
import { startSignedInApp } from '../support/appStore';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const { matchStockPhotos } = await import('../../src/services/matchStockPhotos');
const { queueStockPhotos } = await import('../../src/store/stockPhotoActions');

const server = await serverForFile();

let seller, app, draft;
beforeEach(async () => {
  seller = server.member();
  draft = await seller.call(adEndpoints.create, aCar({ stockNumber: 'A7' }));
  app = await startSignedInApp(server, seller);
});

const describeFile = (name, contents) => ({ kind: 'photo', name, bytes: 1, contents });

/** Each photo is identified by its width. */
const createPhotos = widths =>
  Promise.all(
    widths.map(async width => describeFile('A7.jpg', (await photoFile({ width })).bytes)),
  );

const listWidths = ({ id }) => server.media.heldBy(id).map(file => file.width);
const getQueuedPhotos = () => app.getState().stockPhotos.photos;
const waitForQueue = () =>
  waitUntil(() => expect(getQueuedPhotos().filter(photo => !photo.error)).toEqual([]));

test('files are put in natural order', async () => {
  const names = ['A7.jpg', 'a7 (1).jpg', 'A7_٢.jpg', 'A7-10.jpg'];
  const files = [...names].reverse().map(name => describeFile(name));
  expect(await matchStockPhotos(app.http, files)).toMatchObject(
    names.map(name => ({ file: { name }, car: { id: draft.id } })),
  );
});

test('photos follow an ad’s existing ones, in order', async () => {
  const ad = await publishCar(seller);
  await app.dispatch(queueStockPhotos(ad.id, await createPhotos([1600, 301, 302, 303])));
  await waitForQueue();
  expect(listWidths(ad)).toEqual([320, 1600, 301, 302, 303]);
});

test('photos queued offline are uploaded after a restart', async () => {
  app.setOnline(false);
  await app.dispatch(queueStockPhotos(draft.id, await createPhotos([301, 302])));
  app = await app.restart();
  app.setOnline(true);
  await waitForQueue();
  expect(listWidths(draft)).toEqual([301, 302]);
});

test('a network failure pauses the queue until the connection returns', async () => {
  app.setFault('dropRequest');
  await app.dispatch(queueStockPhotos(draft.id, await createPhotos([301])));
  await waitUntil(() => expect(app.getState().stockPhotos.isPaused).toBe(true));
  app.setOnline(false);
  app.setOnline(true);
  await waitForQueue();
  expect(listWidths(draft)).toEqual([301]);
});

test('a rejected file is reported, and the car gets its other photos', async () => {
  const files = [describeFile('A7-1.jpg', 'plain text'), ...(await createPhotos([302]))];
  await app.dispatch(queueStockPhotos(draft.id, files));
  await waitForQueue();
  expect(listWidths(draft)).toEqual([302]);
  expect(getQueuedPhotos()).toMatchObject([
    { kept: { name: 'A7-1.jpg' }, error: { code: 'unsupportedMedia' } },
  ]);
});

test('the local copy is deleted once the ad has the photo', async () => {
  await app.dispatch(queueStockPhotos(draft.id, await createPhotos([301])));
  const [{ kept }] = getQueuedPhotos();
  await waitForQueue();
  expect(app.disk.has(kept.keptId)).toBe(false);
});

test('photos that an expired session left are uploaded at the user’s next sign-in', async () => {
  app.setOnline(false);
  await app.dispatch(queueStockPhotos(draft.id, await createPhotos([301, 302])));
  server.sessions.endAll(seller.id);
  app.setOnline(true);
  await waitUntil(() => expect(app.getState().account.user).toBeNull());
  app = await app.restart();
  await app.signIn(seller);
  await waitForQueue();
  expect(listWidths(draft)).toEqual([301, 302]);
});

test('an uploaded photo is attached although the session expired in between', async () => {
  app.setFault('serverError', adEndpoints.update);
  await app.dispatch(queueStockPhotos(draft.id, await createPhotos([301])));
  await waitUntil(() => expect(app.getState().stockPhotos.isPaused).toBe(true));
  app.setOnline(false);
  server.sessions.endAll(seller.id);
  app.setOnline(true);
  await waitUntil(() => expect(app.getState().account.user).toBeNull());
  await app.signIn(seller);
  await waitForQueue();
  expect(listWidths(draft)).toEqual([301]);
});
