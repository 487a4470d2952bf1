import { latestProgressSchema, progressSchema, type ProgressUpdate } from '@shared/contracts/progress';

import { sendAuthorised } from './authorised';

export const saveProgress = (storyId: string, data: ProgressUpdate) =>
  sendAuthorised({ method: 'PUT', url: `/stories/${storyId}/progress`, data }).then(progressSchema.parse);

export async function getLatestProgress(signal?: AbortSignal) {
  const body = await sendAuthorised({ url: '/progress/latest', signal });
  return body ? latestProgressSchema.parse(body) : null;
}
