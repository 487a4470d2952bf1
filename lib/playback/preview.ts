import { create } from 'zustand';

import { getNamePreview, getVoicePreview } from '@/lib/api/audio';
import { useLocalSettings } from '@/lib/stores/local-settings';
import type { Language, Voice } from '@shared/enums';

import { audioFile } from './audio-cache';
import type { BundledSound } from './choices';
import { clamp } from './clamp';
import { nightSoundUri } from './night-sound-files';
import { playback } from './playback';
import { Track } from './track';

const NIGHT_PREVIEW_SEC = 10;
const NIGHT_FADE_OUT_SEC = 2;

export type Clip =
  | { kind: 'voice'; voice: Voice; language: Language }
  | { kind: 'name'; voice: Voice; language: Language; spokenName: string }
  | { kind: 'night'; sound: BundledSound };

interface PreviewState {
  clipKey: string | null;
  status: 'idle' | 'loading' | 'playing';
  progress: number;
  error: unknown;
}

const silent: PreviewState = { clipKey: null, status: 'idle', progress: 0, error: null };

export const usePreviewState = create<PreviewState>(() => silent);

let track: Track | undefined;
/** A file is named by its place in this list, so that no child's name becomes a file name. */
const heardKeys: string[] = [];

export function keyOf(clip: Clip): string {
  if (clip.kind === 'night') return clip.sound;
  return [clip.voice, clip.language, clip.kind === 'name' ? clip.spokenName : ''].join('/');
}

function uriOf(clip: Clip): Promise<string> {
  if (clip.kind === 'night') return nightSoundUri(clip.sound);
  if (!heardKeys.includes(keyOf(clip))) heardKeys.push(keyOf(clip));
  const { voice, language } = clip;
  return audioFile(`preview-${heardKeys.indexOf(keyOf(clip))}.mp3`, (signal) =>
    clip.kind === 'voice'
      ? getVoicePreview(voice, { language }, signal)
      : getNamePreview(voice, { language, spokenName: clip.spokenName }, signal),
  );
}

function volumeOf(clip: Clip, positionSec: number): number {
  if (clip.kind !== 'night') return 1;
  const fadeOut = clamp((NIGHT_PREVIEW_SEC - positionSec) / NIGHT_FADE_OUT_SEC);
  return useLocalSettings.getState().nightSoundVolume * fadeOut;
}

export function stopPreview(): void {
  track?.release();
  track = undefined;
  usePreviewState.setState(silent);
}

export function playPreview(clip: Clip): void {
  stopPreview();
  // A night sound can be tried under the story without breaking it off. A second voice cannot.
  if (clip.kind !== 'night') playback.pause();
  usePreviewState.setState({ clipKey: keyOf(clip), status: 'loading' });
  track = new Track(
    { uri: uriOf(clip) },
    {
      onTick(playing) {
        const lengthSec = clip.kind === 'night' ? NIGHT_PREVIEW_SEC : playing.durationSec;
        if (playing.positionSec >= lengthSec) return stopPreview();
        playing.setVolume(volumeOf(clip, playing.positionSec));
        usePreviewState.setState({ status: 'playing', progress: playing.positionSec / lengthSec });
      },
      onPlay: stopPreview,
      onPause: stopPreview,
      onEnd: stopPreview,
      onError: (_, error) => usePreviewState.setState({ ...silent, error }),
    },
  );
  track.setVolume(volumeOf(clip, 0));
  track.play();
}
