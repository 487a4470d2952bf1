import fc from 'fast-check';
import { expect, it } from 'vitest';

import { eventsAfter } from '@/server/stories/events';
import { storyEventSchema } from '@shared/contracts/stories';

function statesOfDraft(draft, length) {
  const empty = { status: 'writing', failureReason: null, draft, title: '', paragraphs: [] };
  const paragraphs = Array.from({ length }, (_, index) => `paragraph ${index} of draft ${draft}`);
  const growing = Array.from({ length: length + 1 }, (_, count) => ({
    ...empty,
    title: `draft ${draft}`,
    paragraphs: paragraphs.slice(0, count),
  }));
  return [empty, ...growing];
}

const glimpsesOfAStory = fc.array(fc.nat(6), { minLength: 1, maxLength: 2 }).chain((lengths) => {
  const writing = lengths.flatMap((length, index) => statesOfDraft(index + 1, length));
  const written = writing.at(-1);
  return fc
    .subarray([{ ...writing[0], status: 'queued' }, ...writing, { ...written, status: 'narrating' }])
    .map((states) => [...states.flatMap((state) => [state, state]), { ...written, status: 'ready' }]);
});

it('whenever a client looks, it ends with the story’s text, and with each status once', () => {
  fc.assert(
    fc.property(glimpsesOfAStory, (states) => {
      const statuses = [];
      let shown = [];
      let lastEventId = '';
      for (const state of states) {
        for (const { id, ...sent } of eventsAfter(lastEventId, state)) {
          const { event, data } = storyEventSchema.parse(sent);
          if (event === 'status') statuses.push(data.status);
          else shown = event === 'reset' ? [] : [...shown, data.text];
          lastEventId = id;
        }
        expect(shown).toEqual([state.title, ...state.paragraphs].filter(Boolean));
      }
      expect(statuses).toEqual(['queued', 'writing', 'narrating', 'ready']);
    }),
    { seed: 1, numRuns: 500 },
  );
});
