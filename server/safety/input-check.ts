import type { ContentCheck } from '@shared/contracts/content-checks';
import type { CheckedField, RejectionReason } from '@shared/enums';

import { hasContactDetails } from './contact';
import { likelyVocabularies } from './language';
import { excuseNames } from './naming';
import { quotesQuran } from './quran';
import { matchVocabulary } from './vocabulary';
import { splitWords } from './words';

/** A theme asks for whatever it mentions. A description tells of a child, unless it says otherwise. */
const FAITH_LISTS: Record<CheckedField, { figure: string; scripture: string }> = {
  name: { figure: 'figureAsName', scripture: 'scriptureAsName' },
  description: { figure: 'figureInDescription', scripture: 'scriptureInDescription' },
  theme: { figure: 'figureInTheme', scripture: 'scriptureInTheme' },
};

/** Why a parent's words cannot go into a story, or null. They may be in any language, whatever `language` says. */
export function checkInput({ field, text, language, childNames = [] }: ContentCheck): RejectionReason | null {
  const words = splitWords(text);
  // A name belongs to no language: what is rude in one is a grandmother's name in another.
  const likely = field === 'name' ? [] : likelyVocabularies(words, language);
  const matches = matchVocabulary(words, ({ file, ambiguous }) => !ambiguous || likely.includes(file));

  matches.excuse(matches.find('innocent'));
  if (hasContactDetails(text, matches)) return 'contact';

  matches.excuse(['everydayPhrase', field === 'name' ? 'givenName' : 'familyLife'].flatMap(matches.find));
  excuseNames(childNames, matches);

  if (matches.has('profanity')) return 'profanity';
  if (matches.has('sexual')) return 'sexual';
  if (matches.has('violence')) return 'violence';
  if (matches.has('attribution') && field === 'theme') return 'scripture';
  if (matches.has(FAITH_LISTS[field].scripture) || quotesQuran(matches)) return 'scripture';
  return matches.has(FAITH_LISTS[field].figure) ? 'sacred_figure' : null;
}
