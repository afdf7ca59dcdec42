import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Files, KeptFile, LocalFile } from '../types';

function folder(parent: Directory, name: string) {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

// iOS moves the app's folders at each update, so a saved id must not be a full path.
const copyOf = ({ keptId }: Pick<KeptFile, 'keptId'>) =>
  new File(folder(Paths.document, 'kept'), keptId);

/** The sender chose the name, so it may hold a path, or signs that a file address cannot. */
const safeFileName = (name: string) => name.replace(/^\.|[\\/:*?"<>|^[\]]/g, '_');

/** Deletes a picker's temporary copy. A kept file stays until it is discarded. */
export function deleteUnlessKept({ uri }: LocalFile) {
  const file = new File(uri);
  const isKept = copyOf({ keptId: file.name }).exists;
  if (file.exists && !isKept) {
    file.delete();
  }
}

export const fileStore = {
  async toForm({ uri, name, mimeType }) {
    const form = new FormData();
    form.append('file', { uri, name, type: mimeType });
    return form;
  },

  async keep({ uri, ...details }) {
    const original = new File(uri);
    const kept = { ...details, keptId: nanoid() + original.extension };
    // `copy` is synchronous, so a large video would block the JavaScript thread.
    original.move(copyOf(kept));
    return kept;
  },

  async reopen(kept) {
    const { exists, uri } = copyOf(kept);
    if (!exists) {
      throw new Error(`${kept.name} is no longer on this phone`);
    }
    return { ...kept, uri };
  },

  async discard(kept) {
    const copy = copyOf(kept);
    if (copy.exists) {
      copy.delete();
    }
  },

  async save({ url, name, headers }) {
    // On Android the share sheet can hand out files from the cache folder only.
    const target = new File(folder(Paths.cache, 'downloads'), safeFileName(name));
    await File.downloadFileAsync(url, target, { headers, idempotent: true });
    await Share.open({ url: target.uri, failOnCancel: false });
  },
} satisfies Partial<Files>;
