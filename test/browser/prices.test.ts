import { formatNumber } from '@sikka/contract/format';
import { priceEndpoints } from '@sikka/contract/prices';
import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { draftCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { createCarMarket, publishPlates } from '../support/prices';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open, createPage } = await browserForFile(server);

/** Opens a car whose plot has one point far from the others. */
async function openPlot() {
  const { addCar } = await createCarMarket(server);
  const comparable = await addCar({ mileageKm: 120_000, priceAed: 85_000 });
  const app = await open(`/ad/${(await addCar()).id}`);
  const point = app
    .getByRole('group', { name: 'Price against mileage' })
    .getByRole('link', { name: '120,000 km, AED 85,000' });
  return { app, point, comparable };
}

async function openPriceStep() {
  const { model } = await createCarMarket(server);
  const user = server.member();
  const { id } = await draftCar(user, { ...model, priceAed: null, mileageKm: null });
  const app = await open(`/sell/car/${id}`, { user });
  await app.field('Mileage').fill('60k');
  return app;
}

test('an ad shows its rating with the reasons', async () => {
  const { addCar } = await createCarMarket(server);
  const app = await open(`/ad/${(await addCar({ priceAed: 90_000 })).id}`);
  await app.sees('Good price');
  await app.sees('AED 10,000 below the typical price');
  await app.sees(/AED 9\d,\d00 – 10\d,\d00/);
  await app.sees('5 similar cars');
});

test('a price far too low shows a caution instead of a rating', async () => {
  const { addCar } = await createCarMarket(server);
  const app = await open(`/ad/${(await addCar({ priceAed: 40_000 })).id}`);
  await app.sees('This price is unusually low');
  expect(await app.getByText('below the typical price').count()).toBe(0);
});

test('a point of the plot is a labelled link to its ad', async () => {
  const { app, point, comparable } = await openPlot();
  await point.click();
  await app.waitForURL(`/ad/${comparable.id}`);
});

test('a tap 18 px from a point opens its ad', async () => {
  const { app, point, comparable } = await openPlot();
  await point.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await point.boundingBox();
  await app.mouse.click(x + width / 2 - 18, y + height / 2);
  await app.waitForURL(`/ad/${comparable.id}`);
});

test('a guide that failed to load can be retried', async () => {
  const { addCar } = await createCarMarket(server);
  const app = await createPage();
  await app.route(/price-guide/, route => route.fulfill({ status: 503 }));
  await app.goto(`/ad/${(await addCar()).id}`);
  await app.sees('The price guide could not be loaded.');
  await app.unroute(/price-guide/);
  await app.push('Retry');
  await app.sees('5 similar cars');
});

/** Each test passes its own `emirate`, because plates in one emirate are comparables. */
async function openPlate(emirate) {
  const prices = { 2739: 10_000, 4816: 12_000, 5927: 14_000, 6038: 16_000, 7149: 18_000 };
  const [cheapest] = await publishPlates(server, emirate, prices);
  const [plate] = await publishPlates(server, emirate, { 8251: 15_000 });
  return { app: await open(`/ad/${plate.id}`), plate, cheapest };
}

test('a plate shows the range of similar plates', async () => {
  const { app, plate } = await openPlate('dubai');
  const { range } = await server.guest.call(priceEndpoints.guide, { id: plate.id });
  await app.sees(`AED ${formatNumber(range.lowAed)} – ${formatNumber(range.highAed)}`);
});

test('the list of similar plates starts with a link to the cheapest', async () => {
  const { app, cheapest } = await openPlate('ajman');
  await app.push('5 similar plates');
  await app.getByRole('dialog').getByRole('link').first().click();
  await app.waitForURL(`/ad/${cheapest.id}`);
});

test.each([
  ['Home', '/'],
  ['Results', `/results?search=${JSON.stringify({ kind: 'car', filters: {} })}`],
])('a card in %s shows the tag', async (_screen, path) => {
  const { addCar, model } = await createCarMarket(server);
  await addCar({ priceAed: 120_000 });
  await server.jobs.runAll();
  const app = await open(path);
  const card = app.control(`2019 ${model.makeName} ${model.modelName}, AED 120,000`, 'link');
  await card.getByText('High price').waitFor();
});

test('the price step shows the typical range once the mileage is entered', async () => {
  const app = await openPriceStep();
  await app.sees(/AED 9\d,\d00 – 10\d,\d00/);
});

test('the price step previews the rating of the entered price', async () => {
  const app = await openPriceStep();
  await app.field('Price').fill('120k');
  await app.sees('High price');
  await app.sees(/It counts as fair at AED 10\d,\d00 or less/);
});

test("a price drop notification opens the ad's price history", async () => {
  const { addCar } = await createCarMarket(server, []);
  const [seller, buyer] = [server.member(), server.member()];
  const { id } = await addCar({}, seller);
  await buyer.call(favouriteEndpoints.add, { adId: id });
  await seller.call(adEndpoints.update, { id, priceAed: 96_000 });
  await server.jobs.runAll();
  const app = await open('/notifications', { user: buyer });
  await app.getByText('Price dropped by AED 4,000').click();
  await app.sees('Price history');
  await app.sees('Reduced by AED 4,000');
});
