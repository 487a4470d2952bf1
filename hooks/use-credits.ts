import { useInfiniteQuery } from '@tanstack/react-query';

import { creditsQuery } from '@/lib/offline/queries';

export const useCreditHistory = () =>
  useInfiniteQuery({ ...creditsQuery, select: ({ pages }) => pages.flatMap((page) => page.items) });
