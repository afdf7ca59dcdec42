import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { parseAdValues, type AdFieldName, type AdValues } from '@sikka/contract/adValues';
import { filterFields, isOrderConflict, isSameValue, mergeLists } from '@sikka/contract/merge';
import { createEdit, getBaselineFields, type AdEdit, type AdFile } from './adEdit';

const getFileKey = (file: AdFile) => file.media?.mediaKey ?? file.id;

/** Each change in the form that the server would store, or as typed if it is invalid. */
export function normalizeChanges({ kind, changes }: Pick<AdEdit, 'kind' | 'changes'>): AdValues {
  const { fields, errors } = parseAdValues(kind, changes);
  return { ...fields, ...filterFields(changes, name => name in errors) };
}

/** Makes `ad` the baseline, and keeps the changes that it lacks. */
export function rebaseEdit(edit: AdEdit, ad: Ad, isSaveReply: boolean): AdEdit {
  const rebased = createEdit(edit.kind, ad);
  const remote = getBaselineFields(rebased);
  const local = normalizeChanges(edit);
  const sent = edit.unconfirmed ?? {};
  // This phone's own write is no conflict, even if its reply was lost.
  const applied = filterFields(sent, name => isSaveReply || isSameValue(sent[name], remote[name]));
  const baseline = { ...getBaselineFields(edit), ...applied };

  rebased.changes = filterFields(
    edit.changes,
    name => !isSameValue(local[name], baseline[name]) && !isSameValue(local[name], remote[name]),
  );
  const isChangedElsewhere = (name: AdFieldName) =>
    name in baseline && !(name in applied) && !isSameValue(remote[name], baseline[name]);
  rebased.conflicts = (Object.keys(rebased.changes) as AdFieldName[]).filter(
    name => edit.conflicts.includes(name) || isChangedElsewhere(name),
  );

  const keys = {
    baseline: baseline.mediaKeys ?? [],
    local: edit.files.map(getFileKey),
    remote: rebased.files.map(getFileKey),
  };
  if (edit.conflicts.includes('mediaKeys') || isOrderConflict(keys)) {
    rebased.conflicts.push('mediaKeys');
  }
  rebased.files = mergeLists(keys).flatMap(key => {
    const file = edit.files.find(candidate => getFileKey(candidate) === key);
    const media = ad.media.find(({ mediaKey }) => mediaKey === key);
    if (media) return { id: file?.id ?? key, kind: media.kind, media };
    return file?.kept ? file : [];
  });
  return rebased;
}

/** The edit's files in the baseline's order, followed by those that the baseline lacks. */
export const restoreFileOrder = ({ baseline, files }: AdEdit) => [
  ...(baseline?.media ?? []).flatMap(({ mediaKey }) =>
    files.filter(file => getFileKey(file) === mediaKey),
  ),
  ...files.filter(file => file.kept),
];

/** The edit to open: `stored` if there is one, and otherwise a new edit of `ad`. */
export function resumeEdit(
  stored: AdEdit | undefined,
  kind: AdKind,
  ad: Ad | undefined,
  defaults: AdEdit['defaults'],
): AdEdit {
  if (!stored) return { ...createEdit(kind, ad), defaults };
  return ad && !stored.baseline ? rebaseEdit(stored, ad, false) : stored;
}
