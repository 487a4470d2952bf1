import { setImmediate } from 'node:timers/promises';

import { type Call, describeError, type Order, type Report, type Service } from './protocol';

/** The child's side of a model process: loads the model, then answers calls until the parent goes. */
export async function serve<S extends Service>(
  load: (setup: S['setup']) => Promise<{ info: S['info']; answer: Call<S> }>,
): Promise<void> {
  const report = (message: Report<S>) => process.send?.(message);
  const running = new Map<number, AbortController>();

  process.on('disconnect', () => process.exit());
  // A stop signal reaches the whole process group, and the server still has stories to finish.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

  async function run(answer: Call<S>, id: number, request: S['request']) {
    const call = new AbortController();
    running.set(id, call);
    try {
      for await (const piece of answer(request, call.signal)) {
        report({ type: 'piece', id, piece });
        // Lets a cancellation in, even when the model blocks the event loop.
        await setImmediate();
        if (call.signal.aborted) break;
      }
      report({ type: 'end', id });
    } catch (error) {
      report({ type: 'end', id, error: describeError(error) });
    } finally {
      running.delete(id);
    }
  }

  try {
    const { info, answer } = await load(JSON.parse(process.argv[2] ?? ''));
    process.on('message', (order: Order<S>) => {
      if (order.type === 'call') void run(answer, order.id, order.request);
      else running.get(order.id)?.abort();
    });
    report({ type: 'ready', info });
  } catch (error) {
    report({ type: 'broken', error: describeError(error) });
  }
}
