import { existsSync } from 'node:fs';

import { z } from 'zod';

/** A fault in the set-up. Its message is safe to print, and says what to change. */
export class SetupError extends Error {}

export interface Config {
  databaseUrl: string;
  port: number;
  appSecret: string;
  trustProxy: number;
  storyWorkers: number;
}

const MIN_SECRET_LENGTH = 32;

const wholeNumber = (max: number) => z.coerce.number(`a whole number from 0 to ${max}`).int().min(0).max(max);
const plugInPath = z.string('the path of the plug-in’s module');

/** Each message says what the setting should be. None repeats its value, which may be a secret. */
export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('an address like postgres://user:password@host:5432/layluna')
    .regex(/^postgres(ql)?:\/\//),
  PORT: wholeNumber(65_535).default(3000),
  APP_SECRET: z
    .string(`${MIN_SECRET_LENGTH} or more random characters, as from \`openssl rand -base64 32\``)
    .min(MIN_SECRET_LENGTH),
  STORYTELLER: plugInPath,
  PURCHASE_VERIFIER: plugInPath.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an address like smtps://user:password@host:465' }),
  MAIL_FROM: z.string('a sender like Layluna <hello@example.com>').regex(/^.*\S@\S.*$/),
  TRUST_PROXY: wholeNumber(10).default(0),
  STORY_WORKERS: wholeNumber(256).default(2),
});

type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** The environment, with the gaps filled from `.env` in the working folder. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** A blank setting counts as unset. Every faulty one is named at once. */
export function readSettings<T>(schema: z.ZodType<T>, environment = loadEnvironment()): T {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? 'must be' : 'is missing. Set it to'} ${message}.`;
  });
  throw new SetupError([...new Set(faults)].join('\n'));
}

export function readDatabaseUrl(): string {
  return readSettings(settingsSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
}

export function toConfig(settings: Omit<Settings, 'STORYTELLER' | 'SMTP_URL' | 'MAIL_FROM'>): Config {
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    appSecret: settings.APP_SECRET,
    trustProxy: settings.TRUST_PROXY,
    storyWorkers: settings.STORY_WORKERS,
  };
}
