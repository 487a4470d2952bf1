import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/lib/offline/storage';
import type { PlaybackSettings } from '@/lib/playback/playback-state';

interface LocalSettings extends PlaybackSettings {
  /** A step from 1 to 5. */
  textSize: number;
  nightMode: boolean;
}

const defaults: LocalSettings = {
  textSize: 3,
  nightMode: true,
  speed: 1,
  sleepMinutes: 0,
  nightSound: 'none',
  nightSoundVolume: 0.6,
};

/** They belong to the phone, so they outlive a sign-out. */
export const useLocalSettings = create<LocalSettings>()(
  persist(() => defaults, { name: 'local-settings', storage: storeStorage('device') }),
);

export function changeLocalSettings(change: Partial<LocalSettings>): void {
  useLocalSettings.setState(change);
}
