import type { Language } from '@shared/enums';

import arLatin from '@/data/safety/ar-latin.json';
import ar from '@/data/safety/ar.json';
import common from '@/data/safety/common.json';
import de from '@/data/safety/de.json';
import en from '@/data/safety/en.json';
import es from '@/data/safety/es.json';
import fr from '@/data/safety/fr.json';
import hiLatin from '@/data/safety/hi-latin.json';
import hi from '@/data/safety/hi.json';
import pt from '@/data/safety/pt.json';
import zh from '@/data/safety/zh.json';

import { createMatcher } from './matcher';
import { compileVocabulary } from './notation';

export const vocabularies = {
  en,
  ar,
  fr,
  es,
  pt,
  de,
  hi,
  zh,
  'ar-latin': arLatin,
  'hi-latin': hiLatin,
} satisfies Record<Language | `${'ar' | 'hi'}-latin`, Record<string, string[]>>;

export const matchVocabulary = createMatcher(compileVocabulary({ common, ...vocabularies }));
