import { adEndpoints } from '@sikka/contract/ads';
import { draftCar, photoFile } from './ads';
import { waitUntil } from './waitUntil';

export const ACCORD = '1HGCM82633A004352';

/** Waits for a seller to have exactly one ad, with these fields, and gives it. */
export const onlyAd = (server, seller, fields = {}) =>
  waitUntil(async () => {
    const ids = server.db.column('SELECT id FROM ads WHERE sellerId = ?', seller.id);
    expect(ids).toHaveLength(1);
    const ad = await seller.call(adEndpoints.get, { id: ids[0] });
    expect(ad).toMatchObject(fields);
    return ad;
  });

/** Photos that can be told apart by their widths. */
export const photosOfWidths = (...widths) => Promise.all(widths.map(width => photoFile({ width })));

export const withWidths = (...widths) => ({ media: widths.map(width => ({ width })) });

/** Holds back the page's next matching request until the returned function is called. */
export async function holdNext(page, url) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  let held = false;
  await page.disableIdleWait();
  await page.route(url, async route => {
    if (!held) {
      held = true;
      await released;
    }
    await route.continue();
  });
  return release;
}

export async function openAtPriceStep(server, open, options = {}) {
  const user = server.member();
  const { id } = await draftCar(user, { priceAed: null });
  const app = await open(`/sell/car/${id}`, { ...options, user });
  await app.sees('Step 4 of 4 · Price');
  return { user, app, id };
}

export async function startAdOffline(server, open) {
  const user = server.member();
  const app = await open('/sell/car', { user });
  await app.field('VIN').waitFor();
  await app.setOffline(true);
  await app.field('VIN').fill(ACCORD);
  return { user, app };
}
