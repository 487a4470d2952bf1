import { wordsOf } from '../words';
import type { Phrasebook } from './phrasebook';

/** A model that has gone this far without a stop is rambling. */
const MAX_SENTENCE_WORDS = 36;

/** A stop and any closing quotation mark, once what follows shows that the sentence is over. */
const SENTENCE_END = /[.!?…؟।]+(?: ?»|["”“’])?(?=\s+[^\s\p{Ll}»,،])|[。！？]+[”"]?(?=[^”"。！？])/gu;
const FINISHED = /[.!?…؟।。！？](?: ?»|["”“’])?$/u;

const QUOTATION = /["“„«] ?([^"“”„«»]*?) ?["“”»]/g;

const closesItsQuotes = (text: string) => !/["“”„«»]/.test(text.replace(QUOTATION, ''));

export const isFinished = (text: string) => FINISHED.test(text) && closesItsQuotes(text);

/** Whole sentences as they arrive, each with the space before it. A quotation is never split, and an unfinished tail is dropped. */
export async function* sentencesOf(pieces: AsyncIterable<string>): AsyncIterable<string> {
  let pending = '';
  const firstSentence = () =>
    [...pending.matchAll(SENTENCE_END)]
      .map((end) => pending.slice(0, end.index + end[0].length))
      .find(closesItsQuotes);

  for await (const piece of pieces) {
    pending = (pending + piece).replace(/\s+/g, ' ');
    for (let sentence = firstSentence(); sentence; sentence = firstSentence()) {
      pending = pending.slice(sentence.length);
      yield sentence;
    }
    if (wordsOf(pending).length > MAX_SENTENCE_WORDS) return;
  }
  if (isFinished(pending.trimEnd())) yield pending.trimEnd();
}

/** Gives the text the language's own quotation marks. */
export function typeset(text: string, [open, close]: Phrasebook['quotes']): string {
  return text.replace(QUOTATION, (_, speech: string) => open + speech + close).trim();
}
