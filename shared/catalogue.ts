import categoryData from '../data/categories.json';
import challengeData from '../data/challenges.json';
import ar from '../data/questions/ar.json';
import de from '../data/questions/de.json';
import en from '../data/questions/en.json';
import es from '../data/questions/es.json';
import fr from '../data/questions/fr.json';
import hi from '../data/questions/hi.json';
import pt from '../data/questions/pt.json';
import zh from '../data/questions/zh.json';
import valueData from '../data/values.json';
import type { Language } from './enums';
import { seededRandom } from './random';
import { foldForSearch } from './text';

interface Category {
  id: string;
  labels: Record<Language, string>;
}

export interface Challenge extends Category {
  key: string;
  /** For the story writer, in English: what a child does that shows it, as in "Maryam <behaviour>". */
  behaviour: string;
}

export interface Value extends Challenge {
  transliteration?: string;
  category: string;
  /** The app does not suggest it for a younger child. A parent may still choose it. */
  fromAge?: number;
}

export const categories: readonly Category[] = categoryData;
export const challenges: readonly Challenge[] = challengeData;
export const values: readonly Value[] = valueData;

const questions: Record<Language, Record<string, string>> = { en, ar, fr, es, pt, de, hi, zh };

export const findValue = (id: string) => values.find((value) => value.id === id);
export const findChallenge = (id: string) => challenges.find((challenge) => challenge.id === id);

const namesByLanguage = new Map<Language, { value: Value; names: string[] }[]>();

/** Folded on the first search in a language, so that neither the launch nor each keystroke pays for it. */
function searchableNames(language: Language) {
  const entries =
    namesByLanguage.get(language) ??
    values.map((value) => ({
      value,
      names: [value.labels[language], value.transliteration ?? ''].map(foldForSearch),
    }));
  namesByLanguage.set(language, entries);
  return entries;
}

/** 0 is no match. A whole name beats the start of a word, which beats the middle of one. */
function closeness(name: string, query: string): number {
  if (name === query) return 3;
  if (` ${name}`.includes(` ${query}`)) return 2;
  return query.split(' ').every((word) => name.includes(word)) ? 1 : 0;
}

/**
 * Values whose label or transliteration holds the query, closest first, then those of a category that the
 * query names, so that "honesty" finds Truthfulness. No query lists them all.
 */
export function searchValues(query: string, language: Language, category?: string): Value[] {
  const inCategory = (value: Value) => !category || value.category === category;
  const folded = foldForSearch(query);
  if (!folded) return values.filter(inCategory);

  const byName = searchableNames(language)
    .map(({ value, names }) => ({ value, score: Math.max(...names.map((name) => closeness(name, folded))) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ value }) => value);
  const named = categories.find(({ labels }) => foldForSearch(labels[language]) === folded);
  const byCategory = values.filter((value) => value.category === named?.id);
  return [...new Set([...byName, ...byCategory])].filter(inCategory);
}

/** One question about one of the story's values, the same on every device. */
export function breakfastQuestion(
  story: { id: string; valueIds: readonly string[] },
  language: Language,
): string | undefined {
  // An older app may meet a story whose value came with a newer catalogue.
  const known = story.valueIds.filter((id) => findValue(id));
  return known.length > 0 ? questions[language][seededRandom(story.id).pick(known)] : undefined;
}
