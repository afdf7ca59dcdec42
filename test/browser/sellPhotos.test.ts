import { readFileSync } from 'node:fs';
import { draftCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { waitUntil } from '../support/waitUntil';
import { holdNext, onlyAd, photosOfWidths, withWidths } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

const UPLOAD = /\/api\/media\?/;

async function atPhotosStep() {
  const user = server.member();
  const { id } = await draftCar(user, { mediaKeys: [] });
  const app = await open(`/sell/car/${id}`, { user });
  await app.sees('Step 3 of 4 · Photos');
  return { app, adHas: fields => onlyAd(server, user, fields) };
}

test('photos are reordered by dragging and from their menu, and removed', async () => {
  const { app, adHas } = await atPhotosStep();
  await app.pick('Choose photos', await photosOfWidths(301, 302, 303));
  await app.push('Options: Photo 3');
  await app.push('Make cover');
  await adHas(withWidths(303, 301, 302));

  const handle = app.control('Drag: Cover');
  const last = await app.control('Drag: Photo 3').boundingBox();
  await handle.hover();
  await app.mouse.down();
  let nudge = 0;
  await waitUntil(async () => {
    await app.mouse.move(last.x + 20, last.y + 40 + (nudge++ % 2), { steps: 12 });
    expect((await app.control('Drag: Photo 3').boundingBox()).y).toBeLessThan(last.y - 40);
  });
  await app.mouse.up();
  await adHas(withWidths(301, 302, 303));

  await app.push('Options: Photo 2');
  await app.push('Remove');
  await app.sees('Remove this photo?');
  await app.push('Remove');
  await adHas(withWidths(301, 303));
});

test('uploads that finish after the seller has left join the draft in order', async () => {
  const { app, adHas } = await atPhotosStep();
  const release = await holdNext(app, UPLOAD);
  await app.pick('Choose photos', await photosOfWidths(301, 302, 303, 304, 305));
  await adHas({ photoCount: 4 });
  await app.push('Save and close');
  await app.control('Home', 'tab').waitFor();
  release();
  await adHas(withWidths(301, 302, 303, 304, 305));
});

test('Publish waits for uploads', async () => {
  const { app, adHas } = await atPhotosStep();
  const release = await holdNext(app, UPLOAD);
  await app.pick('Choose photos', await photosOfWidths(301, 302));
  await app.push('Continue');
  await app.push('Continue');
  await app.sees('Uploading: 1 of 2 done');
  await app.push('Publish');
  await adHas({ status: 'draft', photoCount: 1 });
  release();
  await adHas({ status: 'active', ...withWidths(301, 302) });
});

test('photos picked offline outlive a restart, and their copies are then cleared', async () => {
  const { app, adHas } = await atPhotosStep();
  await app.setOffline(true);
  await app.pick('Choose photos', await photosOfWidths(301, 302));
  await app.sees('Waiting to connect');

  await app.restart();
  await app.setOffline(false);
  await adHas(withWidths(301, 302));
  const copies = async () => (await (await globalThis.caches.open('sikka.kept')).keys()).length;
  await waitUntil(async () => expect(await app.evaluate(copies)).toBe(0));
});

test('a failed upload holds up Publish until it is retried', async () => {
  const { app, adHas } = await atPhotosStep();
  await app.route(UPLOAD, route => route.abort(), { times: 1 });
  await app.pick('Choose photos', await photosOfWidths(301));
  await app.sees('Sikka cannot be reached. Check your connection and try again.');
  await app.push('Continue');
  await app.push('Continue');
  await app.push('Publish');
  await app.sees('Retry or remove the files that did not upload');
  await app.push('Retry');
  await adHas({ status: 'draft', ...withWidths(301) });
});

test('a text file named .jpg and a long video each get their own error', async () => {
  const { app, adHas } = await atPhotosStep();
  const notes = { name: 'notes.jpg', bytes: 'Call the garage' };
  await app.pick('Choose photos', [notes, ...(await photosOfWidths(301))]);
  await app.sees('notes.jpg');
  await app.sees('This file is damaged and cannot be read.');
  await app.push('Remove');
  await app.sees('1 of 20 photos');

  const bytes = readFileSync('test/fixtures/62-seconds.mp4');
  await app.pick('Add a video', [{ name: 'long.mp4', mimeType: 'video/mp4', bytes }]);
  await app.sees('A video can be 60 seconds at most.');
  await adHas(withWidths(301));
});
