import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Listing } from './listings';
import { carPicture } from './pictures';
import type { Look } from './pictures/looks';
import { views } from './pictures/views';
import type { SampleServer } from './types';

const photograph = (look: Look, folder: string) =>
  Promise.all(
    views.map(async view => {
      const name = `${view}.jpg`;
      const path = join(folder, name);
      await carPicture(look, view).toFile(path);
      return { name, path };
    }),
  );

/** Uploads every car's pictures as its seller, drawing each look only once. Gives the media keys. */
export async function uploadPhotos({ media, users }: SampleServer, listings: Listing[]) {
  const mediaKeys = new Map<Listing, string[]>();
  const folder = await mkdtemp(join(tmpdir(), 'sikka-samples-'));
  try {
    for (const first of listings) {
      if (!first.look || mediaKeys.has(first)) continue;
      const { shape, color } = first.look;
      const photos = await photograph(first.look, folder);
      const lookalikes = listings.filter(
        ({ look }) => look?.shape === shape && look.color === color,
      );
      await Promise.all(
        lookalikes.map(async listing => {
          const owner = users.findOrCreate(listing.seller.email);
          const stored = await Promise.all(photos.map(photo => media.store(owner.id, 'ad', photo)));
          mediaKeys.set(
            listing,
            stored.map(({ key }) => key),
          );
        }),
      );
    }
    return mediaKeys;
  } finally {
    await rm(folder, { recursive: true });
  }
}
