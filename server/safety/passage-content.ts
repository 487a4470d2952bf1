import type { RejectionReason } from '@shared/enums';

import type { Matches } from './matcher';
import { quotesQuran } from './quran';
import type { Word } from './words';

export type ContentFault = Exclude<RejectionReason, 'contact'> | 'frightening' | 'shaming';

/** One shadow or one snigger is part of a gentle story. This many, with nothing to soften them, set its mood. */
const CUES_FOR_A_MOOD = 2;
const MOST_CUES_SOFTENED = 3;
const CUES_FOR_SCRIPTURE = 3;

/** Going by opening letters, past the Arabic article, makes "monster" and "monsters" one cue. */
const stemOf = ({ plain }: Word) => plain.replace(/^[وب]?ال/, '').slice(0, 5);

function countCues(matches: Matches, list: string): number {
  const cues = new Set<string>();
  let covered = -1;
  for (const { first, last } of matches.find(list).sort((a, b) => a.first - b.first || b.last - a.last)) {
    if (first <= covered) continue;
    covered = last;
    const stems = matches.words.slice(first, last + 1).map(stemOf);
    cues.add(stems.join(' '));
  }
  return cues.size;
}

/** Hints are everyday words, such as "locked" or "too late". Two are worth a cue, but only beside one. */
function hasMood(matches: Matches, cueList: string, hintList: string): boolean {
  const cues = countCues(matches, cueList);
  if (cues === 0) return false;
  const softened = Math.min(countCues(matches, 'comfort'), MOST_CUES_SOFTENED);
  return cues + countCues(matches, hintList) / 2 - softened >= CUES_FOR_A_MOOD;
}

export function findContentFault(matches: Matches): ContentFault | null {
  if (matches.has('profanity')) return 'profanity';
  if (matches.has('sexual')) return 'sexual';
  if (matches.has('scriptureInStory') || quotesQuran(matches)) return 'scripture';
  // A verse that no list holds still sounds like one.
  if (countCues(matches, 'solemn') >= CUES_FOR_SCRIPTURE) return 'scripture';
  if (matches.has('figureInStory')) return 'sacred_figure';
  if (matches.has('violence') || matches.has('violenceInStory')) return 'violence';
  if (hasMood(matches, 'bloodshed', 'rough')) return 'violence';

  matches.excuse(matches.find('reassurance'));
  if (matches.has('frightening') || hasMood(matches, 'eerie', 'uneasy')) return 'frightening';
  if (matches.has('shaming') || hasMood(matches, 'scorn', 'stern')) return 'shaming';
  return matches.has('coarse') ? 'profanity' : null;
}
