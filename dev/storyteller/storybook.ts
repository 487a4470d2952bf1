import type { Language } from '@shared/enums';

import ar from './books/ar.json';
import de from './books/de.json';
import en from './books/en.json';
import es from './books/es.json';
import fr from './books/fr.json';
import hi from './books/hi.json';
import pt from './books/pt.json';
import zh from './books/zh.json';

export const settingIds = ['garden', 'pond', 'tent'] as const;
type SettingId = (typeof settingIds)[number];

export interface Episode {
  titles: string[];
  trouble: string;
  /** One sentence each, shared out among the children, so there are as many as a story may have children. */
  jobs: string[];
  outcome: string;
}

/** Every friend is grammatically feminine, so that the shared paragraphs agree with all of them. */
export interface Setting extends Episode {
  friend: string;
  /** Said once in each story. A sequel finds its setting by these words. */
  friendInFull: string;
  scene: string;
}

/** One language's sample stories, as templates for `fillTemplate`. */
interface Storybook {
  settings: Record<SettingId, Setting>;
  /** A further episode that suits every setting. */
  sequel: Episode;
  feeling: string;
  /** They bring in the first, second and third value. */
  notes: string[];
  /** What a child does after a note, by the value's category. */
  deeds: Record<string, string>;
  challenge: string;
  ending: string[];
  quoted: string;
  numberedTitle: string;
}

export const storybooks: Record<Language, Storybook> = { en, ar, fr, es, pt, de, hi, zh };
