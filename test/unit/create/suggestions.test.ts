import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { firstOpenStep, toggled } from '@/lib/stories/choices';
import { suggestSequel, suggestTonight } from '@/lib/stories/suggestions';
import { findValue, values } from '@shared/catalogue';
import { newStorySchema } from '@shared/contracts/stories';
import { languages, voices } from '@shared/enums';

const family = Array.from({ length: 6 }, (_, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
}));
const idsOf = (items) => items.map(({ id }) => id);

const story = fc.record({
  id: fc.uuid(),
  status: fc.constant('ready'),
  childIds: fc.shuffledSubarray(idsOf(family), { minLength: 1, maxLength: 4 }),
  childSnapshot: fc.array(fc.record({ age: fc.integer({ min: 1, max: 14 }) }), {
    minLength: 1,
    maxLength: 4,
  }),
  valueIds: fc.shuffledSubarray(idsOf(values), { minLength: 1, maxLength: 3 }),
  challengeId: fc.constantFrom(null, 'gentle-hands'),
  theme: fc.constantFrom(null, 'A kitten'),
  language: fc.constantFrom(...languages),
  voice: fc.constantFrom(...voices),
  sequelOf: fc.option(fc.uuid()),
});
const library = fc.array(story, { minLength: 1, maxLength: 80, size: 'max' });
const [first, second] = fc.sample(story, { seed: 1, numRuns: 2 });

describe('Tonight', () => {
  it('keeps the last story’s children, language and voice, and nothing else of it', () => {
    fc.assert(
      fc.property(library, (stories) => {
        const { childIds, language, voice } = stories[0];
        const tonight = newStorySchema.parse(suggestTonight(stories, family, 'Monday'));
        expect(tonight).toMatchObject({
          childIds,
          language,
          voice,
          challengeId: null,
          theme: '',
          sequelOf: null,
        });
      }),
      { seed: 1 },
    );
  });

  it('offers one real value that none of the last thirty stories had', () => {
    fc.assert(
      fc.property(library, fc.string(), (stories, day) => {
        const { valueIds } = suggestTonight(stories, family, day);
        expect(valueIds.map(findValue)).toEqual([expect.anything()]);
        expect(stories.slice(0, 30).flatMap((recent) => recent.valueIds)).not.toContain(valueIds[0]);
      }),
      { seed: 1 },
    );
  });

  it('offers a toddler no value that is meant for school age', () => {
    const offered = (ages) =>
      Array.from(
        { length: 100 },
        (_, day) =>
          findValue(
            suggestTonight([{ ...first, childSnapshot: ages.map((age) => ({ age })) }], family, String(day))
              .valueIds[0],
          ).fromAge,
      );
    expect(offered([9, 2])).not.toContain(7);
    expect(offered([9, 7])).toContain(7);
  });

  it('stays the same all evening, and varies over a week', () => {
    const on = (day) => suggestTonight([first], family, day).valueIds[0];
    expect(on('1')).toBe(on('1'));
    expect(new Set([...'1234567'].map(on)).size).toBeGreaterThan(4);
  });

  it('looks past a story that failed', () => {
    expect(suggestTonight([{ ...second, status: 'failed' }, first], family, '')).toEqual(
      suggestTonight([first], family, ''),
    );
  });

  it('leaves deleted children out, and turns to the others when none is left', () => {
    const about = (childIds) => suggestTonight([{ ...first, childIds }], family, '').childIds;
    expect(about(['deleted', family[5].id])).toEqual([family[5].id]);
    expect(about(['deleted'])).toEqual(idsOf(family.slice(0, 4)));
  });

  it('offers nothing without a story or without a child', () => {
    expect(suggestTonight([{ ...first, status: 'failed' }], family, '')).toBeNull();
    expect(suggestTonight([first], [], '')).toBeNull();
  });
});

it('gives a sequel a new value, even when its story is too old to be listed', () => {
  fc.assert(
    fc.property(story, library, (old, stories) => {
      const sequel = suggestSequel(old, stories);
      expect(sequel).toMatchObject({ sequelOf: old.id, childIds: old.childIds, language: old.language });
      expect(old.valueIds).not.toContain(sequel.valueIds[0]);
    }),
    { seed: 1 },
  );
});

describe('the steps', () => {
  it('refuse a tap only when it would pass the limit, and never hold a choice twice', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...'abcde'), { size: 'medium' }), (taps) => {
        let chosen = [];
        for (const tap of taps) {
          const next = toggled(chosen, tap, 3);
          expect(next === null).toBe(chosen.length === 3 && !chosen.includes(tap));
          chosen = next ?? chosen;
          expect(new Set(chosen).size).toBe(chosen.length);
        }
      }),
      { seed: 1 },
    );
  });

  it('stop at the first answer that the server would refuse', () => {
    const whole = suggestTonight([first], family, '');
    expect(firstOpenStep(whole)).toBeUndefined();
    expect(firstOpenStep({ ...whole, theme: 'a'.repeat(301) })).toBe('theme');
    expect(firstOpenStep({ ...whole, valueIds: [] })).toBe('values');
    expect(firstOpenStep({ ...whole, valueIds: [], childIds: [] })).toBe('children');
  });
});
