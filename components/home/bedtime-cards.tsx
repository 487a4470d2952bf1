import { useContinueListening } from '@/hooks/use-continue-listening';
import { isUnfinished } from '@/lib/offline/story-cache';
import type { StorySummary } from '@shared/contracts/stories';

import { ContinueCard } from './continue-card';
import { TonightCard } from './tonight-card';

export function BedtimeCards({ library }: { library: StorySummary[] }) {
  const listening = useContinueListening();
  return (
    <>
      {listening && <ContinueCard {...listening} />}
      {!library.some(isUnfinished) && <TonightCard library={library} isHero={!listening} />}
    </>
  );
}
