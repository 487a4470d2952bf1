import type { Language, Voice } from '@shared/enums';

import { sendAuthorised } from './authorised';
import type { ApiRequest } from './http';

/** A story is a few megabytes, and a preview may have to be spoken first. */
const AUDIO_TIMEOUT_MS = 120_000;

async function download(request: ApiRequest) {
  return new Uint8Array(
    await sendAuthorised<ArrayBuffer>({ ...request, responseType: 'arraybuffer', timeout: AUDIO_TIMEOUT_MS }),
  );
}

export const getStoryAudio = (storyId: string, signal?: AbortSignal) =>
  download({ url: `/stories/${storyId}/audio`, signal });

export const getVoicePreview = (voice: Voice, data: { language: Language }, signal?: AbortSignal) =>
  download({ method: 'POST', url: `/voices/${voice}/preview`, data, signal });

export const getNamePreview = (
  voice: Voice,
  data: { language: Language; spokenName: string },
  signal?: AbortSignal,
) => download({ method: 'POST', url: `/voices/${voice}/name-preview`, data, signal });
