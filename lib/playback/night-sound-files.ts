import { Asset } from 'expo-asset';

import brown from '@/assets/sounds/brown.mp3';
import campfire from '@/assets/sounds/campfire.mp3';
import crickets from '@/assets/sounds/crickets.mp3';
import ocean from '@/assets/sounds/ocean.mp3';
import rain from '@/assets/sounds/rain.mp3';
import stream from '@/assets/sounds/stream.mp3';

import type { BundledSound } from './choices';

const assets: Record<BundledSound, number> = { rain, ocean, stream, crickets, campfire, brown };

export async function nightSoundUri(sound: BundledSound): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assets[sound]).downloadAsync();
  return localUri ?? uri;
}
