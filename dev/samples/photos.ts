import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepare } from '../../server/src/media/prepare';
import type { Listing } from './listings';
import { carPicture } from './pictures';
import type { Look } from './pictures/looks';
import { views, type View } from './pictures/views';
import type { SampleServer } from './types';

/** Draws each picture, and has the server check and clean it, once for all the ads that show it. */
function darkroom(folder: string) {
  const photos = new Map<string, ReturnType<typeof prepare>>();
  return (look: Look, view: View) => {
    const name = `${look.color}-${look.shape}-${view}.jpg`;
    const path = join(folder, name);
    const photo =
      photos.get(name) ??
      carPicture(look, view)
        .toFile(path)
        .then(() => prepare('ad', { name, path }));
    photos.set(name, photo);
    return photo;
  };
}

/** The media keys of each listing, in order. */
export async function uploadPhotos({ media, users }: SampleServer, listings: Listing[]) {
  const folder = await mkdtemp(join(tmpdir(), 'sikka-samples-'));
  const photoOf = darkroom(folder);

  async function upload({ look, seller }: Listing) {
    if (!look) return [];
    const owner = users.findOrCreate(seller.email);
    const keys = [];
    for (const view of views) {
      const { key } = await media.keep(owner.id, 'ad', await photoOf(look, view));
      keys.push(key);
    }
    return keys;
  }

  return Promise.all(listings.map(upload)).finally(() => rm(folder, { recursive: true }));
}
