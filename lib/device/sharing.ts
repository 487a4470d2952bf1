import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/lib/services';

import { audioFile, deleteIfPresent } from './audio-files';
import { fileNameFor } from './file-name';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** The receiving app may read a file after the sheet has closed, so it stays until the next share. */
function placeInOutbox(title: string, extension: string): File {
  deleteIfPresent(outbox());
  outbox().create();
  return new File(outbox(), fileNameFor(title, extension));
}

let sheetIsOpen = false;

/** Android throws on sharing a second file while one is open. */
async function openSheet(share: () => Promise<unknown>): Promise<void> {
  if (sheetIsOpen) return;
  sheetIsOpen = true;
  try {
    await share();
  } finally {
    sheetIsOpen = false;
  }
}

export const sharing: Sharing = {
  shareAudio: ({ name, title }) =>
    openSheet(async () => {
      const copy = placeInOutbox(title, 'mp3');
      await audioFile(name).copy(copy);
      await shareAsync(copy.uri, { mimeType: 'audio/mpeg', UTI: 'public.mp3', dialogTitle: title });
    }),

  shareJson: ({ title, json }) =>
    openSheet(async () => {
      const file = placeInOutbox(title, 'json');
      file.create();
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: title });
    }),

  // expo-sharing takes only files. This one must not hold the sheet: iOS gives it no answer when a parent
  // picks an app and then backs out.
  async shareText({ title, text }) {
    await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  },

  clear: async () => deleteIfPresent(outbox()),
};
