import type { ContentCheck } from '@shared/contracts/content-checks';
import type { CheckedField, RejectionReason } from '@shared/enums';

import { classify } from './classifier';
import { hasContactDetails } from './contact';
import { likelyVocabularies } from './language';
import { excuseNames, findNames } from './naming';
import { quotesQuran } from './quran';
import { matchVocabulary } from './vocabulary';
import { splitWords } from './words';

/** A theme asks for whatever it mentions. A description tells of a child, unless it says otherwise. */
const FAITH_LISTS: Record<CheckedField, { figure: string; scripture: string }> = {
  name: { figure: 'figureAsName', scripture: 'scriptureAsName' },
  description: { figure: 'figureInDescription', scripture: 'scriptureInDescription' },
  theme: { figure: 'figureInTheme', scripture: 'scriptureInTheme' },
};

const CLASSIFIED = ['profanity', 'sexual', 'violence', 'scripture', 'sacred_figure'] as const;

export function readInput({ field, text, language, childNames = [] }: ContentCheck) {
  const words = splitWords(text);
  // A name belongs to no language: what is rude in one is a grandmother's name in another.
  const likely = field === 'name' ? [] : likelyVocabularies(words, language);
  const matches = matchVocabulary(words, ({ file, ambiguous }) => !ambiguous || likely.includes(file));

  matches.excuse(matches.find('innocent'));
  const hasContact = hasContactDetails(text, matches);

  matches.excuse(['everydayPhrase', field === 'name' ? 'givenName' : 'familyLife'].flatMap(matches.find));
  const names = findNames(childNames, words);
  excuseNames(names, matches);
  return { place: field, matches, names, hasContact };
}

/** Why a parent's words cannot go into a story, or null. They may be in any language, whatever `language` says. */
export function checkInput(input: ContentCheck): RejectionReason | null {
  const reading = readInput(input);
  const { place, matches, hasContact } = reading;

  if (hasContact) return 'contact';
  if (matches.has('profanity')) return 'profanity';
  if (matches.has('sexual')) return 'sexual';
  if (matches.has('attribution') && place === 'theme') return 'scripture';
  if (matches.has(FAITH_LISTS[place].scripture) || quotesQuran(matches)) return 'scripture';
  if (matches.has(FAITH_LISTS[place].figure)) return 'sacred_figure';

  const suspected = matches.has('violence') ? 'violence' : null;
  return place === 'name' ? suspected : classify(reading, CLASSIFIED, (kind) => kind === suspected);
}
