import { childListSchema, childSchema, type NewChild } from '@shared/contracts/children';

import { sendAuthorised } from './authorised';

export const listChildren = async (signal?: AbortSignal) =>
  childListSchema.parse(await sendAuthorised({ url: '/children', signal })).items;

export const addChild = (data: NewChild) =>
  sendAuthorised({ method: 'POST', url: '/children', data }).then(childSchema.parse);

export const changeChild = (childId: string, data: NewChild) =>
  sendAuthorised({ method: 'PATCH', url: `/children/${childId}`, data }).then(childSchema.parse);

export const deleteChild = (childId: string) =>
  sendAuthorised({ method: 'DELETE', url: `/children/${childId}` });
