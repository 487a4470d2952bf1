export const limits = {
  childName: { min: 1, max: 30 },
  childAge: { min: 1, max: 14 },
  childDescription: { min: 0, max: 200 },
  spokenName: { min: 0, max: 40 },
  theme: { min: 0, max: 300 },
  reportNote: { min: 0, max: 500 },
  search: { min: 0, max: 100 },
  password: { min: 8, max: 128 },
  storyChildren: { min: 1, max: 4 },
  storyValues: { min: 1, max: 3 },
  storyWords: { min: 500, max: 900 },
} as const;

export const FREE_CREDITS = 3;
export const STORY_COST = 1;
export const MAILED_CODE_DIGITS = 6;
export const MAILED_CODE_MINUTES = 10;
