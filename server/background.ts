import type { Logger } from './logger';

export type Background = ReturnType<typeof createBackground>;

/** Work that goes on after its request is answered, and that a stopping server waits for. */
export function createBackground(log: Logger) {
  const running = new Set<Promise<void>>();
  return {
    run(name: string, work: () => Promise<void>) {
      const task = work()
        .catch((err: unknown) => log.error({ err }, `${name} failed`))
        .finally(() => running.delete(task));
      running.add(task);
    },
    finish: () => Promise.all(running),
  };
}
