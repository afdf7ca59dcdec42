import { publishProblems } from '@sikka/contract/adFields';
import { limits } from '@sikka/contract/limits';
import { plateCodeProblem } from '@sikka/contract/plates';
import { invalid, Refusal } from '../core/errors';
import type { MediaRow } from '../media/mediaRow';
import type { AdRow } from './adRow';

/** Holds an ad's media to the limits, and gives what its card needs to know of them. */
export function summariseMedia(files: MediaRow[]) {
  const photos = files.filter(file => file.kind === 'photo');
  if (photos.length > limits.photosPerAd) throw invalid({ mediaKeys: 'tooManyPhotos' });
  if (files.length - photos.length > 1) throw invalid({ mediaKeys: 'tooManyVideos' });
  const [cover] = photos;
  return {
    photoCount: photos.length,
    coverKey: cover?.key ?? null,
    coverTint: cover?.tint ?? null,
  };
}

export function requireValidCode({ emirate, code, plateType }: AdRow) {
  const codeProblem = emirate && code && plateCodeProblem(emirate, code, plateType);
  if (codeProblem) throw invalid({ code: codeProblem });
}

/** A draft may be incomplete. Once published, an ad stays complete through every edit. */
export function requireValid(ad: AdRow) {
  if (ad.publishedAt === null) return;

  const problems = publishProblems(ad, ad.photoCount);
  if (problems.mediaKeys) {
    throw new Refusal(400, 'photoRequired', 'Add at least one photo', problems);
  }
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

const IDENTITY_FIELDS = [
  'vin',
  'makeName',
  'modelName',
  'year',
  'emirate',
  'plateType',
  'code',
  'number',
] as const;

/** A sold ad's chats, reviews and price history belong to the car or plate that was sold. */
export function requireSameIdentity(sold: AdRow, edited: AdRow) {
  const changedFields = IDENTITY_FIELDS.filter(name => edited[name] !== sold[name]);
  if (changedFields.length === 0) return;
  throw new Refusal(
    409,
    'adSold',
    `These fields of a sold ad cannot change: ${changedFields.join(', ')}.`,
    Object.fromEntries(changedFields.map(name => [name, 'adSold'])),
  );
}
