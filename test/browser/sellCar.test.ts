import { readFileSync } from 'node:fs';
import { draftCar, photoFile, publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { ACCORD, onlyAd } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('a guest goes from the Sell tab through sign-in to a published ad', async () => {
  const app = await open('/sell');
  await app.push('Sell a car');
  await app.field('E-mail address').fill('omar@example.com');
  await app.push('Send code');
  await app.sees('Check your e-mail');
  await app.field('Sign-in code').fill(server.mails.at(-1).text.match(/\d{6}/)[0]);
  await app.field('Your name').fill('Omar');
  await app.getByRole('checkbox', { name: 'I accept' }).click();
  await app.push('Create account');

  await app.field('VIN').fill(ACCORD);
  await app.push('Continue');
  await app.control('Make: Honda').waitFor();
  await app.push('Continue');
  await app.sees('This is needed.');
  await app.push('Automatic', 'radio');
  await app.push('Silver', 'radio');
  await app.stopsSeeing('This is needed.');
  await app.push('Continue');

  await app.pick('Choose photos', [await photoFile({ width: 4000, height: 3000 })]);
  await app.pick('Take a photo', [await photoFile()]);
  const bytes = readFileSync('test/fixtures/located.mp4');
  await app.pick('Add a video', [{ name: 'walk.mp4', mimeType: 'video/mp4', bytes }]);
  await app.sees('Video');
  await app.push('Continue');

  await app.field('Price').fill('٧٥٬٠٠٠');
  await app.expectValue('Price', '75,000');
  await app.field('Mileage').fill('120k');
  await app.sees('120,000 km');
  await app.push('Sharjah', 'radio');
  await app.field('Description').fill('One owner.');
  await app.push('Show my phone number', 'switch');
  await app.field('Phone number').fill('050 123 4567');
  await app.push('Save');
  await app.sees('+971501234567, to signed-in buyers only');
  await app.push('Continue');

  await app.sees('2003 Honda Accord EX');
  await app.sees('AED 75,000');
  await app.push('Publish');
  await app.waitForURL(/\/ad\//);
  await onlyAd(server, server.signIn('omar@example.com'), {
    status: 'active',
    vin: ACCORD,
    priceAed: 75_000,
    mileageKm: 120_000,
    color: 'silver',
    warranty: null,
    description: 'One owner.',
    phone: '+971501234567',
    media: [{ width: 2048, height: 1536 }, { width: 320 }, { kind: 'video' }],
  });
});

test('Publish on a draft with no photos is blocked, and points to the step', async () => {
  const user = server.member();
  const { id } = await draftCar(user, { mediaKeys: [] });
  const app = await open(`/sell/car/${id}`, { user });
  await app.push('Continue');
  await app.push('Continue');
  await app.push('Publish');
  await app.sees('Add at least one photo');
  await app.sees('Step 3 of 4 · Photos');
  await onlyAd(server, user, { status: 'draft' });
});

test('Publish is disabled offline, and a repeated tap publishes once', async () => {
  const user = server.member();
  const app = await open(`/sell/car/${(await draftCar(user)).id}`, { user });
  await app.sees('Preview');
  await app.setOffline(true);
  await app.sees("You're offline");
  expect(await app.control('Publish').isDisabled()).toBe(true);

  await app.setOffline(false);
  await app.stopsSeeing("You're offline");
  const requests = [];
  app.on('request', request => requests.push(request.url()));
  await app.control('Publish').evaluate(button => [1, 2, 3].forEach(() => button.click()));
  await app.waitForURL(/\/ad\//);
  await onlyAd(server, user, { status: 'active' });
  expect(requests.filter(url => url.endsWith('/publish'))).toHaveLength(1);
});

test('an edit reaches buyers whole, when it is saved', async () => {
  const user = server.member();
  const { id, publishedAt } = await publishCar(user);
  const app = await open(`/ad/${id}`, { user });
  await app.push('Edit');
  await app.field('Price').fill('69,500');
  await app.push('Photos', 'tab');
  await app.pick('Choose photos', [await photoFile()]);
  await app.getByText('Uploaded', { exact: true }).nth(1).waitFor();
  await app.push('Back');
  await app.sees('Discard your changes?');
  await app.push('Cancel');
  await onlyAd(server, user, { priceAed: 75_000, photoCount: 1 });

  await app.push('Specs', 'tab');
  await app.field('Year').fill('');
  await app.push('VIN', 'tab');
  await app.push('Save changes');
  await app.sees('This is needed.');
  await app.field('Year').fill('٢٠٢٠');
  await app.push('Save changes');
  await app.sees('AED 69,500');
  await onlyAd(server, user, { id, publishedAt, priceAed: 69_500, photoCount: 2, year: 2020 });
});

test('a seller pauses, resumes, marks sold and deletes from the ad screen', async () => {
  const user = server.member();
  const { id } = await publishCar(user);
  const app = await open(`/ad/${id}`, { user });
  async function choose(action) {
    await app.push('More');
    await app.push(action);
  }

  await choose('Pause');
  await app.sees('Paused');
  await choose('Resume');
  await app.stopsSeeing('Paused');
  await choose('Mark sold');
  await app.push('Mark sold');
  await app.sees('Sold');
  await choose('Delete');
  await app.push('Delete');
  await app.sees('Ad deleted');
  expect(server.ads.find(id)).toBeUndefined();
});
