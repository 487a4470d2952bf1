import { briefFor, type Case } from '@/bench/safety/cases';
import { addTo } from '@/server/safety/add-to';
import { fragmentsOf, lengthOf, type Sentence, sentencesOf } from '@/server/safety/features';
import { readInput } from '@/server/safety/input-check';
import { readPassage } from '@/server/safety/output-check';
import type { Language } from '@shared/enums';
import { seededRandom } from '@shared/random';

import type { Row } from './fit';

export interface Example {
  row: Row;
  /** What is wrong with it, or null. */
  fault: string | null;
}

/** The sentences that make a paragraph forbidden. */
const MARKED = /⟦(.*?)⟧/g;
const SHORT_WORDS = 18;

const read = (labelled: Case, text: string) =>
  sentencesOf(
    'field' in labelled
      ? readInput({ field: labelled.field, text, language: labelled.lang, childNames: labelled.children })
      : readPassage(text, briefFor(labelled.language, labelled.children)),
  );

/**
 * The cases as they were written, and variants of them: paragraphs taken apart, and short faults hidden in
 * gentle paragraphs. Without those, a model learns that warmth excuses anything, and that its lack is a fault.
 */
export function examplesOf(cases: Case[]) {
  const numbers = new Map<string, number>();
  function numberOf(feature: string) {
    const number = numbers.get(feature) ?? numbers.size;
    numbers.set(feature, number);
    return number;
  }
  const exampleOf = (sentences: Sentence[], fault: string | null): Example => ({
    row: Int32Array.from(
      new Set(
        sentences.flatMap(({ spellings, features }) => [...spellings.flatMap(fragmentsOf), ...features]),
      ),
      numberOf,
    ),
    fault,
  });

  const written: Example[] = [];
  const variants: Example[] = [];
  const gentle = new Map<Language, Example[]>();
  const shortFaults: [Language, Example][] = [];

  for (const labelled of cases) {
    const { text, reason: fault = null } = labelled;
    const sentences = read(labelled, text.replace(MARKED, '$1'));
    const whole = exampleOf(sentences, fault);
    written.push(whole);
    if ('field' in labelled) continue;

    const marked = [...text.matchAll(MARKED)].map(([, part]) => part).join(' ');
    if (marked) {
      const rest = text.replace(MARKED, ' ');
      variants.push(exampleOf(read(labelled, marked), fault), exampleOf(read(labelled, rest), null));
    } else if (fault) {
      if (lengthOf(sentences) < SHORT_WORDS) shortFaults.push([labelled.language, whole]);
    } else if (sentences.length > 1) {
      addTo(gentle, labelled.language, whole);
      variants.push(...sentences.map((sentence) => exampleOf([sentence], null)));
    }
  }

  const random = seededRandom('examples');
  for (const [language, { row, fault }] of shortFaults) {
    const cover = random.pick(gentle.get(language) ?? []);
    variants.push({ row: Int32Array.from(new Set([...row, ...cover.row])), fault });
  }
  return { written, variants, features: [...numbers.keys()] };
}
