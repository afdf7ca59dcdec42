import { adEndpoints } from '@sikka/contract/ads';
import { aCar, photoFile, publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const browser = await browserForFile(server);
const { bytes } = await photoFile();

const CAR_COUNT = 3;

const HEADINGS = 'VIN,Make,Model,Year,Price,Mileage,Body,Fuel,Transmission,Colour,City';
const createRow = vin => `${vin},Toyota,Camry,2019,75000,60000,Sedan,Petrol,Automatic,White,Dubai`;

const listCars = ({ id }) =>
  server.db.all(
    'SELECT status, photoCount, showPhone FROM ads WHERE sellerId = ? ORDER BY num',
    id,
  );

const pickPhotos = (page, names) =>
  page.pick(
    'Choose photo files',
    names.map(name => ({ name, bytes })),
  );

test('a sheet and its photos become live ads in 10 taps', async () => {
  const seller = server.member({ phone: '+971501234567' });
  const vins = Array.from({ length: CAR_COUNT }, () => aCar().vin);
  const sheet = [HEADINGS, ...vins.map(createRow)].join('\n');
  const page = await browser.open('/', { user: seller });
  await page.evaluate(
    `tapCount = 0; addEventListener('pointerdown', () => tapCount++, { capture: true })`,
  );

  await page.push('Sell', 'tab');
  await page.push('Import stock');
  await page.pick('Choose a file', [{ name: 'stock.csv', mimeType: 'text/csv', bytes: sheet }]);
  await page.push(`Import ${CAR_COUNT} cars`);
  await page.push('Add photos and publish');
  await pickPhotos(
    page,
    vins.flatMap(vin => [`${vin}-1.jpg`, `${vin}-2.jpg`]),
  );
  await page.push(`Upload ${CAR_COUNT * 2} photos`);
  await page.push('Show my number on these and new ads', 'switch');
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.push(`Publish ${CAR_COUNT} ads`);
  await page.push('Publish');
  await page.sees(`${CAR_COUNT} of ${CAR_COUNT} published`);

  const liveCar = { status: 'active', photoCount: 2, showPhone: 1 };
  expect(listCars(seller)).toEqual(vins.map(() => liveCar));
  expect(await page.evaluate('tapCount')).toBe(10);
});

test('the review omits a car that has photos, and assigns an unmatched photo', async () => {
  const seller = server.member();
  await publishCar(seller, { stockNumber: 'A1' });
  await seller.call(adEndpoints.create, aCar({ year: 2021 }));
  const page = await browser.open('/stock/photos', { user: seller });
  await pickPhotos(page, ['A1.jpg', 'IMG_0001.jpg']);
  await page.getByRole('tab', { name: 'Not matched' }).click();
  await page.push('IMG_0001.jpg', 'checkbox');
  await page.push('Choose the car');
  await page.push('2021 Toyota Camry');
  await page.push('Upload 1 photo');
  await page.control('Publish 1 ad').waitFor();
  expect(listCars(seller).map(car => car.photoCount)).toEqual([1, 1]);
});
