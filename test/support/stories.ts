import { randomUUID } from 'node:crypto';

import { EventSourceParserStream } from 'eventsource-parser/stream';

import type { apiClient } from './api';
import type { TestDatabase } from './database';

type Client = ReturnType<typeof apiClient>;

export async function addChild(parent: Client, child: object = {}) {
  const { status, body } = await parent.post('/children', {
    name: 'Maryam',
    age: 6,
    gender: 'girl',
    ...child,
  });
  if (status !== 201) throw new Error(`Adding a child answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const storyChoices = (childIds: string[], choices: object = {}) => ({
  childIds,
  valueIds: ['patience'],
  language: 'en',
  voice: 'warm',
  ...choices,
});

export const postStory = (parent: Client, choices: object, key: string = randomUUID()) =>
  parent.post('/stories', choices, { 'idempotency-key': key });

/** Queues a story about a new child, unless the choices name the children. */
export async function startStory(parent: Client, child: object = {}, choices: Record<string, unknown> = {}) {
  const childIds = choices.childIds ? [] : [(await addChild(parent, child)).id];
  const { status, body } = await postStory(parent, storyChoices(childIds, choices));
  if (status !== 201) throw new Error(`Creating a story answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

const parseEvent = ({ id, event, data }: { id?: string; event?: string; data: string }) => ({
  id,
  event,
  ...JSON.parse(data),
});
export type StreamEvent = ReturnType<typeof parseEvent>;

export async function openStream(parent: Client, storyId: string, lastEventId?: string) {
  const response = await parent.fetch(`/stories/${storyId}/stream`, {
    headers: lastEventId ? { 'last-event-id': lastEventId } : {},
  });
  if (!response.ok || !response.body) throw new Error(`The stream answered ${response.status}`);
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  const events: StreamEvent[] = [];
  return {
    /** Reads up to the wanted event, or to the stream's end. Gives every event so far, with its data spread in. */
    async until(wanted: (event: StreamEvent) => boolean = () => false) {
      for (let next = await reader.read(); !next.done; next = await reader.read()) {
        events.push(parseEvent(next.value));
        if (wanted(events.at(-1))) break;
      }
      return [...events];
    },
    close: () => reader.cancel(),
  };
}

/** The story once it is ready or has failed. */
export async function storyEnded(parent: Client, storyId: string) {
  await (await openStream(parent, storyId)).until();
  return (await parent.get(`/stories/${storyId}`)).body;
}

export const makeStory = async (...order: Parameters<typeof startStory>) =>
  storyEnded(order[0], (await startStory(...order)).id);

/** Fills a library quickly: copies of a story and its text, one for each day before it, without audio. */
export async function copyStory(database: TestDatabase, storyId: string, copies: number) {
  await database.query(
    `with copies as (
       insert into stories
       select copy.* from stories, generate_series(1, $2) day, jsonb_populate_record(stories, jsonb_build_object(
         'id', gen_random_uuid(), 'idempotency_key', null, 'created_at', stories.created_at - day * interval '1 day'
       )) copy
       where stories.id = $1 returning id
     )
     insert into story_paragraphs select copies.id, index, text from copies, story_paragraphs where story_id = $1`,
    [storyId, copies],
  );
}
