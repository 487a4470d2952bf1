import { findValue, type Value, values } from '@shared/catalogue';
import type { Child } from '@shared/contracts/children';
import type { StorySummary } from '@shared/contracts/stories';
import { limits } from '@shared/limits';
import { seededRandom } from '@shared/random';

import { type Choices, choicesOf } from './choices';

/** A month of bedtimes. Even at three values each, that leaves plenty of the catalogue. */
const LATELY = 30;

const isWritten = (story: StorySummary) => story.status !== 'failed';

/** A value that the family has not had lately, from a new category, and fit for the youngest. */
function freshValue(last: StorySummary, library: readonly StorySummary[], seed: string): Value {
  const recent = [last, ...library.slice(0, LATELY).filter(isWritten)];
  const heard = new Set(recent.flatMap((story) => story.valueIds));
  const lastCategories = last.valueIds.map((id) => findValue(id)?.category);
  const youngest = Math.min(...last.childSnapshot.map(({ age }) => age));
  const fresh = values.filter(
    ({ id, category, fromAge = 0 }) =>
      !heard.has(id) && !lastCategories.includes(category) && fromAge <= youngest,
  );
  return seededRandom(`${last.id}/${seed}`).pick(fresh);
}

function following(last: StorySummary, library: readonly StorySummary[], seed: string): Choices {
  return {
    ...choicesOf(last),
    valueIds: [freshValue(last, library, seed).id],
    challengeId: null,
    theme: '',
    sequelOf: null,
  };
}

/** A ready-made story after the newest in `library`. It stays the same for as long as `day` does. */
export function suggestTonight(
  library: readonly StorySummary[],
  children: readonly Pick<Child, 'id'>[],
  day: string,
): Choices | null {
  const last = library.find(isWritten);
  if (!last || children.length === 0) return null;
  const everyone = children.map(({ id }) => id);
  const sameChildren = last.childIds.filter((id) => everyone.includes(id));
  const childIds = sameChildren.length > 0 ? sameChildren : everyone.slice(0, limits.storyChildren.max);
  return { ...following(last, library, day), childIds };
}

export const suggestSequel = (story: StorySummary, library: readonly StorySummary[]): Choices => ({
  ...following(story, library, 'sequel'),
  sequelOf: story.id,
});
