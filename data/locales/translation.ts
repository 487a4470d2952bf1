import type { en } from './en';

/** Every language has `_other`. Which further plural forms it needs is checked by a test. */
type Translated<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translated<English[Key]>;
};

/** What each language's index must satisfy, so that a missing key fails the build. */
export type Translation = Translated<typeof en>;
