import type { Files, KeptFile, LocalFile } from '../../../src/device/types';

const openStore = () => caches.open('sikka.kept');
const addressOf = ({ keptId }: KeptFile) => `/kept/${keptId}`;

export const contentsOf = async ({ uri }: Pick<LocalFile, 'uri'>) => (await fetch(uri)).blob();

/** A page may not fetch from another origin, so the server's own addresses go through `/api`. */
function throughProxy(url: string) {
  const { origin, pathname, search } = new URL(url);
  return origin === location.origin ? url : `/api${pathname}${search}`;
}

export const fileStore = {
  async toForm(file) {
    const form = new FormData();
    form.append('file', await contentsOf(file), file.name);
    return form;
  },

  async keep({ uri, ...details }) {
    const kept = { ...details, keptId: crypto.randomUUID() };
    const store = await openStore();
    await store.put(addressOf(kept), new Response(await contentsOf({ uri })));
    return kept;
  },

  async reopen(kept) {
    const store = await openStore();
    const stored = await store.match(addressOf(kept));
    if (!stored) {
      throw new Error(`${kept.name} is no longer stored in this browser`);
    }
    return { ...kept, uri: URL.createObjectURL(await stored.blob()) };
  },

  async discard(kept) {
    const store = await openStore();
    await store.delete(addressOf(kept));
  },

  async save({ url, name, headers }) {
    const response = await fetch(throughProxy(url), { headers });
    if (!response.ok) {
      throw new Error(`Downloading ${name} gave status ${response.status}`);
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
} satisfies Partial<Files>;
