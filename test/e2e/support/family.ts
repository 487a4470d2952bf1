import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Child, NewChild } from '@shared/contracts/children';
import type { NewStory, Story } from '@shared/contracts/stories';

import { type Newcomer, signUp } from '../../support/api';

function created({ status, body }) {
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

/** A new account, with its API client and quick ways to fill it. */
export async function newFamily(apiUrl: string, newcomer?: Newcomer) {
  const parent = await signUp(apiUrl, newcomer);

  const addChild = async (child: Partial<NewChild> = {}): Promise<Child> =>
    created(await parent.post('/children', { name: 'Maryam', age: 6, gender: 'girl', ...child }));

  /** Spends a credit. Without `childIds` it is about the first child, who is added if need be. */
  async function startStory(choices: Partial<NewStory> = {}): Promise<Story> {
    const childIds = choices.childIds ?? [
      ((await parent.get('/children')).body.items[0] ?? (await addChild())).id,
    ];
    const story = { valueIds: ['patience'], language: 'en', voice: 'warm', ...choices, childIds };
    return created(await parent.post('/stories', story, { 'idempotency-key': randomUUID() }));
  }

  /** The same, once it is ready or has failed. */
  async function addStory(choices?: Partial<NewStory>): Promise<Story> {
    const { id } = await startStory(choices);
    await (await parent.fetch(`/stories/${id}/stream`)).text();
    return (await parent.get(`/stories/${id}`)).body;
  }

  return { ...parent, addChild, startStory, addStory };
}

export type Family = Awaited<ReturnType<typeof newFamily>>;
