import { fileNameFor } from '@/lib/device/file-name';
import type { LayoutDirection, Sharing, TokenVault } from '@/lib/services';

import { browserAudioFiles } from './browser-audio-files';

const TOKENS_KEY = 'tokens';

const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(TOKENS_KEY),
  write: async (secret) => localStorage.setItem(TOKENS_KEY, secret),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};

function download(href: string, fileName: string) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

const uriOfText = (text: string) => URL.createObjectURL(new Blob([text]));

/** A desktop browser has no share sheet, so what would be shared is downloaded. */
const sharing: Sharing = {
  async shareAudio({ name, title }) {
    const uri = await browserAudioFiles.uriOf(name);
    if (!uri) throw new Error(`${name} is not kept.`);
    download(uri, fileNameFor(title, 'mp3'));
  },
  shareText: async ({ title, text }) => download(uriOfText(text), fileNameFor(title, 'txt')),
  shareJson: async ({ title, json }) => download(uriOfText(json), fileNameFor(title, 'json')),
  clear: async () => undefined,
};

const layoutDirection: LayoutDirection = {
  async apply(dir, lang) {
    Object.assign(document.documentElement, { dir, lang });
  },
};

export const browserServices = { tokenVault, audioFiles: browserAudioFiles, sharing, layoutDirection };
