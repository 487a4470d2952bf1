const SENTENCE_END = /(?<=[.!?…؟।](?: ?»|["”“’])?\s)(?![\p{Ll}»])|(?<=[。！？]”?)(?![”。！？])/u;
/** Where a reader would rest inside a sentence, best first: after a clause, between words, anywhere. */
const RESTS = [/(?<=[,;:،؛，、；：—])/u, /(?<=\s)/u, /(?:)/u];
/** Voices are unsteady on a word or two, so a sentence shorter than this joins its neighbour. */
const MIN_CHARACTERS = 16;

type Fits = (text: string) => boolean;

function joinNeighbours(parts: string[], belongTogether: (before: string, after: string) => boolean) {
  const joined: string[] = [];
  for (const part of parts) {
    const last = joined.at(-1);
    if (last !== undefined && belongTogether(last, part)) joined[joined.length - 1] = last + part;
    else joined.push(part);
  }
  return joined;
}

function splitToFit(text: string, fits: Fits, [rest, ...lesserRests]: RegExp[]): string[] {
  if (!rest || fits(text)) return [text];
  const parts = text.split(rest).flatMap((part) => splitToFit(part, fits, lesserRests));
  return joinNeighbours(parts, (before, after) => fits(before + after));
}

export function splitSentences(text: string): string[] {
  const isShort = (...pair: string[]) => pair.some(({ length }) => length < MIN_CHARACTERS);
  return joinNeighbours(text.split(SENTENCE_END), isShort);
}

/** A passage in sentences, each split further until it fits the model. Joined, they are the passage again. */
export function breathsOf(text: string, fits: Fits): string[] {
  return splitSentences(text).flatMap((sentence) => splitToFit(sentence, fits, RESTS));
}
