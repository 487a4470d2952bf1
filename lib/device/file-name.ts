import { tidyText } from '@shared/text';

/** File systems allow 255 bytes, and a character may take four. */
const MOST_CHARACTERS = 60;

/** A name that any file system and any receiving app accepts, as close to the title as that allows. */
export function fileNameFor(title: string, extension: string): string {
  const words = tidyText(title.replace(/[^\p{L}\p{M}\p{N}'’-]/gu, ' '));
  return `${[...words].slice(0, MOST_CHARACTERS).join('').trim() || 'Layluna'}.${extension}`;
}
