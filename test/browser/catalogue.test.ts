import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const browser = await browserForFile(server);
const seller = server.member();

const { items } = await server.guest.call(catalogueEndpoints.trims, {
  model: 'Land Cruiser',
  year: 2015,
});
const gxr = items.find(trim => trim.name === 'GXR 4.6');
const cruiser = fields => publishCar(seller, { modelName: 'Land Cruiser', ...fields });
const linked = await cruiser({ year: 2008, priceAed: 60_000, trimId: gxr.id });
await cruiser({ year: 2021, priceAed: 190_000 });
await cruiser({ year: 2007 });
await cruiser({ year: 2022 });
await publishCar(seller, { year: 2015 });

test("View ads on a trim shows that make and model, within the generation's years", async () => {
  const page = await browser.open('/catalogue');
  await page.push('Toyota');
  await page.push('Land Cruiser');
  await page.push('2008–2021', 'radio');
  await page.push('GXR 4.6');
  await page.sees(
    'A 0–100 time marked “est.” is our estimate from power, weight and drive. These are reference figures. Confirm them with the seller. A dash means not known.',
  );
  for (const text of [
    '4,950 mm',
    '304 hp',
    '439 Nm',
    `${gxr.accel0to100sEstimate.toFixed(1)} s (est.)`,
    'Cool box',
    'AED 60,000 – AED 190,000',
  ])
    await page.sees(text);

  await page.push('View ads');
  await page.sees('2 cars');
  await page.sees('2008 Toyota Land Cruiser GXR');
  await page.sees('2021 Toyota Land Cruiser');
});

test('search finds makes and models in either script, alone or together', async () => {
  const page = await browser.open('/catalogue');
  for (const [typed, found] of [
    ['باترول', 'Nissan Patrol'],
    ['honda crv', 'Honda CR-V'],
    ['تويوتا pra', 'Toyota Prado'],
    ['مرسيدس', 'Mercedes-Benz'],
    ['zzzz', 'Nothing matches'],
  ]) {
    await page.field('Search makes and models').fill(typed);
    await page.sees(found);
  }
});

test("an ad shows its trim's figures and leads to the trim", async () => {
  const page = await browser.open(`/ad/${linked.id}`);
  await page.sees('304 hp');
  await page.push('GXR 4.6', 'link');
  await page.sees('J200 · 2008–2021');
});

test('models are compared with a dash for what is not known, and lead to their ads', async () => {
  const page = await browser.open(`/trim/${gxr.id}`);
  await page.push('Compare models');
  await page.push('Add a model');
  await page.push('Nissan Patrol');
  await page.push('2010–2024', 'radio');
  await page.push('XE 4.0');
  await page.sees('2 of 4 models');

  await page.control('Power, differs 304 hp, best 275 hp', 'row').waitFor();
  await page.control('Sunroof, differs Listed Not known', 'row').waitFor();
  await page.push('View ads: Toyota Land Cruiser · GXR 4.6');
  await page.sees('2 cars');
});

test('Find by specs leads to the ads of a generation that has them', async () => {
  const page = await browser.open('/catalogue');
  await page.push('Find by specs');
  await page.push('8 cylinders', 'checkbox');
  await page.stopsSeeing('J300 (2022+)');
  await page
    .control(/^Toyota Land Cruiser J200/, 'link')
    .locator('..')
    .getByRole('button')
    .click();
  await page.control('Remove 8 cylinders').waitFor();
  await page.control(/^2008 Toyota Land Cruiser/, 'link').waitFor();
});
