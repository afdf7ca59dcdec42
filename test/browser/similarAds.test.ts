import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();

test.each([
  ['Similar cars', publishCar, { year: 2020 }, '2020 Toyota Camry, AED 75,000'],
  ['Similar plates', publishPlate, { number: '58214' }, 'Dubai A 58214, AED 9,000'],
])('a tile under "%s" opens its ad', async (heading, publishAd, fields, tileLabel) => {
  const { id } = await publishAd(seller);
  await publishAd(seller, { ...fields, description: 'The similar ad.' });
  const app = await open(`/ad/${id}`);
  await app.sees(heading);

  await app.push(tileLabel, 'link');
  await app.sees('The similar ad.');
});
