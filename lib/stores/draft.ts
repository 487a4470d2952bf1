import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/lib/offline/storage';
import { onSignOut } from '@/lib/session/session';
import type { Choices, Step } from '@/lib/stories/choices';

interface Draft {
  /** Only what has been chosen. The rest follows the account's defaults. */
  chosen: Partial<Choices>;
  step: Step;
  /** The step was opened from the review, and leads straight back to it. */
  revising: boolean;
  /** The app filled it in, and the parent has changed nothing. */
  suggested: boolean;
  /** Kept until a choice changes, so that a double tap or a lost reply makes one story. */
  idempotencyKey: string | null;
}

interface Drafts {
  draft: Draft;
  /** The parent's own draft, while a suggestion has its place. */
  setAside: Draft;
}

const blank: Draft = {
  chosen: {},
  step: 'children',
  revising: false,
  suggested: false,
  idempotencyKey: null,
};
const noDrafts: Drafts = { draft: blank, setAside: blank };

export const useDrafts = create<Drafts>()(
  persist(() => noDrafts, { name: 'draft', storage: storeStorage('account') }),
);

onSignOut(() => useDrafts.setState(noDrafts));

function change(changes: Partial<Draft>): void {
  useDrafts.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

export function choose(choices: Partial<Choices>): void {
  change({
    chosen: { ...useDrafts.getState().draft.chosen, ...choices },
    suggested: false,
    idempotencyKey: null,
  });
}

export const goToStep = (step: Step) => change({ step, revising: false });
export const reviseStep = (step: Step) => change({ step, revising: true });

export function draftKey(): string {
  const idempotencyKey = useDrafts.getState().draft.idempotencyKey ?? randomUUID();
  change({ idempotencyKey });
  return idempotencyKey;
}

export function suggestDraft(chosen: Choices): void {
  useDrafts.setState(({ draft, setAside }) => ({
    draft: { ...blank, chosen, step: 'review', suggested: true },
    setAside: draft.suggested ? setAside : draft,
  }));
}

export function clearDraft(): void {
  useDrafts.setState(({ setAside }) => ({ draft: setAside, setAside: blank }));
}

export function dropSuggestion(): void {
  if (useDrafts.getState().draft.suggested) clearDraft();
}
