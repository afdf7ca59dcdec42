import { adChanges } from '@sikka/contract/adFields';
import { getAdValues, parseAdValues } from '@sikka/contract/adValues';
import { readFile } from 'node:fs/promises';
import type { UserRow } from '../accounts/userRow';
import type { AdRow } from '../ads/adRow';
import { presentAd } from '../ads/details';
import { Refusal } from '../core/errors';
import type { Context } from '../feature';
import { getMediaPath } from '../media/files';
import type { MediaRow } from '../media/mediaRow';

/** Returns the key of an unattached copy, which expires unless an ad takes it. */
async function copyMedia({ media, settings }: Context, source: MediaRow) {
  const full = {
    path: getMediaPath(settings.dataDir, source.key, 'full'),
    byteLength: source.bytes,
  };
  const cardPath = getMediaPath(settings.dataDir, source.key, 'card');
  const card = source.kind === 'photo' ? await readFile(cardPath) : undefined;
  const copy = await media.keep(source.ownerId, 'ad', { ...source, full, card });
  return copy.key;
}

/** The draft has its own files, so that deleting either ad leaves the other whole. */
export async function relistAd(context: Context, soldAd: AdRow, seller: UserRow): Promise<AdRow> {
  const { db, ads, media } = context;
  const { id, kind, status } = soldAd;
  if (status !== 'sold') {
    throw new Refusal(409, 'wrongStatus', `Cannot relist an ad with status "${status}".`);
  }

  const clientId = `relist:${id}`;
  const findCopy = () =>
    db.get<AdRow>('SELECT * FROM ads WHERE clientId = ? AND sellerId = ?', clientId, seller.id);
  const existingCopy = findCopy();
  if (existingCopy?.status === 'sold') return relistAd(context, existingCopy, seller);
  if (existingCopy) return existingCopy;

  const values = getAdValues(kind, presentAd(context, soldAd, seller));
  // A showroom may have given the stock number to another car since the sale.
  delete values.stockNumber;
  const fields = adChanges[kind].parse(parseAdValues(kind, values).fields);
  const mediaKeys = await Promise.all(media.heldBy(id).map(row => copyMedia(context, row)));
  // A concurrent request may have finished while the files were being copied.
  return findCopy() ?? ads.create(seller.id, { ...fields, kind, clientId, mediaKeys });
}
