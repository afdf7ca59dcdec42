import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { generateCars } from '../../dev/stock/generateCars';
import { photoFile, publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { importSheet, listStoredCars, previewSheet } from '../support/stock';
import { buildWorkbook } from '../support/workbook';

const server = await serverForFile();
const browser = await browserForFile(server);
let seller;
beforeEach(() => {
  seller = server.member();
});

async function openPreview(bytes) {
  const page = await browser.open('/stock/import', { user: seller });
  await page.pick('Choose a file', [{ name: 'stock.csv', mimeType: 'text/csv', bytes }]);
  return page;
}

async function publishWithPhoto(page) {
  await page.pick('Choose photos', [await photoFile()]);
  await page.sees('Cover');
  await page.push('Publish');
}

const SAMPLE_SHEET = readFileSync('dev/stock/sample-stock.csv');

test('the preview explains why a cell is left out', async () => {
  const page = await openPreview(SAMPLE_SHEET);
  await page.push('To check', 'checkbox');
  await page.sees('Price “45-48k”: Not one exact number, so this cell is left out.');
});

test('the preview counts the rows that it skips', async () => {
  const page = await openPreview('Make,Model,Price\nKia,Rio,25,000\n,,30000\nMG,ZS,SOLD');
  await page.sees('2 rows have errors and will be skipped');
});

test('a row shows where each value came from', async () => {
  const page = await openPreview(SAMPLE_SHEET);
  await page.push('Row 5 · 2019 Toyota Camry · New draft');
  await page.sees('From the VIN');
  await page.sees('Read from “58k”');
});

test('the preview of an update shows the old and new values', async () => {
  const { vin } = await publishCar(seller, { priceAed: 75_000 });
  const page = await openPreview(`VIN,Price\n${vin},70k`);
  await page.sees('AED 75,000');
  await page.sees('AED 70,000');
});

test('importing an update saves the new value', async () => {
  const { vin } = await publishCar(seller, { priceAed: 75_000 });
  const page = await openPreview(`VIN,Price\n${vin},70k`);
  await page.push('Import 1 car');
  await page.sees('Import finished');
  expect(listStoredCars(server, seller)).toMatchObject([{ status: 'active', priceAed: 70_000 }]);
});

test('only the selected rows are imported, and a suspicious one starts deselected', async () => {
  const { vin } = await publishCar(seller, { priceAed: 75_000 });
  const page = await openPreview(`VIN,Car,Price\n${vin},,7500\n,Kia Rio,20k\n,MG ZS,30k`);
  await page.push('Include row 3', 'checkbox');
  await page.push('Import 1 car');
  await page.sees('Import finished');
  expect(listStoredCars(server, seller).map(car => car.priceAed)).toEqual([75_000, 30_000]);
});

test('a live car that the sheet lacks is marked sold after a confirmation', async () => {
  const { vin } = await publishCar(seller);
  await publishCar(seller);
  const page = await openPreview(`VIN\n${vin}`);
  await page.push('Not in sheet', 'tab');
  await page.push('Sold', 'tab');
  await page.push('Update my ads');
  await page.push('Mark sold and import');
  await page.sees('Import finished');
  expect(listStoredCars(server, seller).map(car => car.status)).toEqual(['active', 'sold']);
});

test("another of a workbook's tabs can be chosen", async () => {
  const tabs = ['Kia Rio', 'MG ZS'].map(name => [['Car'], [name]]);
  const page = await openPreview(buildWorkbook({ tabs, activeTab: 1 }));
  await page.push('Tab: Tab 2');
  await page.push('Tab 1', 'radio');
  await page.sees('Kia Rio');
});

test('an unknown column can be mapped to a field', async () => {
  const page = await openPreview('Make,Model,Notes\nKia,Rio,One owner');
  await page.push('Columns', 'tab');
  await page.push('Notes');
  await page.push('Description', 'radio');
  await page.stopsSeeing('Not imported');
  await page.push('Import 1 car');
  await page.sees('Import finished');
  expect(listStoredCars(server, seller)).toMatchObject([{ description: 'One owner' }]);
});

test('a malformed file is rejected with its row number', async () => {
  const page = await openPreview('Make,Model\nKia,Rio\n"MG,ZS\nGAC,GS8');
  await page.sees('Row 3 has a quote mark that is never closed.');
});

test('after a lost reply, Retry finishes the import without duplicates', async () => {
  const page = await openPreview(`Make,Model${'\nKia,Rio'.repeat(250)}`);
  let requestCount = 0;
  await page.route('**/api/stock/import', async route => {
    const response = await route.fetch();
    requestCount++;
    await (requestCount === 2 ? route.abort() : route.fulfill({ response }));
  });
  await page.push('Import 250 cars');
  await page.sees('100 of 250 saved');
  await page.push('Retry');
  await page.control('New drafts: 250', 'group').waitFor();
  expect(listStoredCars(server, seller)).toHaveLength(250);
});

test('new drafts are published or skipped one after another', async () => {
  const page = await openPreview(Papa.unparse(generateCars(3, 'queue')));
  await page.push('Import 3 cars');
  await page.push('Add photos and publish');
  await page.push('One car at a time');
  await publishWithPhoto(page);
  await page.sees('Draft 2 of 3');
  await page.push('Skip');
  await page.sees('Draft 3 of 3');
  await publishWithPhoto(page);
  await page.sees('2 of 3 published');
  const statuses = listStoredCars(server, seller).map(car => car.status);
  expect(statuses).toEqual(['active', 'draft', 'active']);
});

test('a queued draft asks for a missing spec before its photos', async () => {
  const [car] = generateCars(1, 'incomplete');
  await importSheet(seller, Papa.unparse([{ ...car, transmission: '' }]));
  const page = await browser.open('/stock/publish', { user: seller });
  await page.push('Manual', 'radio');
  await page.push('Continue');
  await publishWithPhoto(page);
  await page.sees('1 of 1 published');
  expect(listStoredCars(server, seller)).toMatchObject([
    { status: 'active', transmission: 'manual' },
  ]);
});

test("Export stock downloads a workbook of the seller's cars", async () => {
  const { id } = await publishCar(seller);
  const page = await browser.open('/stock/import', { user: seller });
  const [download] = await Promise.all([page.waitForEvent('download'), page.push('Export stock')]);
  const { rows } = await previewSheet(seller, readFileSync(await download.path()));
  expect(rows).toMatchObject([{ adId: id, action: 'unchanged' }]);
});
