export const speeds = [0.75, 1, 1.25, 1.5] as const;

/** Minutes; zero is off. */
export const sleepLengths = [0, 5, 10, 15, 20, 30, 45, 60] as const;

export const bundledSounds = ['rain', 'ocean', 'stream', 'crickets', 'campfire', 'brown'] as const;
export type BundledSound = (typeof bundledSounds)[number];
export type NightSound = BundledSound | 'none';

export const SKIP_SEC = 15;
