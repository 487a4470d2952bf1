import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import { useAppNavigation } from './use-app-navigation';
import { usePlayback } from './use-playback';

const useIsHeld = create(() => false);

/** Keeps the story on screen while a parent is doing something with it, such as typing a report. */
export function useHoldStory(isBusy: boolean): void {
  useEffect(() => {
    if (!isBusy) return;
    useIsHeld.setState(true);
    return () => useIsHeld.setState(false);
  }, [isBusy]);
}

/** A screen that shows the playing story moves on with the queue. */
export function useFollowQueue(shownId: string): void {
  const navigation = useAppNavigation();
  const loadedId = usePlayback((state) => state.story?.id);
  const isHeld = useIsHeld();
  const loadedBefore = useRef(loadedId);
  useEffect(() => {
    if (isHeld || loadedId === loadedBefore.current) return;
    if (loadedId && loadedBefore.current === shownId) navigation.setParams({ storyId: loadedId });
    loadedBefore.current = loadedId;
  }, [isHeld, loadedId, navigation, shownId]);
}
