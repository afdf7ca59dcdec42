import type { AdValues } from '@sikka/contract/adValues';
import type { AdEdit } from './adEdit';

type AdEditV1 = Pick<AdEdit, 'kind' | 'adId' | 'isDraft' | 'files'> & { savedKeys: string[] };

interface AdEditsV1 {
  edits: Record<string, AdEditV1>;
  pendingChanges: Record<string, { values: AdValues }>;
  retained?: { userId: string; state: AdEditsV1 };
}

/** Version 1 stored no baseline, so each edit is marked `unconfirmed`, which reloads its ad. */
export function migrateAdEditsToV2(state: AdEditsV1) {
  const previous = state.retained?.state ?? state;
  const edits: Record<string, AdEdit> = {};
  for (const [key, { kind, adId, isDraft, files, savedKeys }] of Object.entries(previous.edits)) {
    const changes = previous.pendingChanges[key]?.values ?? {};
    const unconfirmed = adId ? { mediaKeys: savedKeys } : undefined;
    edits[key] = { kind, adId, isDraft, files, changes, conflicts: [], unconfirmed };
  }
  return { edits, retainedForUserId: state.retained?.userId };
}
