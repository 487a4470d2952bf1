import { z } from 'zod';

import { languages } from '../enums';
import { limits } from '../limits';
import { typedText } from './fields';

const context = z.object({
  language: z.enum(languages).optional(),
  childNames: z.array(typedText(limits.childName)).max(limits.storyChildren.max).optional(),
});

export const contentCheckSchema = z.discriminatedUnion('field', [
  context.extend({ field: z.literal('name'), text: typedText(limits.childName) }),
  context.extend({ field: z.literal('description'), text: typedText(limits.childDescription) }),
  context.extend({ field: z.literal('theme'), text: typedText(limits.theme) }),
]);
export type ContentCheck = z.infer<typeof contentCheckSchema>;
