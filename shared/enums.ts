export const languages = ['en', 'ar', 'fr', 'es', 'pt', 'de', 'hi', 'zh'] as const;
export type Language = (typeof languages)[number];

export const voices = ['warm', 'soft', 'wise', 'calm', 'friendly'] as const;
export type Voice = (typeof voices)[number];

export const genders = ['boy', 'girl'] as const;
export type Gender = (typeof genders)[number];

export const storyStatuses = ['queued', 'writing', 'narrating', 'ready', 'failed'] as const;
export type StoryStatus = (typeof storyStatuses)[number];

export const failureReasons = [
  'queue_timeout',
  'writing_timeout',
  'writing_failed',
  'output_check',
  'narration_timeout',
  'narration_failed',
] as const;
export type FailureReason = (typeof failureReasons)[number];

export const productIds = ['pack_1', 'pack_5', 'pack_10', 'pack_20'] as const;
export type ProductId = (typeof productIds)[number];
export const packCredits: Record<ProductId, number> = { pack_1: 1, pack_5: 5, pack_10: 10, pack_20: 20 };

export const ledgerReasons = ['free_grant', 'purchase', 'story_spend', 'refund'] as const;
export type LedgerReason = (typeof ledgerReasons)[number];

export const rejectionReasons = [
  'profanity',
  'violence',
  'sexual',
  'contact',
  'sacred_figure',
  'scripture',
] as const;
export type RejectionReason = (typeof rejectionReasons)[number];

export const checkedFields = ['name', 'description', 'theme'] as const;
export type CheckedField = (typeof checkedFields)[number];

export const reportReasons = ['faith', 'frightening', 'unkind', 'language', 'narration', 'other'] as const;
