import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const MAX_CAUSES = 4;

/**
 * An error's kind, code and place. Its message is left out on purpose: database, mail and
 * storyteller errors quote the address, name or story that they choked on.
 */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error && /^\w{1,40}$/.test(String(error.code)) ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm),
    cause:
      error.cause !== undefined && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

/** Log an error as `log.error({ err }, 'what failed')`. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      serializers: { err: (error) => describeError(error) },
      hooks: {
        // Without a message of its own, a line would take the error's.
        logMethod([details, message], write) {
          if (typeof details === 'string') write.call(this, {}, details);
          else write.call(this, details, message ?? 'no message');
        },
      },
    },
    destination,
  );
}
