import type { StoryEvent } from '@shared/contracts/stories';
import type { StoryStatus } from '@shared/enums';

import type { StoryRow } from './story-views';

export interface StoryState extends Pick<StoryRow, 'status' | 'failureReason' | 'draft' | 'title'> {
  paragraphs: string[];
}

/** `queued` and `writing` are told once, whatever the draft. */
const EVENTS_BEFORE_TEXT = 2;

export const hasEnded = ({ status }: Pick<StoryState, 'status'>) => status === 'ready' || status === 'failed';

/** Everything that has happened to a story. Within one draft the list only grows, so a place in it is an id. */
function history({ status, failureReason, draft, title, paragraphs }: StoryState): StoryEvent[] {
  const reached = (stage: StoryStatus): StoryEvent => ({
    event: 'status',
    data: { status: stage, failureReason },
  });
  if (status === 'queued' || status === 'failed') return [reached(status)];

  const events = [reached('queued'), reached('writing')];
  if (draft > 1) events.push({ event: 'reset', data: {} });
  if (title) events.push({ event: 'title', data: { text: title } });
  paragraphs.forEach((text, index) => events.push({ event: 'paragraph', data: { index, text } }));
  if (status !== 'writing') events.push(reached('narrating'));
  if (status === 'ready') events.push(reached('ready'));
  return events;
}

/** What a client that last saw the given event is missing. The last word on a story is always repeated. */
export function eventsAfter(lastEventId: string, state: StoryState): (StoryEvent & { id: string })[] {
  const [, draft, count = 0] = /^(\d+)-(\d+)$/.exec(lastEventId)?.map(Number) ?? [];
  const seen = draft === state.draft ? count : Math.min(count, EVENTS_BEFORE_TEXT);
  const events = history(state).map((event, index) => ({ ...event, id: `${state.draft}-${index + 1}` }));
  return events.slice(hasEnded(state) ? Math.min(seen, events.length - 1) : seen);
}
