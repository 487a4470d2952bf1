import { suggestTonight } from '@/lib/stories/suggestions';
import type { StorySummary } from '@shared/contracts/stories';

import { useChildren } from './use-children';

export function useTonight(library: StorySummary[]) {
  const children = useChildren().data ?? [];
  const choices = suggestTonight(library, children, new Date().toDateString());
  if (!choices) return null;
  const childNames = choices.childIds.flatMap((id) => children.find((child) => child.id === id)?.name ?? []);
  return { choices, childNames };
}
