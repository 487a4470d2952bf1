import type { z } from 'zod';

import {
  type resetCodeSchema,
  type resetPasswordSchema,
  type signupSchema,
  tokensSchema,
} from '@shared/contracts/auth';

import { send } from './http';

const post = (route: string, data: object) => send({ method: 'POST', url: `/auth/${route}`, data });

export const signUp = (form: z.infer<typeof signupSchema>) => post('signup', form).then(tokensSchema.parse);

export const logIn = (form: z.infer<typeof signupSchema>) => post('login', form).then(tokensSchema.parse);

export const logOut = (refreshToken: string) => post('logout', { refreshToken });

export const requestResetCode = (form: z.infer<typeof resetCodeSchema>) => post('reset-code', form);

export const resetPassword = (form: z.infer<typeof resetPasswordSchema>) =>
  post('reset-password', form).then(tokensSchema.parse);
