import { newStorySchema, type StorySummary } from '@shared/contracts/stories';
import type { Language, Voice } from '@shared/enums';

export const steps = ['children', 'values', 'challenge', 'theme', 'voice', 'review'] as const;
export type Step = (typeof steps)[number];

export interface Choices {
  childIds: string[];
  valueIds: string[];
  challengeId: string | null;
  theme: string;
  language: Language;
  voice: Voice;
  sequelOf: string | null;
}

export function choicesOf(story: StorySummary): Choices {
  const { childIds, valueIds, challengeId, theme, language, voice, sequelOf } = story;
  return { childIds, valueIds, challengeId, theme: theme ?? '', language, voice, sequelOf };
}

/** The list with `id` ticked or unticked, or null when there is no room for it. */
export function toggled(ids: readonly string[], id: string, max: number): string[] | null {
  if (ids.includes(id)) return ids.filter((other) => other !== id);
  return ids.length < max ? [...ids, id] : null;
}

const guardedFields = [
  ['children', 'childIds'],
  ['values', 'valueIds'],
  ['theme', 'theme'],
] as const;

/** The first step whose answer the server would refuse. No later step can be reached. */
export const firstOpenStep = (choices: Choices): Step | undefined =>
  guardedFields.find(([, field]) => !newStorySchema.shape[field].safeParse(choices[field]).success)?.[0];

export const chosenFirst = <Item extends { id: string }>(
  items: readonly Item[],
  ids: readonly (string | null)[],
) => [...items.filter(({ id }) => ids.includes(id)), ...items.filter(({ id }) => !ids.includes(id))];
