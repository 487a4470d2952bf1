import { createParser } from 'eventsource-parser';

import { services } from '@/lib/services';
import { type StoryEvent, storyEventSchema } from '@shared/contracts/stories';

import { ApiError, errorFromBody, hasCode } from './api-error';
import { withBearer } from './authorised';

/** The server sends a heartbeat every 15 seconds, so a longer silence is a dead connection. */
const SILENCE_LIMIT_MS = 35_000;
const FIRST_RETRY_MS = 250;
const SLOWEST_RETRY_MS = 5_000;

interface Listener {
  onEvent(event: StoryEvent): void;
  /** The story was deleted, or the session has ended. */
  onGone(): void;
}

/**
 * Gives each of a story's events once, reconnecting as often as it takes, until the story has ended or the
 * returned function is called. It reads with `fetch` because axios holds progress back for a third of a second.
 */
export function followStory(storyId: string, listener: Listener): () => void {
  let following = true;
  let lastEventId: string | undefined;
  let retryMs = FIRST_RETRY_MS;
  let connection: AbortController;
  let timer: ReturnType<typeof setTimeout>;

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    if (following) timer = setTimeout(action, delayMs);
  }
  const expectSignOfLife = () => after(SILENCE_LIMIT_MS, () => connection.abort());

  const parser = createParser({
    onEvent({ id, event, data }) {
      const known = storyEventSchema.safeParse({ event, data: JSON.parse(data) }).data;
      lastEventId = id ?? lastEventId;
      retryMs = FIRST_RETRY_MS;
      if (!known || !following) return;
      if (known.event === 'status' && ['ready', 'failed'].includes(known.data.status)) following = false;
      listener.onEvent(known);
    },
  });

  async function read(bearer: Record<string, string>) {
    expectSignOfLife();
    const response = await fetch(`${services().apiUrl}/stories/${storyId}/stream`, {
      headers: {
        ...bearer,
        Accept: 'text/event-stream',
        ...(lastEventId && { 'Last-Event-ID': lastEventId }),
      },
      signal: connection.signal,
    });
    if (!response.ok) throw errorFromBody(await response.json());
    if (!response.body) throw new ApiError('unreachable');
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      expectSignOfLife();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function connect() {
    connection = new AbortController();
    parser.reset();
    try {
      await withBearer(read);
    } catch (error) {
      if (following && hasCode(error, 'not_found', 'unauthorized')) {
        following = false;
        listener.onGone();
      }
    }
    after(retryMs, connect);
    retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS);
  }

  void connect();
  return () => {
    following = false;
    clearTimeout(timer);
    connection.abort();
  };
}
