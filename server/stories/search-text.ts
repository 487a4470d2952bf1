import { foldForSearch } from '@shared/text';

export function searchTextOf(title: string, children: { name: string }[]): string {
  return [title, ...children.map((child) => child.name)].map(foldForSearch).join('\n');
}

/** One LIKE pattern for each word. A story must match them all. */
export function searchPatterns(query: string): string[] {
  const words = foldForSearch(query).match(/\S+/g) ?? [];
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
