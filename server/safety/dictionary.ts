import { addTo } from './add-to';
import type { Grammar, Spelling } from './notation';
import { readingsOf } from './readings';
import type { Word } from './words';

/** No vocabulary word is longer, which bounds the work for one endless word. */
const LONGEST_STEM = 30;
const SHORTEST_MASKED_STEM = 4;

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** Returns a function that finds every vocabulary spelling which fits a typed word. */
export function createDictionary({ spellings }: Grammar): (word: Word) => Spelling[] {
  const keys = [...spellings.keys()];
  const starred = keys
    .filter((key) => key.includes('*'))
    .map((key) => ({ key, stem: key.replaceAll('*', ''), open: key.endsWith('*') }));
  const compounds = starred.filter(({ key }) => key.startsWith('*'));
  const openEnded = groupBy(
    starred.filter(({ open }) => open),
    ({ stem }) => stem.slice(0, 2),
  );

  const shapeOf = (stem: string) => `${stem.charAt(0)}${stem.length}`;
  const byShape = groupBy(keys, (key) => shapeOf(key.replaceAll('*', '')));

  /** Each star or hash of "m*rde" hides one letter. */
  function unmasked(masked: string): string[] {
    const lastHidden = Math.max(masked.lastIndexOf('*'), masked.lastIndexOf('#'));
    const found: string[] = [];
    for (
      let length = Math.min(Math.max(lastHidden + 1, SHORTEST_MASKED_STEM), masked.length);
      length <= masked.length;
      length += 1
    ) {
      const letters = [...masked.slice(0, length)];
      for (const key of byShape.get(shapeOf(masked.slice(0, length))) ?? []) {
        if (length < masked.length && !key.endsWith('*')) continue;
        const offset = key.startsWith('*') ? 1 : 0;
        if (letters.every((letter, at) => letter === key[at + offset] || '*#'.includes(letter)))
          found.push(key);
      }
    }
    return found;
  }

  function keysFor(reading: string): string[] {
    if (reading.length === 1 || reading.startsWith('=')) return [reading];
    if (/[*#]/.test(reading)) return unmasked(reading.slice(0, LONGEST_STEM));
    const found = [reading];
    for (const { key, stem } of openEnded.get(reading.slice(0, 2)) ?? []) {
      if (reading.startsWith(stem)) found.push(key);
    }
    for (const { key, stem, open } of compounds) {
      if (open ? reading.includes(stem) : reading.endsWith(stem)) found.push(key);
    }
    return found;
  }

  return (word) => {
    const found: Spelling[] = [];
    for (const reading of readingsOf(word)) {
      for (const key of keysFor(reading)) {
        const fitting = spellings.get(key);
        if (fitting) found.push(...fitting);
      }
    }
    return found;
  };
}
