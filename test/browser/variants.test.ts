import { appLinks } from '@sikka/contract/notifications';
import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { onlyAd } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const browser = await browserForFile(server);
const seller = server.member();

for (const modelName of ['G63', 'G500', 'E300']) {
  await publishCar(seller, { makeName: 'Mercedes', modelName });
}

const openResults = filters =>
  browser.open(appLinks.results({ kind: 'car', filters }).replace('sikka:/', ''));

test('Filters narrows a model to one variant', async () => {
  const page = await openResults({ makes: ['Mercedes-Benz'], models: ['G-Class'] });
  await page.push('Filters');
  await page.push(/^G 63/, 'checkbox');
  await page.push('Show results (1)');
  await page.sees('2019 Mercedes-Benz G 63');
});

test('a variant with none on sale says so, and offers its model', async () => {
  const filters = { makes: ['Mercedes-Benz'], models: ['E-Class'], variants: ['E 63'] };
  const page = await openResults(filters);
  await page.sees('No Mercedes-Benz E 63 on sale now');
  await page.push('Show all of this model');
  await page.sees('2019 Mercedes-Benz E 300');
});

test('the catalogue finds a generation by year, and a variant by name', async () => {
  const page = await browser.open('/catalogue');
  await page.field('Search makes and models').fill('landcruiser gxr');
  await page.sees('GXR 4.6');
  await page.field('Search makes and models').fill('patrol 2020');
  await page.push('Y61');
  await page.sees('Super Safari 4.8');
});

test('a seller who picks a badge as the model gets its model and trim', async () => {
  const user = server.member();
  const page = await browser.open('/sell/car', { user });
  await page.field('VIN').fill('00000000000000AA1');
  await page.push('Continue');
  await page.push('Make: Choose');
  await page.push('Mercedes-Benz', 'radio');
  await page.push('Model: Choose');
  await page.field('Search').fill('g63');
  await page.push('G 63', 'radio');
  await onlyAd(server, user, { modelName: 'G-Class', trimName: 'G 63', bodyType: 'suv' });
});
