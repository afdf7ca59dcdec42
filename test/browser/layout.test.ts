import { publishCar, uploadPhoto } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();
const photos = await Promise.all([1, 2, 3].map(() => uploadPhoto(seller)));
const car = await publishCar(seller, {
  priceAed: 12_500_000,
  mediaKeys: photos.map(photo => photo.mediaKey),
});
await publishCar(seller, {
  makeName: 'Lamborghini',
  modelName: 'Aventador',
  bodyType: 'convertible',
  priceAed: 48_000_000,
});

/** Runs in the page. A browser has no counterpart of a phone's text size setting. */
function scaleText(factor) {
  for (const { style } of [...globalThis.document.styleSheets].flatMap(sheet => [
    ...sheet.cssRules,
  ])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property]?.endsWith('px'))
        style[property] = `${parseFloat(style[property]) * factor}px`;
    }
  }
}

/** Runs in the page. Returns the words that span two lines. */
function findBrokenWords(root) {
  const walker = root.ownerDocument.createTreeWalker(root, globalThis.NodeFilter.SHOW_TEXT);
  const range = root.ownerDocument.createRange();
  const brokenWords = [];
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(/[\p{L}\d,]+/gu)) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        brokenWords.push(word);
    }
  }
  return brokenWords;
}

test('closing the photo viewer returns to the photo that it showed', async () => {
  const app = await open(`/ad/${car.id}`);
  await app.push('Photo 1 of 3');
  await app.control('Close').waitFor();
  await app.mouse.move(350, 420);
  await app.mouse.down();
  await app.mouse.move(20, 420, { steps: 10 });
  await app.mouse.up();
  await app.sees('Photo 2 of 3');
  await app.push('Close');
  await app.sees('2/3');
  await waitUntil(async () => expect((await app.control('Photo 2 of 3').boundingBox()).x).toBe(0));
});

test("a toast covers neither the screen's title nor its footer", async () => {
  const app = await open('/settings/delete-account', { user: server.member() });
  await app.route('**/api/me', route => route.abort());
  await app.push('Delete my account');
  await app.push('Delete for good');
  const toast = await app.getByRole('status').getByText(/./).boundingBox();
  const title = await app.getByRole('heading').first().boundingBox();
  const button = await app.control('Delete my account').boundingBox();
  expect(toast.y).toBeGreaterThan(title.y + title.height);
  expect(toast.y + toast.height).toBeLessThan(button.y);
});

test('Compare breaks no price or word with large text', async () => {
  const app = await open('/results');
  for (const title of ['2019 Lamborghini Aventador', '2019 Toyota Camry']) {
    await app.push(`Compare ${title}`, 'checkbox');
  }
  await app.push('Compare');
  const table = app.getByRole('table');
  await table.getByText('Seller type').waitFor();
  await app.evaluate(scaleText, 1.6);
  await waitUntil(async () => expect(await table.evaluate(findBrokenWords)).toEqual([]));
});
