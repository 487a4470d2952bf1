import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';

import type { Language } from '@shared/enums';

import { scripts } from './language';
import type { Matches, Span } from './matcher';
import { readingsOf } from './readings';
import { isChinese, splitWords, type Word } from './words';

/** Words that begin many names and name nobody alone. */
const PARTICLES = new Set([
  'abd',
  'abdul',
  'abu',
  'al',
  'el',
  'bin',
  'ibn',
  'bint',
  'umm',
  'de',
  'da',
  'del',
  'la',
  'عبد',
  'الله',
  'ابو',
  'ام',
  'بن',
]);

/** Possessives, diminutives and the Arabic accusative. */
const ENDING = /^(?:s|ns|ا|[aeo]?(?:c?it|z?inh)[ao]|chen|lein)$/;

/** Consonants that one script writes for another's, in the order they are tried. */
const SOUNDS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/(?<=[aeiou])h$/, ''],
  [/ph/g, 'f'],
  [/t?s?ch|[sz]h|d?j|[xz]|c(?=[ei])/g, 's'],
  [/([kgtdb])h/g, '$1'],
  [/[cqg]/g, 'k'],
  [/d/g, 't'],
  [/p/g, 'b'],
  [/[aeiouywv]/g, ''],
];

/** Chinese also has no final m, writes r as l, and hears kh as h. */
const CHINESE_SOUNDS: [RegExp, string][] = [[/kh|x/g, 'h'], [/ng|m/g, 'n'], [/r/g, 'l'], ...SOUNDS];

const LONGEST_CHINESE_NAME = 5;

/** A name's consonants, which is what survives a change of script. */
function consonants(name: string, sounds: [RegExp, string][]): string {
  const spoken = name.replace(/ة/g, 'a').replace(/[ذظ]/g, 'z').replace(/[ंँ]/g, 'n').replace(/च/g, 'ch');
  return sounds
    .reduce((text, [letters, sound]) => text.replace(letters, sound), anyAscii(spoken).toLowerCase())
    .replace(/(.)\1+/g, '$1');
}

function spansOf(name: Word[], words: Word[]): Span[] {
  const spans: Span[] = [];
  const fits = ({ plain }: Word, word?: Word) =>
    word && (word.plain === plain || (word.plain.endsWith(plain) && readingsOf(word).has(plain)));
  for (let first = 0; name.length > 0 && first < words.length; first += 1) {
    if (name.every((part, at) => fits(part, words[first + at])))
      spans.push({ first, last: first + name.length - 1 });
  }
  return spans;
}

/** Where the children's names stand as they were typed. */
export function findNames(names: string[], words: Word[]): Span[] {
  return names.flatMap((name) => spansOf(splitWords(name), words));
}

/** A girl called Ayah is not a verse. A revered name still counts, since "Prophet Yusuf" is not the child. */
export function excuseNames(names: Span[], matches: Matches): void {
  const revered = new Set(matches.find('reveredName').flatMap(({ first, last }) => [first, last]));
  matches.excuse(names.filter(({ first, last }) => !revered.has(first) || !revered.has(last)));
}

/** What a story may call the child: the whole name, or any word of it that names somebody. */
function callingNames(name: string): string[] {
  const parts = name
    .split(/[\s·・-]+/)
    .filter((part) => splitWords(part).some(({ plain }) => !PARTICLES.has(plain)));
  const withoutSurname = /^\p{sc=Han}{3}$/u.test(name) ? [name.slice(1)] : [];
  return [...new Set([name, ...[...parts, ...withoutSurname].filter((part) => part.length > 1)])];
}

function isWritten(name: string, words: Word[]): boolean {
  const parts = splitWords(name);
  const joined = parts.map(({ plain }) => plain).join('');
  const stems = [joined, joined.replace(/[aeo]$/, '')];
  return (
    spansOf(parts, words).length > 0 ||
    words.some(
      ({ plain }) =>
        plain === joined ||
        stems.some((stem) => plain.startsWith(stem) && ENDING.test(plain.slice(stem.length))),
    )
  );
}

/** The story's words, and short runs of them, that could be a name. */
function possibleNames(words: Word[], language: Language): string[] {
  const counts = new Map<string, number>();
  const longest = language === 'zh' ? LONGEST_CHINESE_NAME : 2;
  words.forEach((_, first) => {
    let run = '';
    for (const { typed } of words.slice(first, first + longest)) {
      if (!/^[\p{Lu}\p{Lo}]/u.test(typed)) break;
      run += typed;
      counts.set(run, (counts.get(run) ?? 0) + 1);
    }
  });
  // Without spaces, only its coming back marks a run of characters as a name.
  const runs = [...counts].filter(([run, count]) => !isChinese(run) || (run.length > 1 && count > 1));
  return runs.flatMap(([run]) => (/^[وفبل]/.test(run) ? [run, run.slice(1)] : [run]));
}

export function namesEveryChild(names: string[], words: Word[], language: Language): boolean {
  return names.every((name) => {
    // Amir's name does not stand in for Amira's, nor Muhammad Ali's for Muhammad Umar's.
    const siblings = names.filter((other) => spansOf(splitWords(other), splitWords(name)).length === 0);
    const taken = new Set(
      findNames(siblings, words).flatMap(({ first, last }) => words.slice(first, last + 1)),
    );
    const free = words.filter((word) => !taken.has(word));
    const options = callingNames(name);
    if (!/\p{L}/u.test(name) || options.some((option) => isWritten(option, free))) return true;

    const sameScript = scripts[language].test(name);
    if (sameScript && !scripts.en.test(name)) return false;
    const viaChinese = language === 'zh' || isChinese(name);
    const sounds = viaChinese ? CHINESE_SOUNDS : SOUNDS;
    const heard = possibleNames(free, language).map((run) => ({ run, sound: consonants(run, sounds) }));
    return options.some((option) => {
      const wanted = consonants(option, sounds);
      // Youssef may stand for Yusuf, but Safa may not.
      if (sameScript) {
        const initial = option.charAt(0).toUpperCase();
        return (
          wanted.length > 1 && heard.some(({ run, sound }) => sound === wanted && run.startsWith(initial))
        );
      }
      const slack = wanted.length >= 4 || /th|dh|ث/i.test(option) ? 1 : 0;
      return heard.some(({ sound }) => distance(sound, wanted) <= slack);
    });
  });
}
