import type { NewChild } from '@shared/contracts/children';
import type { ContentCheck } from '@shared/contracts/content-checks';

import { ApiError } from '../http/api-error';
import { checkInput } from '../safety/input-check';

/** Throws a 422 that names the request's field and the reason. */
export function requireFitContent(check: ContentCheck, field: string = check.field): void {
  const reason = check.text && checkInput(check);
  if (reason) throw new ApiError('content_rejected', `${field}: not accepted (${reason})`, { field, reason });
}

export function requireFitChild({ name, spokenName, description }: NewChild): void {
  requireFitContent({ field: 'name', text: name });
  requireFitContent({ field: 'name', text: spokenName }, 'spokenName');
  requireFitContent({ field: 'description', text: description, childNames: [name] });
}
