import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';

import { ApiError } from '@/lib/api/api-error';
import { noProgress, positionIn, ProgressBook, resumeSecIn } from '@/lib/playback/progress-book';

const story = { id: 'seed', durationSec: 200, positionSec: 0 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openBook(save, stored = noProgress) {
  const store = createStore(() => JSON.parse(JSON.stringify(stored)));
  const onGone = vi.fn();
  const book = new ProgressBook(store, { save, onGone, onMoved() {} });
  return { book, store, onGone, position: () => positionIn(store.getState(), story) };
}

const accept = async (_, update) => update;
const unreachable = () => Promise.reject(new ApiError('unreachable'));

it.each([
  [189, 189],
  [190, 0],
  [200, 0],
])('a 200-second story left at %d resumes at %d', (positionSec, resumeSec) => {
  expect(resumeSecIn(noProgress, { ...story, positionSec })).toBe(resumeSec);
});

it('sends a position from before a restart, with its age', async () => {
  const offline = openBook(unreachable);
  offline.book.record(story, 40.7);
  await offline.book.flush();
  vi.setSystemTime(Date.now() + 90_000);
  const save = vi.fn(accept);
  const { book } = openBook(save, offline.store.getState());
  await book.flush();
  await book.flush();
  expect(save.mock.calls).toEqual([['seed', { positionSec: 40, ageMs: 90_000 }]]);
});

it('is not set back by an answer that was asked for before the listening', async () => {
  const { book, store, position } = openBook(accept);
  const askedAt = book.revision;
  book.record(story, 40);
  await book.flush();
  book.learnPosition(story.id, 5, askedAt);
  book.learnLatest({ ...story, id: 'older' }, askedAt);
  expect([position(), store.getState().latest.id]).toEqual([40, 'seed']);
  book.learnPosition(story.id, 5, book.revision);
  expect(position()).toBe(5);
});

it('lets no deleted story hold up the others', async () => {
  const save = vi.fn((id, update) =>
    id === 'gone' ? Promise.reject(new ApiError('not_found')) : accept(id, update),
  );
  const { book, store, onGone } = openBook(save);
  book.record({ ...story, id: 'gone' }, 10);
  book.record(story, 20);
  await book.flush();
  expect(store.getState().places).toEqual({ seed: { positionSec: 20 } });
  expect(onGone).toHaveBeenCalledWith('gone');
});

it('brings two phones to the last listening, however their signal comes and goes', async () => {
  const listening = fc.record({ phone: fc.nat(1), positionSec: fc.nat(200), hasSignal: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(listening, { minLength: 1 }), async (evening) => {
      let kept = { positionSec: 0, heardAt: 0 };
      let isUp = true;
      const save = async (_, { positionSec, ageMs }) => {
        if (!isUp) return unreachable();
        if (Date.now() - ageMs >= kept.heardAt) kept = { positionSec, heardAt: Date.now() - ageMs };
        return kept;
      };
      const phones = [openBook(save), openBook(save)];
      for (const { phone, positionSec, hasSignal } of evening) {
        isUp = hasSignal;
        phones[phone].book.record(story, positionSec);
        await phones[phone].book.flush();
        vi.setSystemTime(Date.now() + 10_000);
      }

      isUp = true;
      for (const { book } of phones) await book.flush();
      for (const { book, position } of phones) {
        book.learnPosition(story.id, kept.positionSec, book.revision);
        expect(position()).toBe(evening.at(-1).positionSec);
      }
    }),
    { seed: 1447 },
  );
});

it('keeps a rewind that was made while a slow save was on its way', async () => {
  const datedAt = [];
  const transitMs = [5000, 20];
  const { book } = openBook(async (_, update) => {
    await Promise.resolve();
    vi.setSystemTime(Date.now() + transitMs.shift());
    datedAt.push(Date.now() - update.ageMs);
    return update;
  });
  book.record(story, 100);
  book.record(story, 10);
  await book.flush();
  expect(datedAt[1]).toBeGreaterThan(datedAt[0]);
});
