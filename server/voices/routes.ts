import { z } from 'zod';

import { namePreviewSchema, voicePreviewSchema } from '@shared/contracts/voices';
import { voices } from '@shared/enums';

import { requireFitContent } from '../children/fit-content';
import { type Route, route } from '../http/route';
import type { Narrator } from '../narration/narrator';
import type { Platform } from '../platform';
import { createPreviews } from './previews';

const voiceParams = z.object({ voice: z.enum(voices) });

export function voiceRoutes(platform: Platform, narrator: Narrator): Route[] {
  const previews = createPreviews(platform, narrator);
  return [
    route({
      method: 'post',
      path: '/voices/:voice/preview',
      summary: 'Hear ten seconds of a voice',
      params: voiceParams,
      body: voicePreviewSchema,
      sends: 'audio/mpeg',
      rateLimit: 'voicePreview',
      async handle({ params, body, response }) {
        const mp3 = await previews.ofVoice(params.voice, body.language);
        response.type('audio/mpeg').send(mp3);
      },
    }),
    route({
      method: 'post',
      path: '/voices/:voice/name-preview',
      summary: 'Hear how a voice says a name',
      params: voiceParams,
      body: namePreviewSchema,
      sends: 'audio/mpeg',
      errors: ['content_rejected'],
      rateLimit: 'namePreview',
      async handle({ params, body, response }) {
        requireFitContent({ field: 'name', text: body.spokenName }, 'spokenName');
        const mp3 = await previews.ofName(params.voice, body.language, body.spokenName);
        response.type('audio/mpeg').send(mp3);
      },
    }),
  ];
}
