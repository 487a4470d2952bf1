import { useMutation, useQuery } from '@tanstack/react-query';

import { changeAccount, deleteAccount, exportAccount } from '@/lib/api/account';
import { logOut } from '@/lib/api/auth';
import { accountQuery, cacheAccount } from '@/lib/offline/queries';
import { services } from '@/lib/services';
import { endSession } from '@/lib/session/session';
import { currentTokens } from '@/lib/session/tokens';

export const useAccount = () => useQuery(accountQuery);

export const useChangeAccount = () =>
  useMutation({ mutationFn: changeAccount, scope: { id: 'account' }, onSuccess: cacheAccount });

export const useExportAccount = () =>
  useMutation({
    mutationFn: async (title: string) =>
      services().sharing.shareJson({ title, json: JSON.stringify(await exportAccount(), null, 2) }),
  });

export const useDeleteAccount = () =>
  useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession('deleted') });

/** Works offline too: the device forgets its tokens whether or not the server hears of it. */
export function signOut(): Promise<void> {
  const tokens = currentTokens();
  if (tokens) logOut(tokens.refreshToken).catch(() => undefined);
  return endSession('signedOut');
}
