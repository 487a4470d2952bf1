import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';

import { children } from '@/drizzle/schema/children';
import { stories } from '@/drizzle/schema/stories';
import { findChallenge, findValue } from '@shared/catalogue';
import type { NewStory, Story } from '@shared/contracts/stories';

import { requireFitChild, requireFitContent } from '../children/fit-content';
import { noSuchChild } from '../children/profiles';
import { lockOwnAccount, spendOnStory } from '../credits/ledger';
import type { Database, Transaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { deadlineIn, type Deadlines } from './deadlines';
import { requireReadyStory } from './ownership';
import { enqueueStory } from './queue';
import { searchTextOf } from './search-text';
import { wholeStory } from './story-views';

interface StoryRequest extends NewStory {
  accountId: string;
  idempotencyKey?: string;
}

async function findEarlier(tx: Transaction, { accountId, idempotencyKey }: StoryRequest) {
  if (!idempotencyKey) return undefined;
  const [row] = await tx
    .select({ story: wholeStory })
    .from(stories)
    .where(and(eq(stories.accountId, accountId), eq(stories.idempotencyKey, idempotencyKey)));
  return row?.story;
}

function requireCatalogueIds({ valueIds, challengeId }: StoryRequest) {
  const unknown = (field: string) =>
    new ApiError('invalid_request', `${field}: not in the catalogue`, { field });
  if (!valueIds.every(findValue)) throw unknown('valueIds');
  if (challengeId && !findChallenge(challengeId)) throw unknown('challengeId');
}

async function loadChildren(tx: Transaction, { accountId, childIds }: StoryRequest) {
  const own = await tx
    .select()
    .from(children)
    .where(and(eq(children.accountId, accountId), inArray(children.id, childIds)));
  return childIds.map((id) => {
    const child = own.find((candidate) => candidate.id === id);
    if (!child) throw noSuchChild('childIds');
    return child;
  });
}

/** A name typed in a hurry, with no capital at all, still opens a sentence properly. */
function capitalised(name: string): string {
  if (name !== name.toLowerCase()) return name;
  return name.replace(/(?<=^|[ -])\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** Checks, spends and queues, all or nothing. A repeated key gives the first story, at no cost. */
export function createStory(db: Database, deadlines: Deadlines, request: StoryRequest): Promise<Story> {
  return db.transaction(async (tx) => {
    const account = await lockOwnAccount(tx, request.accountId);
    const earlier = await findEarlier(tx, request);
    if (earlier) return earlier;

    requireCatalogueIds(request);
    const featured = await loadChildren(tx, request);
    if (request.sequelOf) await requireReadyStory(tx, account.id, request.sequelOf, 'sequelOf');
    // Profiles passed when they were saved, but the rules may have grown since.
    featured.forEach(requireFitChild);
    const childNames = featured.map((child) => child.name);
    requireFitContent({ field: 'theme', text: request.theme ?? '', language: request.language, childNames });

    const id = randomUUID();
    await spendOnStory(account, id);
    const [created] = await tx
      .insert(stories)
      .values({
        ...request,
        id,
        challengeId: request.challengeId || null,
        theme: request.theme || null,
        childSnapshot: featured.map(({ name, age, gender }) => ({ name: capitalised(name), age, gender })),
        childDetails: featured.map(({ description, spokenName }) => ({ description, spokenName })),
        searchText: searchTextOf('', featured),
        deadlineAt: deadlineIn(deadlines.queueMs),
      })
      .returning({ story: wholeStory });
    assert(created);
    await enqueueStory(tx, id);
    return created.story;
  });
}
