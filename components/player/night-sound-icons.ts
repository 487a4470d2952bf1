import type { IconName } from '@/components/ui/icon';
import type { NightSound } from '@/lib/playback/choices';

export const nightSoundIcons: Record<NightSound, IconName> = {
  none: 'music-off',
  rain: 'water-drop',
  ocean: 'waves',
  stream: 'water',
  crickets: 'grass',
  campfire: 'local-fire-department',
  brown: 'graphic-eq',
};
