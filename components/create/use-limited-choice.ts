import { useState } from 'react';

import { useDraft } from '@/hooks/use-draft';
import { choose, goToStep } from '@/lib/stores/draft';
import { toggled } from '@/lib/stories/choices';

export function useLimitedChoice(field: 'childIds' | 'valueIds', max: number) {
  const { choices, step, wasSentBack } = useDraft();
  const ids = choices[field];
  const [wasRefused, setRefused] = useState(false);

  function toggle(id: string) {
    const next = toggled(ids, id, max);
    setRefused(next === null);
    if (wasSentBack) goToStep(step);
    if (next) choose({ [field]: next });
  }

  return { ids, toggle, wasRefused, tally: { chosen: ids.length, max } };
}
