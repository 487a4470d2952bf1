import { loginSchema, refreshSchema, signupSchema, tokensSchema } from '@shared/contracts/auth';

import { changeAccount, createAccount } from '../account/accounts';
import { ApiError } from '../http/api-error';
import { publicRoute } from '../http/route';
import type { Auth } from './auth';
import { checkLogin, invalidCredentialsError, lockIfPasswordUnchanged } from './credentials';

export function authRoutes(auth: Auth) {
  const { db, keys, passwords, sessions } = auth;
  return [
    publicRoute({
      method: 'post',
      path: '/auth/signup',
      summary: 'Create an account, with free credits if its address has never had them',
      body: signupSchema,
      returns: tokensSchema,
      status: 201,
      errors: ['email_taken'],
      rateLimit: 'signup',
      async handle({ body: { email, password, uiLanguage } }) {
        const passwordHash = await passwords.hash(password);
        return db.transaction(async (tx) =>
          sessions.open(tx, await createAccount(tx, keys, { email, passwordHash, uiLanguage })),
        );
      },
    }),

    publicRoute({
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in',
      body: loginSchema,
      returns: tokensSchema,
      errors: ['invalid_credentials'],
      rateLimit: 'login',
      async handle({ body: { email, password, uiLanguage } }) {
        const account = await checkLogin(auth, email, password);
        return db.transaction(async (tx) => {
          if (!(await lockIfPasswordUnchanged(tx, account))) throw invalidCredentialsError();
          if (uiLanguage) await changeAccount(tx, account.id, { uiLanguage });
          return sessions.open(tx, account.id);
        });
      },
    }),

    publicRoute({
      method: 'post',
      path: '/auth/refresh',
      summary: 'Trade a refresh token for a new pair of tokens',
      body: refreshSchema,
      returns: tokensSchema,
      errors: ['invalid_refresh_token'],
      async handle({ body }) {
        const tokens = await sessions.refresh(body.refreshToken);
        if (!tokens) throw new ApiError('invalid_refresh_token', 'This sign-in has ended. Sign in again.');
        return tokens;
      },
    }),

    publicRoute({
      method: 'post',
      path: '/auth/logout',
      summary: 'End the sign-in that a refresh token belongs to',
      body: refreshSchema,
      handle: ({ body }) => sessions.end(body.refreshToken),
    }),
  ];
}
