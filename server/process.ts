import { SetupError } from './config';

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

/** Repeated signals are ignored: npm passes on the Ctrl+C that the terminal has already sent. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(), exitWithError);
    });
  }
}
