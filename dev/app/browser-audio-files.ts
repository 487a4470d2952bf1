import { clear, del, get, keys, set } from 'idb-keyval';

import type { AudioFiles } from '@/lib/services';

const uris = new Map<string, string>();

function forgetUri(name: string) {
  const uri = uris.get(name);
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(name);
}

export const browserAudioFiles: AudioFiles = {
  list: () => keys<string>(),

  async uriOf(name) {
    const bytes = uris.has(name) ? undefined : await get<Uint8Array<ArrayBuffer>>(name);
    if (bytes) uris.set(name, URL.createObjectURL(new Blob([bytes], { type: 'audio/mpeg' })));
    return uris.get(name) ?? null;
  },

  async save(name, bytes) {
    await set(name, bytes);
    forgetUri(name);
  },

  async remove(name) {
    await del(name);
    forgetUri(name);
  },

  async clear() {
    await clear();
    [...uris.keys()].forEach(forgetUri);
  },
};
