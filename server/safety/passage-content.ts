import { classify, type Kind, kinds } from './classifier';
import type { Reading } from './features';
import { quotesQuran } from './quran';

/** Gentle stories have these words too: a pretend battle, an insult that is taken back, a Yusuf beside a well. */
const SUSPICIOUS_LISTS: Partial<Record<Kind, string[]>> = {
  violence: ['violence', 'violenceInStory'],
  frightening: ['frightening'],
  shaming: ['shaming'],
  sacred_figure: ['episode'],
  profanity: ['coarse'],
};

export function findContentFault(reading: Reading): Kind | null {
  const { matches } = reading;
  if (matches.has('profanity')) return 'profanity';
  if (matches.has('sexual')) return 'sexual';
  if (matches.has('scriptureInStory') || quotesQuran(matches)) return 'scripture';
  if (matches.has('figureInStory')) return 'sacred_figure';

  const isSoftened = matches.has('reassurance');
  return classify(reading, kinds, (kind) => !isSoftened && (SUSPICIOUS_LISTS[kind] ?? []).some(matches.has));
}
