import { adEndpoints } from '@sikka/contract/ads';
import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { waitUntil } from '../support/waitUntil';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const browser = await browserForFile(server);
const seller = server.member();

async function publishYears(modelName, years) {
  const ads = [];
  for (const [at, year] of years.entries()) {
    ads.push(
      await publishCar(seller, {
        modelName,
        year,
        priceAed: 50_000 + at * 1000,
        mileageKm: at * 500,
      }),
    );
  }
  return ads;
}
await publishYears('Camry', [2016, 2017, 2018, 2019, 2020]);

const getCompareCheckbox = (page, year) =>
  page
    .getByRole('checkbox', { name: new RegExp(`^(Compare|قارن) .*${year}`) })
    .filter({ visible: true });

/** A guest's results for a model, tall enough to show every card, with these years ticked. */
async function ticking(model, years, options) {
  const search = JSON.stringify({ kind: 'car', filters: { models: [model] } });
  const page = await browser.open(`/results?search=${encodeURIComponent(search)}`, {
    height: 2200,
    ...options,
  });
  for (const year of years) await getCompareCheckbox(page, year).click();
  return page;
}

const row = (page, name) => page.control(name, 'row');

test('a fifth ad gets a toast, and the list stays at four, after a restart too', async () => {
  const page = await ticking('Camry', [2016, 2017, 2018, 2019, 2020]);
  await page.sees('Compare holds up to 4');
  await page.sees('4 of 4 selected');
  expect(await getCompareCheckbox(page, 2020).isChecked()).toBe(false);

  await page.push('Compare');
  await page.restart();
  await page.sees('4 of 4 cars');
  await row(page, 'Year, differs 2016 2017 2018 2019, best').waitFor();
});

test('the grid marks differences and best values, hides the rest, and empties', async () => {
  const page = await ticking('Camry', [2016, 2017]);
  await page.push('Compare');
  await row(page, 'Mileage, differs 0 km, best 500 km').waitFor();
  await row(page, 'Colour White White').waitFor();

  await page.push('Differences only', 'switch');
  await page.stopsSeeing('Colour');
  await row(page, 'Price, differs AED 50,000, best AED 51,000').waitFor();
  await row(page, 'Monthly estimate, differs AED 767, best AED 782').waitFor();

  await page.push('Remove 2016 Toyota Camry');
  await row(page, 'Price AED 51,000').waitFor();
  await page.push('View ad: 2017 Toyota Camry');
  await page.push('In compare');
  await page.push('Remove from compare');
  await page.push('Back');
  await page.sees('Add ads to compare');
});

test('a plate among cars offers a new comparison', async () => {
  const plate = await publishPlate(seller, { number: '777' });
  const page = await ticking('Camry', [2016, 2017]);
  await page.restart(`/ad/${plate.id}`);

  await page.push('Add to compare');
  await page.push('Cancel');
  await page.push('Add to compare');
  await page.push('Start anew');
  await page.push('In compare');
  await page.push('Open the comparison');
  await page.sees('1 of 4 plates');
  await row(page, 'Number 777').waitFor();
});

test('ads that were sold, paused or deleted say so, and are never the best', async () => {
  const years = [2011, 2012, 2013, 2014];
  const [sold, paused, deleted] = await publishYears('Corolla', years);
  const page = await ticking('Corolla', years);
  await seller.call(adEndpoints.sold, { id: sold.id });
  await seller.call(adEndpoints.pause, { id: paused.id });
  await seller.call(adEndpoints.remove, { id: deleted.id });

  await page.push('Compare');
  for (const badge of ['Sold', 'Unavailable', 'Ad removed']) await page.sees(badge);
  await row(page, 'Price, differs AED 50,000 AED 51,000 Not known AED 53,000').waitFor();
  await row(page, 'Fuel Petrol Petrol Not known Petrol').waitFor();
});

test('the comparison opens offline, and fills in when the network returns', async () => {
  const page = await ticking('Camry', [2016, 2017]);
  await page.setOffline(true);
  await page.push('Compare');
  await page.sees("You're offline");
  await row(page, 'Year, differs 2016 2017, best').waitFor();
  await page.setOffline(false);
  await row(page, 'Colour White White').waitFor();
});

test.each([
  ['en', 'Compare', 'Price'],
  ['ar', 'قارن', 'السعر'],
])(
  'at 320 wide in %s, labels stay beside their rows while columns scroll',
  async (language, compare, price) => {
    const page = await ticking('Camry', [2016, 2017, 2018, 2019], { language, width: 320 });
    await page.push(compare);
    const label = page.getByText(price, { exact: true }).last();
    const lastPrice = page.getByRole('cell', { name: '53,000' });
    const { x } = await label.boundingBox();
    await lastPrice.scrollIntoViewIfNeeded();

    await waitUntil(async () => {
      const [pinned, cell] = [await label.boundingBox(), await lastPrice.boundingBox()];
      expect(pinned.x).toBe(x);
      expect(pinned.y + pinned.height / 2).toBeCloseTo(cell.y + cell.height / 2, 0);
      expect(cell.x).toBeGreaterThanOrEqual(0);
      expect(cell.x + cell.width).toBeLessThanOrEqual(320);
    });
  },
);
