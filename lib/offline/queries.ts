import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { getAccount } from '@/lib/api/account';
import { listChildren } from '@/lib/api/children';
import { getCredits } from '@/lib/api/credits';
import { getLatestProgress } from '@/lib/api/progress';
import type { Account } from '@shared/contracts/account';

import { queryClient } from './query-client';

export const FIRST_PAGE = '';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => getAccount(signal),
});

export const childrenQuery = queryOptions({
  queryKey: ['children'],
  queryFn: ({ signal }) => listChildren(signal),
});

export const latestProgressQuery = queryOptions({
  queryKey: ['latest-progress'],
  queryFn: ({ signal }) => getLatestProgress(signal),
  // Another device may have listened a moment ago.
  staleTime: 0,
});

export const creditsQuery = infiniteQueryOptions({
  queryKey: ['credits'],
  queryFn: ({ pageParam, signal }) => getCredits(pageParam || undefined, signal),
  initialPageParam: FIRST_PAGE,
  getNextPageParam: (page) => page.nextCursor,
});

/** Call after anything that may have moved a credit. `expected` shows the new balance without waiting. */
export function refreshBalance(expected?: (balance: number) => number): void {
  if (expected) {
    queryClient.setQueryData(
      accountQuery.queryKey,
      (account) => account && { ...account, creditBalance: expected(account.creditBalance) },
    );
  }
  void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
  void queryClient.invalidateQueries({ queryKey: creditsQuery.queryKey });
}

export async function cacheAccount(account: Account): Promise<void> {
  // An answer that was asked for before the change would undo it.
  await queryClient.cancelQueries(accountQuery);
  queryClient.setQueryData(accountQuery.queryKey, account);
}
