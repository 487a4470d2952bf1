import { z } from 'zod';

import { genders } from '../enums';
import { limits } from '../limits';
import { idField, timestampField, typedNumber, typedText } from './fields';

const childFields = z.object({
  name: typedText(limits.childName),
  age: typedNumber(limits.childAge),
  gender: z.enum(genders, 'required'),
  description: typedText(limits.childDescription),
  spokenName: typedText(limits.spokenName),
});

export const newChildSchema = childFields.extend({
  description: childFields.shape.description.default(''),
  spokenName: childFields.shape.spokenName.default(''),
});
export type NewChild = z.infer<typeof newChildSchema>;

export const childChangeSchema = childFields.partial();

export const childSchema = z.object({
  id: idField,
  accountId: idField,
  name: z.string(),
  age: z.int(),
  gender: z.enum(genders),
  description: z.string(),
  spokenName: z.string().describe('How the narrator says the name. Empty means as it is written.'),
  createdAt: timestampField,
  updatedAt: timestampField,
});
export type Child = z.infer<typeof childSchema>;

export const childListSchema = z.object({ items: z.array(childSchema) });
