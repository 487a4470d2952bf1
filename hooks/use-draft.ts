import { useDrafts } from '@/lib/stores/draft';
import { type Choices, firstOpenStep, steps } from '@/lib/stories/choices';

import { useChildren } from './use-children';
import { useStoryDefaults } from './use-story-defaults';

/** The draft as it stands today: defaults filled in, and deleted children left out. */
export function useDraft() {
  const draft = useDrafts((state) => state.draft);
  const defaults = useStoryDefaults();
  const family = useChildren().data ?? [];

  const children = (draft.chosen.childIds ?? []).flatMap((id) => family.filter((child) => child.id === id));
  const choices: Choices = {
    valueIds: [],
    challengeId: null,
    theme: '',
    ...defaults,
    sequelOf: null,
    ...draft.chosen,
    childIds: children.map(({ id }) => id),
  };

  const openStep = firstOpenStep(choices);
  const step = steps.find((candidate) => candidate === openStep || candidate === draft.step) ?? 'children';
  const canGoOn = step !== openStep;
  const neighbour = (offset: number) =>
    draft.revising && canGoOn ? 'review' : steps[steps.indexOf(step) + offset];

  return {
    choices,
    childNames: children.map(({ name }) => name),
    step,
    previousStep: neighbour(-1),
    nextStep: neighbour(1),
    canGoOn,
    /** An earlier answer no longer holds, as when its child has been deleted. */
    wasSentBack: step !== draft.step,
    isWorthKeeping: !draft.suggested && Object.keys(draft.chosen).length > 0,
  };
}
