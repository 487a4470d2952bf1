import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/lib/offline/storage';
import type { StorySummary } from '@shared/contracts/stories';

export const useUpNext = create<{ stories: StorySummary[] }>()(
  persist(() => ({ stories: new Array<StorySummary>() }), {
    name: 'up-next',
    storage: storeStorage('account'),
    skipHydration: true,
  }),
);
