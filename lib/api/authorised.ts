import { endSession, useSession } from '@/lib/session/session';
import { currentTokens, replaceTokens, saveTokens } from '@/lib/session/tokens';
import { type Tokens, tokensSchema } from '@shared/contracts/auth';

import { ApiError, hasCode } from './api-error';
import { type ApiRequest, send } from './http';

const refreshes = new WeakMap<Tokens, Promise<void>>();

async function refresh(expired: Tokens): Promise<void> {
  try {
    const data = { refreshToken: expired.refreshToken };
    const fresh = tokensSchema.parse(await send({ method: 'POST', url: '/auth/refresh', data }));
    if (currentTokens() === expired) await replaceTokens(fresh);
  } catch (error) {
    // Only a definite refusal ends the session. A timeout or a 5xx never does.
    if (!hasCode(error, 'invalid_refresh_token')) throw error;
    if (currentTokens() === expired) await endSession('expired');
  }
}

/** Every request that was refused with the same tokens waits for the same refresh. */
function refreshOnce(expired: Tokens): Promise<void> {
  const running = refreshes.get(expired) ?? refresh(expired).finally(() => refreshes.delete(expired));
  refreshes.set(expired, running);
  return running;
}

/** Runs `attempt` with the bearer header, and once more after a refresh if the server refuses the token. */
export async function withBearer<Result>(
  attempt: (header: { Authorization: string }) => Promise<Result>,
): Promise<Result> {
  const session = useSession.getState();
  const tokensOfThisSession = () => {
    const tokens = currentTokens();
    if (!tokens || useSession.getState() !== session) throw new ApiError('unauthorized');
    return tokens;
  };
  const attemptWith = async ({ accessToken }: Tokens) => {
    const result = await attempt({ Authorization: `Bearer ${accessToken}` });
    // An answer that outlives its session must not reach the next account's cache.
    tokensOfThisSession();
    return result;
  };

  void saveTokens();
  const first = tokensOfThisSession();
  try {
    return await attemptWith(first);
  } catch (error) {
    if (!hasCode(error, 'unauthorized')) throw error;
    if (tokensOfThisSession() === first) await refreshOnce(first);
    return attemptWith(tokensOfThisSession());
  }
}

export function sendAuthorised<Body = unknown>(request: ApiRequest): Promise<Body> {
  return withBearer((bearer) => send<Body>({ ...request, headers: { ...request.headers, ...bearer } }));
}
