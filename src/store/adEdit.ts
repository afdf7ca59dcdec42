import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import {
  getAdValues,
  identifierFieldNames,
  parseAdValues,
  type AdValues,
} from '@sikka/contract/adValues';
import type { Media, MediaKind } from '@sikka/contract/media';
import { filterFields, isSameValue } from '@sikka/contract/merge';
import type { KeptFile } from '../device/types';
import { hasCode, type RequestError } from '../services/requestError';

/** A photo or a video, from the moment that it is picked. */
export interface AdFile {
  id: string;
  kind: MediaKind;
  /** The phone's copy, kept until the ad holds the upload. */
  kept?: KeptFile;
  media?: Media;
  error?: RequestError;
}

export type EditFields = AdValues & { mediaKeys?: string[] };

/** An ad that is being edited on this phone: a baseline, and the seller's changes to it. */
export interface AdEdit {
  kind: AdKind;
  /** Undefined until the first save. */
  adId?: string;
  isDraft: boolean;
  /** The ad as the server last sent it. An edit from saved state 1 has none until it is reloaded. */
  baseline?: Ad;
  /** The account's values for a new ad. They apply until it has a baseline. */
  defaults?: AdValues;
  /** The raw input of each changed field, valid or not. */
  changes: AdValues;
  /** Every file, in the seller's order. */
  files: AdFile[];
  /** The fields that another device also changed. Nothing is saved until the seller resolves them. */
  conflicts: (keyof EditFields)[];
  /** The fields of a request that has no reply yet, so the server may or may not have them. */
  unconfirmed?: EditFields;
  error?: RequestError;
}

export const isUploading = (file: AdFile) => !file.media && !file.error;

export const photosOf = (files: AdFile[]) => files.filter(file => file.kind === 'photo');

export const uploaded = (files: AdFile[]) => files.flatMap(file => file.media ?? []);

const getMediaKeys = (media: Media[] = []) => media.map(({ mediaKey }) => mediaKey);

export const createEdit = (kind: AdKind, ad?: Ad): AdEdit => ({
  kind,
  adId: ad?.id,
  isDraft: !ad || ad.status === 'draft',
  baseline: ad,
  changes: {},
  files: (ad?.media ?? []).map(media => ({ id: media.mediaKey, kind: media.kind, media })),
  conflicts: [],
});

export const getBaselineValues = ({
  kind,
  baseline,
  defaults,
}: Pick<AdEdit, 'kind' | 'baseline' | 'defaults'>) =>
  baseline ? getAdValues(kind, baseline) : { ...getAdValues(kind), ...defaults };

export const getBaselineFields = (edit: AdEdit): EditFields =>
  edit.adId && !edit.baseline
    ? {}
    : { ...getBaselineValues(edit), mediaKeys: getMediaKeys(edit.baseline?.media) };

export const getFormValues = (edit: AdEdit) => ({ ...getBaselineValues(edit), ...edit.changes });

/** The body of the next save: the valid fields that differ from the baseline. */
export function getUnsavedFields(edit: AdEdit) {
  const baseline = getBaselineFields(edit);
  const local: EditFields = {
    ...parseAdValues(edit.kind, getFormValues(edit)).fields,
    mediaKeys: getMediaKeys(uploaded(edit.files)),
  };
  return filterFields(local, name => !isSameValue(local[name], baseline[name]));
}

export const needsSave = (edit: AdEdit) =>
  !!edit.unconfirmed || Object.keys(getUnsavedFields(edit)).length > 0;

/** Whether a valid change or a file exists only on this phone. */
export const isUnsynced = (edit: AdEdit) => needsSave(edit) || edit.files.some(file => file.kept);

/** Unlike `isUnsynced`, this counts invalid input. */
export const hasChanges = (edit: AdEdit) =>
  Object.keys(edit.changes).length > 0 || isUnsynced(edit);

/** What the seller must decide on before the edit can be saved. */
export function getBlocker({ error, conflicts }: AdEdit) {
  if (hasCode(error, 'notFound')) return 'deleted';
  return conflicts.length > 0 ? 'conflict' : undefined;
}

/** A draft is not autosaved while its VIN or plate is partly typed. */
export function canAutosave(edit: AdEdit) {
  const { fields, errors } = parseAdValues(edit.kind, getFormValues(edit));
  const isPartlyTyped = identifierFieldNames[edit.kind].some(
    name => name in errors || (!edit.adId && fields[name] === null),
  );
  return edit.isDraft && needsSave(edit) && !getBlocker(edit) && !isPartlyTyped;
}
