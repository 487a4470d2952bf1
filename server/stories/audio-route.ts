import { pipeline } from 'node:stream/promises';

import type { Request } from 'express';

import { ApiError } from '../http/api-error';
import { idParams } from '../http/id-params';
import { type Route, route } from '../http/route';
import type { Platform } from '../platform';
import { openAudioStore } from './audio-store';

/** Nothing when the whole file is to be sent, which is also a fair answer to several ranges at once. */
function wantedRange(request: Request, size: number, etag: string) {
  if ((request.get('If-Range') ?? etag) !== etag) return undefined;
  const ranges = request.range(size, { combine: true });
  if (typeof ranges === 'number' || (ranges && ranges.type.toLowerCase() !== 'bytes')) {
    throw new ApiError('bad_range', `Ask for bytes between 0 and ${size - 1}.`, {
      headers: { 'Content-Range': `bytes */${size}` },
    });
  }
  return ranges?.length === 1 ? ranges[0] : undefined;
}

export function audioRoute(platform: Platform): Route {
  const audio = openAudioStore(platform);
  return route({
    method: 'get',
    path: '/stories/:id/audio',
    summary: 'Download the narration, whole or by Range',
    params: idParams,
    sends: 'audio/mpeg',
    errors: ['story_not_ready', 'bad_range'],
    async handle({ params: { id }, accountId, request, response }) {
      const size = await audio.byteLength(accountId, id);
      // A story's audio never changes.
      const etag = `"${id}"`;
      const range = wantedRange(request, size, etag);
      const { start, end } = range ?? { start: 0, end: size - 1 };

      response
        .type('audio/mpeg')
        .set({ 'Accept-Ranges': 'bytes', 'Content-Length': end + 1 - start, ETag: etag });
      if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
      if (request.method === 'HEAD') response.end();
      else {
        await pipeline(audio.read(id, { start, end }), response).catch((err: NodeJS.ErrnoException) => {
          // Players hang up whenever they seek.
          if (err.code !== 'ERR_STREAM_PREMATURE_CLOSE')
            platform.log.warn({ err, storyId: id }, 'audio was cut short');
        });
      }
    },
  });
}
