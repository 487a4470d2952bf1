import { fork } from 'node:child_process';
import { addAbortSignal, Readable } from 'node:stream';

import { raceSignal } from 'race-signal';

import type { Call, Order, Report, Service } from './protocol';

export interface Options<S extends Service> {
  /** As in "The writer stopped". */
  name: string;
  entry: URL;
  setup: S['setup'];
  /** How long a cancelled call may go on before the process is killed and replaced. */
  graceMs: number;
}

export interface ModelProcess<S extends Service> {
  info: S['info'];
  call: Call<S>;
  close(): Promise<void>;
}

/** One life of the process, from loading its model to its exit. */
async function launch<S extends Service>({ name, entry, setup, graceMs }: Options<S>, onExit: () => void) {
  const child = fork(entry, [JSON.stringify(setup)], {
    serialization: 'advanced',
    execArgv: [],
    // ONNX Runtime reports its use to its maker unless this is set before it loads.
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
  const exited = new Promise((resolve) => child.once('close', resolve));
  const calls = new Map<number, { pieces: Readable; end(error?: string): void }>();
  let lastId = 0;

  // A send fails only when the process has gone, and its exit reports that.
  const send = (order: Order<S>) => child.send(order, () => undefined);
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }

  const info = await new Promise<S['info']>((resolve, reject) => {
    const refuse = (cause: unknown) => reject(new Error(`${name} could not start: ${String(cause)}`));
    child.on('error', refuse).once('exit', (code, signal) => refuse(signal ?? `exit code ${code}`));
    child.on('message', (report: Report<S>) => {
      if (report.type === 'ready') resolve(report.info);
      else if (report.type === 'piece') calls.get(report.id)?.pieces.push(report.piece);
      else if (report.type === 'broken') {
        refuse(report.error);
        void kill();
      }
      // The calls of a killed process end with its exit, so that nobody is sent to it meanwhile.
      else if (!child.killed) calls.get(report.id)?.end(report.error);
    });
  });

  child.once('exit', (code, signal) => {
    onExit();
    for (const call of calls.values()) call.end(`its process stopped (${signal ?? code})`);
  });

  function begin(request: S['request']) {
    const id = ++lastId;
    const pieces = new Readable({ objectMode: true, read: () => undefined });
    const ended = new Promise<void>((resolve) => {
      calls.set(id, {
        pieces,
        end(error) {
          calls.delete(id);
          if (error === undefined) pieces.push(null);
          else pieces.destroy(new Error(`${name} failed: ${error}`));
          resolve();
        },
      });
    });
    send({ type: 'call', id, request });

    async function stop() {
      if (!calls.has(id)) return;
      send({ type: 'cancel', id });
      const patience = setTimeout(() => void kill(), graceMs);
      await ended;
      clearTimeout(patience);
    }
    return { pieces, stop };
  }

  return { info, begin, kill };
}

/** Runs a model in a child process. A crash fails the calls in flight, and the process comes back. */
export async function startModelProcess<S extends Service>(options: Options<S>): Promise<ModelProcess<S>> {
  let life: ReturnType<typeof launch<S>> | undefined;
  let stopping: Promise<unknown> = Promise.resolve();
  let closed = false;

  function revive() {
    life = launch(options, () => void (closed || revive()));
    // A start that failed is tried again by the next call, not in a loop.
    life.catch(() => (life = undefined));
    return life;
  }

  const { info } = await revive();

  return {
    info,
    async *call(request, signal) {
      await raceSignal(stopping, signal);
      if (closed) throw new Error(`${options.name} is closed.`);
      const { pieces, stop } = (await raceSignal(life ?? revive(), signal)).begin(request);
      try {
        yield* addAbortSignal(signal, pieces);
      } catch (error) {
        signal.throwIfAborted();
        throw error;
      } finally {
        const stopped = stop();
        stopping = stopping.then(() => stopped);
      }
    },
    async close() {
      closed = true;
      await life?.then(({ kill }) => kill()).catch(() => undefined);
    },
  };
}
