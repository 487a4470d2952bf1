import { z } from 'zod';

import { failureReasons, genders, languages, reportReasons, storyStatuses, voices } from '../enums';
import { limits } from '../limits';
import { distinctList, idField, timestampField, typedText } from './fields';

const catalogueId = z.string().max(64);

export const newStorySchema = z.object({
  childIds: distinctList(idField, limits.storyChildren),
  valueIds: distinctList(catalogueId, limits.storyValues),
  challengeId: catalogueId.nullish(),
  theme: typedText(limits.theme).nullish(),
  language: z.enum(languages),
  voice: z.enum(voices),
  sequelOf: idField.nullish().describe('The finished story that this one continues.'),
});
export type NewStory = z.infer<typeof newStorySchema>;

export const storySummarySchema = z.object({
  id: idField,
  accountId: idField,
  title: z.string().describe('Empty until it is written, and in a failed story.'),
  childIds: z.array(idField),
  childSnapshot: z.array(z.object({ name: z.string(), age: z.int(), gender: z.enum(genders) })),
  valueIds: z.array(catalogueId),
  challengeId: catalogueId.nullable(),
  theme: z.string().nullable(),
  language: z.enum(languages),
  voice: z.enum(voices),
  audioUrl: z.string().nullable().describe('A path on this API, once the story is ready.'),
  durationSec: z.int().nullable(),
  status: z.enum(storyStatuses),
  failureReason: z.enum(failureReasons).nullable(),
  createdAt: timestampField,
  positionSec: z.int(),
  paragraphCount: z.int().describe('Deleting an unfinished story refunds it only while this is 0.'),
  favourite: z.boolean(),
  sequelOf: idField.nullable(),
});
export type StorySummary = z.infer<typeof storySummarySchema>;

const storyLink = storySummarySchema.pick({ id: true, title: true });

export const storySchema = storySummarySchema.extend({
  text: z.string().describe('The paragraphs, joined by blank lines.'),
  paragraphStartsSec: z.array(z.number()).describe('Where each paragraph starts in the audio.'),
  previousPart: storyLink.nullable(),
  nextParts: z.array(storyLink),
});
export type Story = z.infer<typeof storySchema>;

export const storyListQuerySchema = z.object({
  q: typedText(limits.search).optional(),
  cursor: z.string().max(200).optional(),
  favourite: z.stringbool().optional(),
});

export const storyPageSchema = z.object({
  items: z.array(storySummarySchema),
  nextCursor: z.string().optional(),
});
export type StoryPage = z.infer<typeof storyPageSchema>;

export const storyChangeSchema = storySummarySchema.pick({ favourite: true });

export const storyEventSchema = z.discriminatedUnion('event', [
  z.object({
    event: z.literal('status'),
    data: storySummarySchema.pick({ status: true, failureReason: true }),
  }),
  z.object({ event: z.literal('title'), data: z.object({ text: z.string() }) }),
  z.object({ event: z.literal('paragraph'), data: z.object({ index: z.int(), text: z.string() }) }),
  z.object({ event: z.literal('reset'), data: z.object({}) }),
]);
export type StoryEvent = z.infer<typeof storyEventSchema>;

export const newReportSchema = z.object({
  reason: z.enum(reportReasons),
  note: typedText(limits.reportNote).default(''),
});
export type NewReport = z.infer<typeof newReportSchema>;
