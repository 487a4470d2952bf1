import { loadEnvironment, readSettings, settingsSchema, toConfig } from '@/server/config';
import { createLogger } from '@/server/logger';
import { loadStoryteller } from '@/server/plug-ins';
import { startServer } from '@/server/start';

import createSampleStoryteller from '../storyteller/sample-storyteller';
import { devCors } from './dev-cors';
import { createDatabaseIfMissing, devDatabaseUrl } from './dev-database';
import { devVerifier } from './dev-verifier';
import { seedIfMissing } from './seed';
import { terminalMailer } from './terminal-mailer';

const devSettingsSchema = settingsSchema
  .omit({ SMTP_URL: true, MAIL_FROM: true })
  .partial({ STORYTELLER: true })
  .extend({
    APP_SECRET: settingsSchema.shape.APP_SECRET.default('a secret for development and nothing else'),
  });

export async function startDevServer(chosenPlugIn?: string) {
  const settings = readSettings(devSettingsSchema, { ...loadEnvironment(), DATABASE_URL: devDatabaseUrl() });
  const config = toConfig(settings);
  const log = createLogger().child({}, { level: 'warn' });
  await createDatabaseIfMissing(config.databaseUrl);
  await seedIfMissing(config, log);

  const plugIn = chosenPlugIn ?? settings.STORYTELLER;
  const server = await startServer({
    config,
    log,
    storyteller: await (plugIn ? loadStoryteller(plugIn) : createSampleStoryteller()),
    mailer: terminalMailer,
    purchaseVerifier: devVerifier,
    middleware: [devCors],
  });
  return { ...server, plugIn };
}
