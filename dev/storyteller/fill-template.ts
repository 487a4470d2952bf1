import type { Gender } from '@shared/enums';

interface Filling {
  /** The gender of the child whom the passage is about. */
  gender: Gender;
  /** The genders of all the story's children. */
  group: Gender[];
  words: Record<string, string>;
}

/** A mixed group takes the masculine, as it does in every language of ours that marks gender. */
function groupForm(forms: string[], group: Gender[]): string | undefined {
  if (forms.length === 2) return forms[group.length === 1 ? 0 : 1];
  const pair = Math.min(group.length, forms.length / 2) - 1;
  return forms[pair * 2 + (group.includes('boy') ? 0 : 1)];
}

function replaceEach(text: string, pattern: RegExp, choose: (inner: string) => string | undefined) {
  return text.replace(pattern, (match, inner: string) => {
    const chosen = choose(inner);
    if (chosen === undefined) throw new Error(`A sample story has nothing to put in ${match}.`);
    return chosen;
  });
}

export const fillWords = (template: string, words: Filling['words']) =>
  replaceEach(template, /\{(\w+)\}/g, (word) => words[word]);

/**
 * - `[boy|girl]` agrees with one child.
 * - `<one|several>`, `<boy|girl|boys|girls>` and `<boy|girl|two boys|two girls|boys|girls>` agree with the group.
 * - `{word}` is filled last, so that a name is never read as a template.
 */
export function fillTemplate(template: string, { gender, group, words }: Filling): string {
  const forChild = replaceEach(template, /\[(.*?)\]/g, (forms) => forms.split('|')[gender === 'boy' ? 0 : 1]);
  const forGroup = replaceEach(forChild, /<(.*?)>/g, (forms) => groupForm(forms.split('|'), group));
  return fillWords(forGroup, words);
}
