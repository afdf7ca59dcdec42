import { adEndpoints } from '@sikka/contract/ads';
import { publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { onlyAd } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('a plate is drawn as it is typed, resumes as a draft, warns of a twin and publishes', async () => {
  await publishPlate(server.member(), { code: 'AA', number: '777' });
  const user = server.member();
  const app = await open('/sell', { user });
  await app.push('Sell a plate');
  await app.push('Dubai', 'radio');
  await app.push('Code: Choose');
  await app.push('AA', 'radio');
  await app.field('Number').fill('٧٧٧');
  await app.control('Dubai AA 777', 'img').waitFor();
  await app.getByText('This plate is on another seller’s active ad').waitFor();

  await app.waitForURL(/sell\/plate\/./);
  await app.restart();
  await app.push('Publish');
  await app.sees('This is needed.');
  await app.field('Price').fill('1.2m');
  await app.push('Publish');
  await app.waitForURL(/\/ad\//);
  await onlyAd(server, user, { status: 'active', code: 'AA', number: '777', priceAed: 1_200_000 });
});

test('a wrong shape gets an inline message', async () => {
  const user = server.member();
  const app = await open('/sell/plate', { user });
  await app.field('Number').fill('007');
  await app.sees('A plate number does not start with 0.');
  await app.field('Number').fill('123456');
  await app.sees('A plate number has 1 to 5 digits.');
  await app.field('Number').fill('12345');

  await app.push('Abu Dhabi', 'radio');
  await app.push('Code: Choose');
  await app.push('Other', 'radio');
  await app.field('Code').fill('a');
  await app.sees('An Abu Dhabi code is a number, such as 5 or 17.');
  await app.field('Code').fill('٢٣');
  await onlyAd(server, user, { emirate: 'abuDhabi', code: '23', number: '12345' });

  await app.push('Sharjah', 'radio');
  await app.sees('A Sharjah code is one digit.');
  await app.push('Choose');
  await app.push('No code', 'radio');
  await onlyAd(server, user, { emirate: 'sharjah', code: '' });
});

test('"Add another plate" keeps the emirate, the type and the hidden code', async () => {
  const user = server.member();
  const plate = { emirate: 'ajman', plateType: 'motorcycle', hideCode: true };
  const { id } = await publishPlate(user, { ...plate, code: '2' });
  const app = await open(`/ad/${id}`, { user });
  await app.push('Add another plate');
  await app.control('Code: 2').waitFor();
  await app.field('Number').fill('4774');
  await app.control('Ajman Motorcycle ? 4774', 'img').waitFor();
  await app.sees('One of 90 four-digit mirror numbers');
  await app.push('Continue');
  await app.field('Price').fill('9000');
  await app.push('Publish');
  await app.waitForURL(({ pathname }) => pathname.startsWith('/ad/') && !pathname.includes(id));
  const ad = await user.call(adEndpoints.get, { id: app.url().split('/').at(-1) });
  expect(ad).toMatchObject({ ...plate, hiddenCode: '2', number: '4774', status: 'active' });
});
