import { photoFile } from '../ads';
import { startBrowser } from '../browser';
import { waitUntilPersisted } from '../storage';

async function browseOnline(app, { ads }) {
  await app.push('Dark', 'tab');
  await waitUntilPersisted(app, 'account', 'dark');
  await waitUntilPersisted(app, 'cachedFavourites', ads.car.id);
  for (const { id, year } of [ads.car, ads.newerCar]) {
    await app.restart('/');
    await app.push(new RegExp(`^${year} Toyota Camry`), 'link');
    await app.push('Add to compare');
    await waitUntilPersisted(app, 'compare', id);
    await waitUntilPersisted(app, 'cachedAds', id);
  }
}

/** Leaves a queued message, unsent text and a photo that is not uploaded. */
async function writeOffline(app, { chat, draft }) {
  await app.restart(`/sell/car/${draft.id}`);
  await waitUntilPersisted(app, 'cachedAds', draft.id);
  await app.restart(`/chat/${chat.id}`);
  await waitUntilPersisted(app, 'chats', 'service.txt');

  await app.setOffline(true);
  await app.field('Message').fill('I can come at 5');
  await app.push('Send');
  await app.field('Message').fill('Half a thought');
  await waitUntilPersisted(app, 'composer', 'Half a thought');

  await app.restart(`/sell/car/${draft.id}`);
  await app.pick('Choose photos', [await photoFile()]);
  await waitUntilPersisted(app, 'adEdits', 'keptId');
}

/** Uses the app as the seeded buyer, and returns all that it stored, by key. */
export async function recordPhoneState(server, seed) {
  const browser = await startBrowser(server);
  try {
    const app = await browser.open('/settings', { user: seed.users.buyer });
    await browseOnline(app, seed);
    await writeOffline(app, seed);
    return await app.evaluate(() => ({ ...globalThis.localStorage }));
  } finally {
    await browser.stop();
  }
}
