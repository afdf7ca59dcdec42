import { photoFile } from '../support/ads';
import { browserForFile } from '../support/browser';
import { searchFor } from '../support/browsing';
import { serverForFile } from '../support/server';
import { buildVin } from '../support/vins';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('a Gulf G 63 goes from its VIN to an ad that a guest finds by name', async () => {
  const seller = await open('/sell/car', { user: server.member() });
  await seller.field('VIN').fill(buildVin('W1NYC7GJ_NX'));
  await seller.push('Continue');
  await seller.push('AMG G 63', 'radio');
  await seller.push('Black', 'radio');
  await seller.push('Continue');
  await seller.pick('Choose photos', [await photoFile()]);
  await seller.push('Continue');
  await seller.field('Price').fill('750k');
  await seller.field('Mileage').fill('40k');
  await seller.push('Dubai', 'radio');
  await seller.push('Continue');
  await seller.push('Publish');
  await seller.waitForURL(/\/ad\//);

  const guest = await open('/');
  await searchFor(guest, 'g63');
  await guest.sees('2022 Mercedes-Benz G 63');

  const arabicGuest = await open('/', { language: 'ar' });
  await searchFor(arabicGuest, 'جي 63', 'بحث');
  await arabicGuest
    .getByText(/مرسيدس.*63.*2022/)
    .filter({ visible: true })
    .waitFor();
});
