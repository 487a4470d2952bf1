import { useMutation, useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import { addChild, changeChild, deleteChild } from '@/lib/api/children';
import { childrenQuery } from '@/lib/offline/queries';
import { queryClient } from '@/lib/offline/query-client';
import type { Child, NewChild } from '@shared/contracts/children';

export const useChildren = () => useQuery(childrenQuery);

function changeChildren(change: (children: Child[]) => Child[]) {
  queryClient.setQueryData(childrenQuery.queryKey, (children) => children && change(children));
  void queryClient.invalidateQueries({ queryKey: childrenQuery.queryKey });
}

/** Adds a child, or changes the one that `childId` names. */
export const useSaveChild = () =>
  useMutation({
    mutationFn: ({ childId, child }: { childId?: string; child: NewChild }) =>
      childId ? changeChild(childId, child) : addChild(child),
    onSuccess: (saved) =>
      changeChildren((children) =>
        children.some(({ id }) => id === saved.id)
          ? children.map((child) => (child.id === saved.id ? saved : child))
          : [...children, saved],
      ),
  });

export const useDeleteChild = () =>
  useMutation({
    mutationFn: (childId: string) => deleteChild(childId).catch(ignoreNotFound),
    onSuccess: (_, childId) => changeChildren((children) => children.filter(({ id }) => id !== childId)),
  });
