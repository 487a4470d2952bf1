import { genders } from '@shared/enums';
import type { Random } from '@shared/random';
import type { StoryBrief } from '@shared/storyteller';
import { foldForSearch } from '@shared/text';

import { wordsOf } from '../words';
import type { Character } from './cast';
import { phrasebooks } from './phrasebooks';

const spaced = (text: string) => ` ${wordsOf(foldForSearch(text)).join(' ')} `;

/** By whole words, though Arabic joins "and" to the next word, and Chinese has no spaces. */
function mentionsIn(text: string) {
  const words = spaced(text);
  return (phrase: string) =>
    /\p{Script=Han}/u.test(phrase)
      ? text.includes(phrase)
      : [phrase, `و${phrase}`].some((form) => words.includes(spaced(form)));
}

/** Where the story is, unless a theme decides that, and whom the children meet. A sequel keeps both. */
export function chooseSetting(
  { language, children, theme, previousStory, recentTitles = [] }: StoryBrief,
  animalShare: number,
  random: Random,
): { friend: Character; place?: string } {
  const book = phrasebooks[language];
  const isChild = mentionsIn(children.map(({ name }) => name).join(' '));
  const animals = book.animals.map((name): Character => ({ name, gender: 'boy' }));
  const people = genders
    .flatMap((gender) => book.friends[gender].map((name) => ({ name, gender })))
    .filter(({ name }) => !isChild(name));

  if (previousStory) {
    const wasThere = mentionsIn(previousStory.text);
    const friend = [...animals, ...people].find(({ name }) => wasThere(name));
    return { friend: friend ?? { name: book.oldFriend, gender: 'boy' }, place: book.places.find(wasThere) };
  }

  const peers = people.filter(({ gender }) => children.some((child) => child.gender === gender));
  const candidates = random.next() < animalShare ? animals : peers;
  const isRecent = mentionsIn(recentTitles.join('. '));
  const fresh = candidates.filter(({ name }) => !isRecent(name));
  return {
    friend: random.pick(fresh.length > 0 ? fresh : candidates),
    place: theme ? undefined : random.pick(book.places),
  };
}
