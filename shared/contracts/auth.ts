import { z } from 'zod';

import { languages } from '../enums';
import { currentPasswordField, emailField, mailedCodeField, newPasswordField } from './fields';

export const signupSchema = z.object({
  email: emailField,
  password: newPasswordField,
  uiLanguage: z.enum(languages).optional(),
});

export const loginSchema = signupSchema.extend({ password: currentPasswordField });

export const refreshSchema = z.object({ refreshToken: z.string().regex(/^[!-~]{1,512}$/, 'bad_characters') });

export const resetCodeSchema = z.object({ email: emailField });

export const resetPasswordSchema = z.object({
  email: emailField,
  code: mailedCodeField,
  password: newPasswordField,
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
