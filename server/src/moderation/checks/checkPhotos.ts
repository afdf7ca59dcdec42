import { greatest, groups } from 'd3-array';
import type { UserRow } from '../../accounts/userRow';
import type { AdRow } from '../../ads/adRow';
import type { Context } from '../../feature';
import { raiseFlag } from '../flags';
import type { IndexedPhoto, MatchedPhoto } from './photoIndex';

/** A picture in the visible ads of this many mailboxes is a brochure shot or a placeholder. */
const SHARED_PICTURE_MAILBOXES = 4;

interface Holder {
  adId: string;
  /** Null once the ad is deleted. */
  mailbox: string | null;
  hiddenItemNum: number | null;
  exemptSellerId: string | null;
}

/** One photo of the checked ad, and the earlier photo that it was taken from. */
export interface PhotoCopy extends Pick<Holder, 'adId' | 'hiddenItemNum'> {
  mediaKey: string;
  earlierKey: string;
}

/** Every upload of a picture, including `photo` itself, the oldest first. */
const listUploads = ({ db }: Context, photo: MatchedPhoto) =>
  db.all<IndexedPhoto & Holder>(
    `SELECT photo_hashes.*, mailbox, hidden_items.num AS hiddenItemNum, exemptSellerId
     FROM json_each(?) CROSS JOIN photo_hashes ON mediaKey = value
       LEFT JOIN hidden_items ON hidden_items.id = adId
       LEFT JOIN ads ON ads.id = adId LEFT JOIN users ON users.id = sellerId
     ORDER BY uploadedAt`,
    JSON.stringify(photo.matchingKeys),
  );

/** Deletes the cases that one of `uploads` opened alone, before it was known to be shared. */
function withdrawCases(context: Context, uploads: IndexedPhoto[]) {
  const adIds = context.db.column<string>(
    `DELETE FROM cases WHERE targetId IN (SELECT value FROM json_each(:adIds)) AND +status = 'open'
       AND (SELECT min(reason = 'copiedPhoto' AND reports.status = 'open'
              AND json_array_length(evidence, '$.photos') = 1
              AND evidence ->> '$.photos[0].mediaKey' IN (SELECT value FROM json_each(:mediaKeys)))
            FROM reports WHERE reports.targetId = cases.targetId)
     RETURNING targetId`,
    {
      adIds: JSON.stringify(uploads.map(upload => upload.adId)),
      mediaKeys: JSON.stringify(uploads.map(upload => upload.mediaKey)),
    },
  );
  for (const targetId of adIds) context.events.emit('adFlagsChanged', { targetId });
}

/** Flags an ad whose photos are from another seller's. Returns those that are from hidden ads. */
export function checkPhotos(context: Context, ad: AdRow, seller: UserRow, photos: MatchedPhoto[]) {
  const copies: PhotoCopy[] = [];
  for (const photo of photos) {
    const uploads = listUploads(context, photo);
    const visibleUploads = uploads.filter(upload => upload.hiddenItemNum === null);
    if (new Set(visibleUploads.map(upload => upload.mailbox)).size >= SHARED_PICTURE_MAILBOXES) {
      withdrawCases(context, visibleUploads);
      continue;
    }
    const earlierUploads = uploads.filter(
      upload => upload.uploadedAt < photo.uploadedAt && upload.exemptSellerId !== seller.id,
    );
    const [original] = earlierUploads;
    if (!original || (original.mailbox === seller.mailbox && !original.hiddenItemNum)) continue;
    const { mediaKey, adId, hiddenItemNum } =
      earlierUploads.findLast(upload => upload.hiddenItemNum) ?? original;
    copies.push({ mediaKey: photo.mediaKey, earlierKey: mediaKey, adId, hiddenItemNum });
  }

  const visibleCopies = copies.filter(copy => !copy.hiddenItemNum);
  const copiesByAd = groups(visibleCopies, copy => copy.adId);
  const [twinId, twinCopies = []] = greatest(copiesByAd, ([, group]) => group.length) ?? [];
  if (twinId) {
    raiseFlag(context, {
      targetType: 'ad',
      targetId: ad.id,
      reason: 'copiedPhoto',
      findingKey: twinId,
      twinId,
      evidence: { photos: twinCopies },
    });
  }
  return copies.filter(copy => copy.hiddenItemNum);
}
