import type { Evidence } from '@sikka/contract/moderation';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';

export interface StoredEvidence extends Pick<Evidence, 'excerpt' | 'hiddenItem'> {
  /** Each photo of the target, with the earlier photo that it matches. */
  photos?: { mediaKey: string; earlierKey: string }[];
  adIds?: string[];
}

export function presentEvidence(
  { db, cards, media }: Context,
  { photos, adIds, ...evidence }: StoredEvidence,
  moderator: UserRow,
): Evidence {
  const findPhotoUrl = (key: string) =>
    db.get('SELECT 1 FROM media JOIN existing_users ON id = ownerId WHERE key = ?', key)
      ? media.signedCardUrl(key)
      : null;

  return {
    ...evidence,
    photos: photos?.map(({ mediaKey, earlierKey }) => ({
      url: findPhotoUrl(mediaKey),
      earlierUrl: findPhotoUrl(earlierKey),
    })),
    ads: adIds && [...cards.visibleByIds(adIds, moderator).values()],
  };
}
