import type { ContentCheck } from '@shared/contracts/content-checks';

import { sendAuthorised } from './authorised';

/** Rejects with `content_rejected` and its reason when the text may not go into a story. */
export const checkContent = (data: ContentCheck) =>
  sendAuthorised({ method: 'POST', url: '/content-checks', data });
