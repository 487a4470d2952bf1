import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { saveProgress } from '@/lib/api/progress';
import { i18n } from '@/lib/i18n/i18n';
import { storeStorage } from '@/lib/offline/storage';
import { dropStory } from '@/lib/offline/story-cache';
import { useLocalSettings } from '@/lib/stores/local-settings';
import { useUpNext } from '@/lib/stores/up-next';
import { storySummarySchema } from '@shared/contracts/stories';

import { PlaybackController } from './controller';
import { nightSoundUri } from './night-sound-files';
import { distrustAudio, keepStory } from './offline-stories';
import { noProgress, ProgressBook, type ProgressState, resumeSecIn } from './progress-book';

export const useProgress = create<ProgressState>()(
  persist(() => noProgress, {
    name: 'progress',
    storage: storeStorage('account'),
    skipHydration: true,
    // It is written every ten seconds, so the story's text is left out.
    partialize: ({ places, latest }) => ({ places, latest: latest && storySummarySchema.parse(latest) }),
  }),
);

export const progressBook: ProgressBook = new ProgressBook(useProgress, {
  save: saveProgress,
  onMoved: (storyId) => playback.catchUp(storyId),
  onGone: dropStory,
});

/** The app's one controller. */
export const playback = new PlaybackController({
  settings: useLocalSettings,
  upNext: useUpNext,
  storySource: ({ id, title }) => ({ uri: keepStory(id), title, onUnplayable: () => distrustAudio(id) }),
  nightSource: (sound) => ({ uri: nightSoundUri(sound), title: i18n.t(`player:nightSound.names.${sound}`) }),
  resumeSec: (story) => resumeSecIn(useProgress.getState(), story),
  record: (story, positionSec) => progressBook.record(story, positionSec),
});
