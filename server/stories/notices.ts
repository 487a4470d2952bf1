import { sql } from 'drizzle-orm';

import type { Platform } from '../platform';
import { inBackground, pause } from './timers';

const CHANNEL = 'story_changed';
const LISTEN = `listen ${CHANNEL}`;
const RECONNECT_MS = 1000;
/** A connection that died without a word is only found by using it. */
const PING_MS = 15_000;

/**
 * Tells every process that a story changed. Call it after the commit: notices inside transactions
 * make them commit one at a time. A lost notice only delays a stream until its next poll.
 */
export async function announce({ db, log }: Platform, storyId: string): Promise<void> {
  await db
    .execute(sql`select pg_notify(${CHANNEL}, ${storyId})`)
    .catch((err: unknown) => log.warn({ err, storyId }, 'could not announce a change'));
}

interface Listener {
  onChange(storyId: string): void;
  /** Whatever changed while there was no connection was not heard. */
  onConnect(): void;
}

export function listenForChanges({ openPool, log }: Platform, { onChange, onConnect }: Listener) {
  const pool = openPool(1).$client;

  async function listenUntilLost(stopping: AbortSignal) {
    const client = await pool.connect();
    const lost = new AbortController();
    const ended = AbortSignal.any([stopping, lost.signal]);
    client.on('error', () => lost.abort());
    client.on('notification', ({ payload = '' }) => onChange(payload));
    try {
      await client.query(LISTEN);
      onConnect();
      while (await pause(PING_MS, ended)) await client.query(LISTEN);
    } finally {
      client.release(true);
    }
  }

  return inBackground(async (stopping) => {
    do {
      await listenUntilLost(stopping).catch((err: unknown) => log.warn({ err }, 'not hearing story changes'));
    } while (await pause(RECONNECT_MS, stopping));
  });
}
