/** What a model process is set up with, says of itself when ready, is asked, and answers piece by piece. */
export interface Service {
  setup: unknown;
  info: unknown;
  request: unknown;
  piece: unknown;
}

export type Order<S extends Service> =
  { type: 'call'; id: number; request: S['request'] } | { type: 'cancel'; id: number };

export type Report<S extends Service> =
  | { type: 'ready'; info: S['info'] }
  | { type: 'broken'; error: string }
  | { type: 'piece'; id: number; piece: S['piece'] }
  | { type: 'end'; id: number; error?: string };

export type Call<S extends Service> = (
  request: S['request'],
  signal: AbortSignal,
) => AsyncIterable<S['piece']>;

export const describeError = (error: unknown) => (error instanceof Error ? error.message : String(error));
