import { z } from 'zod';

import { languages, voices } from '../enums';
import {
  currentPasswordField,
  emailField,
  idField,
  mailedCodeField,
  newPasswordField,
  timestampField,
} from './fields';

export const accountSchema = z.object({
  id: idField,
  authSubject: z.string().describe('The e-mail address that signs in.'),
  createdAt: timestampField,
  uiLanguage: z.enum(languages),
  defaultVoice: z.enum(voices),
  defaultStoryLanguage: z.enum(languages),
  creditBalance: z.int().min(0),
  freeCreditsGranted: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountChangeSchema = accountSchema
  .pick({ uiLanguage: true, defaultVoice: true, defaultStoryLanguage: true })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordField,
  password: newPasswordField,
});

export const emailCodeSchema = z.object({ email: emailField, currentPassword: currentPasswordField });

export const emailChangeSchema = z.object({ email: emailField, code: mailedCodeField });
