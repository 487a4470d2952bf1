import { useEffect, useState } from 'react';

import { followStory } from '@/lib/api/story-stream';
import { dropStory, refreshStory } from '@/lib/offline/story-cache';
import type { StoryEvent } from '@shared/contracts/stories';
import type { FailureReason, StoryStatus } from '@shared/enums';

interface StoryProgress {
  storyId: string;
  status: StoryStatus;
  failureReason: FailureReason | null;
  title: string;
  paragraphs: string[];
  /** The story has been deleted. */
  gone: boolean;
}

const NO_TEXT = { title: '', paragraphs: [] };

const start = (storyId: string): StoryProgress => ({
  ...NO_TEXT,
  storyId,
  status: 'queued',
  failureReason: null,
  gone: false,
});

function advance(progress: StoryProgress, { event, data }: StoryEvent): StoryProgress {
  switch (event) {
    case 'status':
      return { ...progress, ...data, ...(data.status === 'failed' && NO_TEXT) };
    case 'title':
      return { ...progress, title: data.text };
    case 'paragraph':
      return { ...progress, paragraphs: [...progress.paragraphs.slice(0, data.index), data.text] };
    case 'reset':
      return { ...progress, ...NO_TEXT };
  }
}

/** A story as it is being written. A dropped connection only pauses it. */
export function useStoryStream(storyId: string): StoryProgress {
  const [progress, setProgress] = useState(() => start(storyId));

  useEffect(() => {
    let latest = start(storyId);
    return followStory(storyId, {
      onEvent(event) {
        latest = advance(latest, event);
        setProgress(latest);
        if (event.event === 'status' && ['ready', 'failed'].includes(latest.status)) refreshStory(storyId);
      },
      onGone() {
        setProgress({ ...latest, gone: true });
        dropStory(storyId);
      },
    });
  }, [storyId]);

  return progress.storyId === storyId ? progress : start(storyId);
}
