import type { Phrasebook } from './phrasebook';

type Script = Pick<Phrasebook, 'letters' | 'marks' | 'space'>;

/** By code point, so that nothing in a parent's text can be read as grammar. */
const literal = (text: string) =>
  `"${[...text].map((sign) => `\\U${sign.codePointAt(0)?.toString(16).padStart(8, '0')}`).join('')}"`;

/**
 * Holds the model to what can be read aloud in one language, and to names in any script. It ends with a
 * character that no text has, so the model cannot stop before its paragraph is long enough.
 */
export const proseGrammar = ({ letters, marks, space }: Script, names: string[]) =>
  `root ::= ([${letters}${space}${marks}] | ${names.map(literal).join(' | ')})* "\\x7f"`;

/** It sets no length: a model that is denied a space runs its words together. */
export const titleGrammar = ({ letters, space }: Script) =>
  space ? `root ::= (" " [${letters}] [${letters}'’-]*)+` : `root ::= [${letters}]+`;
