import type { Gender } from '@shared/enums';

import type { Subject } from './cast';

export interface Scene {
  /** Every child of the story. */
  all: Subject;
  /** The child named first: an Arabic verb that comes before its subjects agrees with that one alone. */
  first: Subject;
  /** The child whose paragraph it is. */
  one: Subject;
  friend: Subject;
  place: string;
}

/**
 * The first words of each kind of paragraph, which the model carries on from. They settle what a small
 * model gets wrong: the language, the names, agreement in gender and number, and the phrases of faith.
 */
export interface Leads {
  /** The start of a title. */
  title: string[];
  /** A whole title, for when the model finds none. */
  plainTitle: string[];
  opening: string[];
  /** Names no place, because the theme or the earlier story does. */
  openingAnywhere: string[];
  greeting: string[];
  trouble: string[];
  beginning: string[];
  deed: string[];
  challenge: string[];
  outcome: string[];
  thanks: string[];
  wonder: string[];
  bed: string[];
  /** The story's last sentences. */
  goodnight: string[];
}

export interface Phrasebook {
  /** The language, as the model is told it. */
  tongue: string;
  /** All that its prose is written with, each as the inside of a character class. */
  letters: string;
  marks: string;
  quotes: [open: string, close: string];
  /** What stands between two sentences. */
  space: string;
  /** With their prepositions. */
  places: string[];
  /** As the subject of a sentence, and all grammatically masculine. */
  animals: string[];
  friends: Record<Gender, string[]>;
  /** Stands for the friend of an earlier story when that friend is none of ours. */
  oldFriend: string;
  leads(scene: Scene): Leads;
}

export const LATIN_MARKS = `.,;:!?'’"“”-`;

export const LATIN_FRIENDS = {
  boy: ['Sami', 'Karim', 'Nabil', 'Rami', 'Farid'],
  girl: ['Salma', 'Lina', 'Dalia', 'Rania', 'Nadia'],
};
