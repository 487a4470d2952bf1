import removeMarkdown from 'remove-markdown';

import { tidyText } from '@shared/text';

/** With the joiners, selectors and tags that build one. Other joiners belong to the script, and stay. */
const EMOJI =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}](?:\u200d|\ufe0e|\ufe0f|[\u{e0020}-\u{e007f}])*|\ufe0f|\u20e3/gu;
/** Markup that the writer opened and never closed. Inside a word it may be spelling, as in Sa`d. */
const STRAY_MARKUP = /[*#]|(?<![\p{L}\p{N}])[_`~]+|[_`~]+(?![\p{L}\p{N}])/gu;
const UNSTORABLE = /(?!\s)[\p{Cc}\p{Cs}]/gu;
/** French sets these marks off with a space, at which a line must not break. */
const SPACE_BESIDE_MARK = / (?=[?!:;]|»(?!\p{L}))|(?<=(?<![\p{L}.,!?…])«) /gu;

function plainLine(markdown: string): string {
  const bare = removeMarkdown(markdown.replace(UNSTORABLE, '').replace(EMOJI, '').trim());
  return tidyText(bare.replace(STRAY_MARKUP, ''))
    .replace(/ (?=[,،]|\.(?!\.))/g, '')
    .replace(SPACE_BESIDE_MARK, '\u00a0');
}

/** What is shown and spoken of a writer's text. Blank lines part it, and a part without words is dropped. */
export function plainParagraphs(markdown: string): string[] {
  return markdown
    .split(/\n\s*\n/)
    .map(plainLine)
    .filter((text) => /\p{L}/u.test(text));
}

export function plainTitle(markdown: string): string {
  return plainParagraphs(markdown)
    .join(' ')
    .replace(/^["“„«《]\s?([^"“”„«»《》]+?)\s?["“”»》]$/, '$1');
}
