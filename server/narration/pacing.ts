/** A story's length is not known while it is narrated, so it winds down over the words where most end. */
const WIND_DOWN_WORDS = { from: 250, to: 650 };
const OPENING = { pace: 1, pauseSec: 1 };
const CLOSING = { pace: 0.9, pauseSec: 1.8 };

export const TITLE_PACING = { pace: OPENING.pace, pauseSec: 1.5 };

/** How a paragraph is read after so many words: a little slower, and with a longer rest, toward the end. */
export function pacingAfter(words: number) {
  const { from, to } = WIND_DOWN_WORDS;
  const drowsiness = Math.min(1, Math.max(0, (words - from) / (to - from)));
  const blend = (key: keyof typeof OPENING) => OPENING[key] + (CLOSING[key] - OPENING[key]) * drowsiness;
  return { pace: blend('pace'), pauseSec: blend('pauseSec') };
}
