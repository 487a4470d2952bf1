import { readSettings, settingsSchema, toConfig } from './config';
import { createSmtpMailer } from './mail/smtp-mailer';
import { loadPurchaseVerifier, loadStoryteller } from './plug-ins';
import { exitWithError, stopOnSignal } from './process';
import { startServer } from './start';

async function main() {
  const settings = readSettings(settingsSchema);
  const server = await startServer({
    config: toConfig(settings),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    purchaseVerifier: settings.PURCHASE_VERIFIER
      ? await loadPurchaseVerifier(settings.PURCHASE_VERIFIER)
      : undefined,
    storyteller: await loadStoryteller(settings.STORYTELLER),
    // The build puts them beside this file's bundle.
    migrations: new URL('migrations', import.meta.url),
  });
  stopOnSignal(server.stop);
}

main().catch(exitWithError);
