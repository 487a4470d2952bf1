import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFiles } from '@/lib/services';

const UNFINISHED = '.part';

/** Not the cache folder, which the system may empty on the night that the family is offline. */
const audioFolder = () => new Directory(Paths.document, 'audio');

export const audioFile = (name: string) => new File(audioFolder(), name);

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const audioFiles: AudioFiles = {
  async list() {
    const folder = audioFolder();
    const names = folder.exists ? folder.list().map(({ name }) => name) : [];
    return names.filter((name) => name !== UNFINISHED);
  },

  async uriOf(name) {
    const file = audioFile(name);
    return file.exists ? file.uri : null;
  },

  async save(name, bytes) {
    // Nothing here yields, so saves cannot overlap, and one that was cut short is overwritten by the next.
    const draft = audioFile(UNFINISHED);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(bytes);
    draft.moveSync(audioFile(name), { overwrite: true });
  },

  remove: async (name) => deleteIfPresent(audioFile(name)),
  clear: async () => deleteIfPresent(audioFolder()),
};
