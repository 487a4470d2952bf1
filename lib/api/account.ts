import type { z } from 'zod';

import {
  type AccountChange,
  accountSchema,
  type emailChangeSchema,
  type emailCodeSchema,
  type passwordChangeSchema,
} from '@shared/contracts/account';
import { tokensSchema } from '@shared/contracts/auth';

import { sendAuthorised } from './authorised';

/** Exporting or deleting reads every story of the account. */
const WHOLE_ACCOUNT_TIMEOUT_MS = 120_000;

export const getAccount = (signal?: AbortSignal) =>
  sendAuthorised({ url: '/account', signal }).then(accountSchema.parse);

export const changeAccount = (data: AccountChange) =>
  sendAuthorised({ method: 'PATCH', url: '/account', data }).then(accountSchema.parse);

export const deleteAccount = () =>
  sendAuthorised({ method: 'DELETE', url: '/account', timeout: WHOLE_ACCOUNT_TIMEOUT_MS });

export const exportAccount = () =>
  sendAuthorised({ url: '/account/export', timeout: WHOLE_ACCOUNT_TIMEOUT_MS });

export const changePassword = (data: z.infer<typeof passwordChangeSchema>) =>
  sendAuthorised({ method: 'POST', url: '/account/password', data }).then(tokensSchema.parse);

export const requestEmailCode = (data: z.infer<typeof emailCodeSchema>) =>
  sendAuthorised({ method: 'POST', url: '/account/email-code', data });

export const changeEmail = (data: z.infer<typeof emailChangeSchema>) =>
  sendAuthorised({ method: 'POST', url: '/account/email', data }).then(accountSchema.parse);
