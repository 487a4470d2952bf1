import type { StorySummary } from '@shared/contracts/stories';
import { foldForSearch } from '@shared/text';

const foldedWords = new WeakMap<StorySummary, string>();

function wordsOf(story: StorySummary): string {
  const words =
    foldedWords.get(story) ??
    foldForSearch([story.title, ...story.childSnapshot.map(({ name }) => name)].join(' '));
  foldedWords.set(story, words);
  return words;
}

/** The server's search, over stories that are already on the device. */
export function searchStories(stories: StorySummary[], search: string): StorySummary[] {
  const wanted = foldForSearch(search).split(' ').filter(Boolean);
  return wanted.length
    ? stories.filter((story) => wanted.every((word) => wordsOf(story).includes(word)))
    : stories;
}
