import { randomUUID } from 'node:crypto';

import { devTransactionId } from '@/dev/dev-transactions';
import type { Language, ProductId } from '@shared/enums';

type HeaderValues = Record<string, string>;

/** Never throws on a status. The body is parsed JSON, text, bytes for audio, or undefined when empty. */
export function apiClient(url: string, accessToken?: string) {
  const raw = (path: string, init: RequestInit = {}) =>
    fetch(url + path, {
      ...init,
      headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...init.headers },
    });

  async function send(method: string, path: string, body?: unknown, headers?: HeaderValues) {
    const response = await raw(path, {
      method,
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = type.startsWith('audio') ? bytes : bytes.toString() || undefined;
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes.toString()) : content,
    };
  }

  const sender = (method: string) => (path: string, body?: unknown, headers?: HeaderValues) =>
    send(method, path, body, headers);

  return {
    fetch: raw,
    send,
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
    /** The same parent, talking to another server. */
    at: (otherUrl: string) => apiClient(otherUrl, accessToken),
    balance: async (): Promise<number> => (await send('GET', '/account')).body.creditBalance,
    buy: (productId: ProductId) =>
      send('POST', '/purchases', {
        productId,
        storeTransactionId: devTransactionId(productId, randomUUID()),
      }),
  };
}

export interface Newcomer {
  email?: string;
  password?: string;
  uiLanguage?: Language;
}

export type Parent = Awaited<ReturnType<typeof signUp>>;

export async function signUp(url: string, newcomer: Newcomer = {}) {
  const { email = `parent-${randomUUID()}@example.com`, password = 'a quiet garden', uiLanguage } = newcomer;
  const { status, body } = await apiClient(url).post('/auth/signup', { email, password, uiLanguage });
  if (status !== 201) throw new Error(`Sign-up answered ${status}: ${JSON.stringify(body)}`);
  const { accessToken, refreshToken }: { accessToken: string; refreshToken: string } = body;
  const client = apiClient(url, accessToken);
  const accountId: string = (await client.get('/account')).body.id;
  return { ...client, email, password, accessToken, refreshToken, accountId };
}
