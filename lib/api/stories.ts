import { type NewReport, type NewStory, storyPageSchema, storySchema } from '@shared/contracts/stories';

import { sendAuthorised } from './authorised';

export const listStories = (
  params: { q?: string; favourite?: true; cursor?: string },
  signal?: AbortSignal,
) => sendAuthorised({ url: '/stories', params, signal }).then(storyPageSchema.parse);

export const getStory = (storyId: string, signal?: AbortSignal) =>
  sendAuthorised({ url: `/stories/${storyId}`, signal }).then(storySchema.parse);

export const createStory = (data: NewStory, idempotencyKey: string) =>
  sendAuthorised({
    method: 'POST',
    url: '/stories',
    data,
    headers: { 'Idempotency-Key': idempotencyKey },
  }).then(storySchema.parse);

export const setFavourite = (storyId: string, favourite: boolean) =>
  sendAuthorised({ method: 'PATCH', url: `/stories/${storyId}`, data: { favourite } }).then(
    storySchema.parse,
  );

export const deleteStory = (storyId: string) =>
  sendAuthorised({ method: 'DELETE', url: `/stories/${storyId}` });

export const reportStory = (storyId: string, data: NewReport) =>
  sendAuthorised({ method: 'POST', url: `/stories/${storyId}/reports`, data });
