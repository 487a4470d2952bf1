import { create } from 'zustand';

import type { Tokens } from '@shared/contracts/auth';

import { currentTokens, loadTokens, replaceTokens } from './tokens';

type SessionEnding = 'signedOut' | 'expired' | 'deleted';

interface Session {
  signedIn: boolean;
  /** Why the last session ended, so that Welcome can say so. */
  ending?: SessionEnding;
}

/** Each sign-in and sign-out makes a new state object, so its identity tells sessions apart. */
export const useSession = create<Session>(() => ({ signedIn: false }));

const wipes = new Set<() => unknown>();

/** Registers something of the account's to forget when its session ends. */
export function onSignOut(wipe: () => unknown): void {
  wipes.add(wipe);
}

const wipeAccountData = () => Promise.allSettled([...wipes].map(async (wipe) => wipe()));

export async function restoreSession(): Promise<void> {
  // An unreadable vault leads to Welcome, and is left as it is for the next launch.
  await loadTokens().catch(() => undefined);
  useSession.setState({ signedIn: currentTokens() !== null });
}

export async function beginSession(tokens: Tokens): Promise<void> {
  // The app may have been killed halfway through the last sign-out.
  await wipeAccountData();
  await replaceTokens(tokens);
  useSession.setState({ signedIn: true, ending: undefined });
}

export async function endSession(ending: SessionEnding): Promise<void> {
  const forgotten = replaceTokens(null);
  useSession.setState({ signedIn: false, ending });
  await forgotten;
  await wipeAccountData();
}
