import { z } from 'zod';

import { languages } from '../enums';
import { limits } from '../limits';
import { typedText } from './fields';

export const voicePreviewSchema = z.object({ language: z.enum(languages) });

export const namePreviewSchema = voicePreviewSchema.extend({
  spokenName: typedText({ ...limits.spokenName, min: 1 }),
});
