import { favouriteEndpoints } from '@sikka/contract/favourites';
import { historyEndpoints } from '@sikka/contract/history';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { aPlate, publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { linkTo } from '../support/browsing';
import { startChat } from '../support/chat';
import { countRerendered, openWithRenderProbe } from '../support/renders';
import { serverForFile } from '../support/server';
import { waitUntilPersisted } from '../support/storage';

const server = await serverForFile();
const browser = await browserForFile(server);
const seller = server.member();
const car = await publishCar(seller);
const plates = Array.from({ length: 8 * PAGE_SIZE }, () =>
  server.ads.act(server.ads.create(seller.id, aPlate()), 'publish'),
).reverse();

const getCards = app => app.getByRole('link', { name: /, AED / }).locator('..');

const readStorage = (app, key) => app.evaluate(name => globalThis.localStorage[name], key);

async function addFavourite(app, plate) {
  await app.push(`Favourite: Dubai A ${plate.number}`, 'checkbox');
  await waitUntilPersisted(app, 'cachedFavourites', plate.id);
}

/** Stops the page's timers first, so that no debounce ends between two keys on a slow machine. */
async function typeWithoutPause(field, text) {
  await field.page().evaluate(() => (globalThis.setTimeout = () => 0));
  await field.pressSequentially(text);
}

/** Returns the last plate's card. */
async function scrollToLastPlate(app) {
  await getCards(app).first().hover();
  const lastCard = app.control(`Dubai A ${plates.at(-1).number}, AED 9,000`, 'link');
  while (!(await lastCard.isVisible())) {
    await app.mouse.wheel(0, 10_000);
    await app.waitUntilIdle();
  }
  return lastCard;
}

/** Waits for the first counts and for the makes. */
async function openFilters() {
  const app = await openWithRenderProbe(browser, '/filters');
  await app.control('Show results (1)').waitFor();
  await app.control('Toyota', 'checkbox').waitFor();
  return app;
}

function recordRequestUrls(app) {
  const urls = [];
  app.on('request', request => urls.push(request.url()));
  return urls;
}

/** Includes the cards of hidden screens. */
const countMountedCards = app => app.locator('[role="link"][aria-label*=", AED "]').count();

test('start-up requests the newest cars once', async () => {
  const app = await browser.createPage();
  const urls = recordRequestUrls(app);
  await app.goto('/');
  await getCards(app).first().waitFor();
  await app.waitUntilIdle();
  expect(urls.filter(url => url.includes('/cars?'))).toHaveLength(1);
});

test('a recent search on Home requests no makes once they are cached', async () => {
  const buyer = server.member();
  const search = { kind: 'car', filters: { makes: ['Nissan'] } };
  await buyer.call(historyEndpoints.change, { changes: [{ action: 'add', search }] });
  const app = await browser.open('/', { user: buyer });
  await waitUntilPersisted(app, 'cachedPublicData', 'Nissan');
  await waitUntilPersisted(app, 'makes', 'Nissan');
  await app.waitUntilIdle();
  const urls = recordRequestUrls(app);
  await app.restart();
  await app.control('Nissan', 'link').waitFor();
  await app.waitUntilIdle();
  expect(urls.filter(url => url.includes('/catalogue/makes'))).toEqual([]);
});

test('opening an ad requests its price guide once', async () => {
  const app = await browser.open('/');
  const urls = recordRequestUrls(app);
  await app.push('2019 Toyota Camry, AED 75,000', 'link');
  await app.control('Follow').waitFor();
  await app.waitUntilIdle();
  expect(urls.filter(url => url.endsWith('/price-guide'))).toHaveLength(1);
});

test("an ad shows its card's data before the server answers", async () => {
  const app = await browser.open('/results');
  await app.disableIdleWait();
  await app.route(`**/api/ads/${car.id}`, () => {});
  await app.push('2019 Toyota Camry, AED 75,000', 'link');
  await app.control('2019 Toyota Camry', 'heading').waitFor();
  await app.sees('AED 75,000');
  await app.sees('60,000 km');
});

test('scrolling an ad re-renders none of its facts', async () => {
  const app = await openWithRenderProbe(browser, `/ad/${car.id}`);
  const mileage = app.getByText('Mileage', { exact: true }).locator('../..');
  await mileage.hover();
  async function scrollPastGallery() {
    await app.mouse.wheel(0, 600);
    await app.control('Back').locator('..').getByText('2019 Toyota Camry').waitFor();
  }
  expect(await countRerendered(mileage, scrollPastGallery)).toBe(0);
});

test("a card shows its photo's tint while the photo loads", async () => {
  const app = await browser.createPage();
  await app.disableIdleWait();
  await app.route('**/media/**', () => {});
  await app.goto('/results', { waitUntil: 'commit' });
  const [red, green, blue] = Buffer.from(car.cover.tint.slice(1), 'hex');
  await getCards(app)
    .locator(`[style*="background-color: rgb(${red}, ${green}, ${blue})"]`)
    .waitFor();
});

test('a heart re-renders one card', async () => {
  const app = await openWithRenderProbe(browser, linkTo('results', 'plate'), server.member());
  await getCards(app).nth(3).waitFor();
  expect(await countRerendered(getCards(app), () => addFavourite(app, plates[0]))).toBe(1);
});

test('a heart requests only the first page of favourites', async () => {
  const buyer = server.member();
  for (const { id } of plates.slice(-2 * PAGE_SIZE).reverse()) {
    await buyer.call(favouriteEndpoints.add, { adId: id });
  }
  const app = await browser.open(linkTo('results', 'plate'), { user: buyer });
  await waitUntilPersisted(app, 'cachedFavourites', plates.at(-1).id);
  await app.waitUntilIdle();
  const urls = recordRequestUrls(app);

  await addFavourite(app, plates[0]);
  await addFavourite(app, plates[1]);
  await app.waitUntilIdle();
  expect(urls.filter(url => url.includes('/favourites?after='))).toEqual([]);
});

test('typing a search re-renders no suggestion', async () => {
  const app = await openWithRenderProbe(browser, '/search');
  const suggestions = app.getByRole('link', { name: /^Toyota/ });
  await app.field('Search').fill('toy');
  const typeText = () => typeWithoutPause(app.field('Search'), 'ota');
  expect(await countRerendered(suggestions, typeText)).toBe(0);
});

test('typing a message re-renders no bubble', async () => {
  const buyer = server.member();
  const chat = await startChat(server, buyer, car, 'Good morning');
  const app = await openWithRenderProbe(browser, `/chat/${chat.id}`, buyer);
  const bubbles = app.getByText('Good morning').locator('..');
  const typeText = () => typeWithoutPause(app.field('Message'), 'Is it sold?');
  expect(await countRerendered(bubbles, typeText)).toBe(0);
});

test('typing in My ads re-renders no card', async () => {
  const app = await openWithRenderProbe(browser, '/my-ads', seller);
  const cards = app.getByRole('link', { name: /^Dubai A/ });
  const typeText = () => typeWithoutPause(app.getByRole('textbox'), 'Dubai');
  expect(await countRerendered(cards, typeText)).toBe(0);
});

test('typing a filter re-renders no chip', async () => {
  const app = await openFilters();
  const typeText = () => typeWithoutPause(app.field('Keywords'), 'sunroof');
  expect(await countRerendered(app.getByRole('checkbox'), typeText)).toBe(0);
});

test('a filter tap re-renders one group of chips', async () => {
  const app = await openFilters();
  await app.disableIdleWait();
  await app.route('**/counts?*', () => {});
  const selectFuel = () => app.push('Diesel', 'checkbox');
  expect(await countRerendered(app.getByRole('group'), selectFuel)).toBe(1);
});

test('new filter counts re-render no text field', async () => {
  const app = await openFilters();
  async function selectFuel() {
    await app.push('Diesel', 'checkbox');
    await app.control('Show results (0)').waitFor();
  }
  expect(await countRerendered(app.getByRole('textbox').locator('..'), selectFuel)).toBe(0);
});

test('a list under another screen mounts fewer rows than two pages', async () => {
  const app = await browser.open(linkTo('results', 'plate'));
  const lastCard = await scrollToLastPlate(app);
  await lastCard.click();
  await app.control('Follow').waitFor();
  await app.push('Back');
  await lastCard.waitFor();
  expect(await countMountedCards(app)).toBeLessThan(2 * PAGE_SIZE);
});

test('a list on an inactive tab mounts fewer rows than two pages', async () => {
  const app = await browser.open('/');
  await app.push('Plates', 'tab');
  const lastCard = await scrollToLastPlate(app);
  await app.push('Catalogue', 'tab');
  await app.sees('Toyota');
  await app.push('Home', 'tab');
  await lastCard.waitFor();
  expect(await countMountedCards(app)).toBeLessThan(2 * PAGE_SIZE);
});

test('scrolling stores only the first five pages of results', async () => {
  const app = await browser.open(linkTo('results', 'plate'));
  await scrollToLastPlate(app);
  await app.waitUntilIdle();

  const stored = await readStorage(app, 'sikka.cachedResults');
  const storedPlates = plates.filter(({ id }) => stored.includes(id));
  expect(storedPlates).toEqual(plates.slice(0, 5 * PAGE_SIZE));
});
