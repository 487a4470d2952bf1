import { focusManager, onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/lib/offline/query-client';
import { onStoryGone } from '@/lib/offline/story-cache';
import { onSignOut, useSession } from '@/lib/session/session';
import { useUpNext } from '@/lib/stores/up-next';
import { storySchema } from '@shared/contracts/stories';

import { abandonAudio, dropAudio, restoreAudio } from './audio-cache';
import { keepStoryQuietly, tendOfflineStories } from './offline-stories';
import { playback, progressBook, useProgress } from './playback';
import { isActive } from './playback-state';
import { stopPreview } from './preview';
import { noProgress } from './progress-book';
import { syncProgress, watchServerProgress } from './server-progress';

onStoryGone((storyId) => {
  if (playback.store.getState().story?.id === storyId) playback.stop();
  playback.upNext.remove(storyId);
  progressBook.forget(storyId);
  return Promise.allSettled([dropAudio(storyId)]);
});

onSignOut(() => {
  stopPreview();
  playback.stop();
  useUpNext.setState({ stories: [] });
  useProgress.setState(noProgress);
  return abandonAudio();
});

function catchUpWithServer(): void {
  if (!useSession.getState().signedIn || !onlineManager.isOnline()) return;
  void syncProgress();
  void tendOfflineStories();
}

function keepNewFavourites(): void {
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const story = storySchema.safeParse(event.action.data).data;
    if (story?.favourite && story.status === 'ready') void keepStoryQuietly(story.id);
  });
}

/** Call once at launch, after the session and the query cache are restored. It waits for no server. */
export async function startListening(): Promise<void> {
  await Promise.allSettled([useProgress.persist.rehydrate(), useUpNext.persist.rehydrate(), restoreAudio()]);
  watchServerProgress();
  keepNewFavourites();
  playback.store.subscribe((now, before) => isActive(now) && !isActive(before) && stopPreview());
  useSession.subscribe(catchUpWithServer);
  onlineManager.subscribe(catchUpWithServer);
  focusManager.subscribe((focused) => {
    // Nothing else stops a player that has no view when the app leaves the screen.
    if (!focused) return stopPreview();
    playback.check();
    catchUpWithServer();
  });
  catchUpWithServer();
}
