import type { Request } from 'express';
import { z } from 'zod';

import { loginSchema } from '@shared/contracts/auth';
import type { ErrorCode } from '@shared/contracts/errors';
import { languages, type Language } from '@shared/enums';

import { deleteAccount } from '../account/accounts';
import type { Auth } from '../auth/auth';
import { checkLogin, invalidCredentialsError } from '../auth/credentials';
import { ApiError } from '../http/api-error';
import { toRefusal } from '../http/errors';
import { publicRoute } from '../http/route';
import type { Logger } from '../logger';
import { deletedPage, deletionPage, privacyPage, type DeletionProblem } from './render';

const page = {
  query: z.object({
    lang: z.string().optional().describe('A language code. Without it, Accept-Language decides.'),
  }),
  sends: 'text/html',
};

/** Loose, so that a slip is answered with the form again, not with JSON. */
const deletionFormSchema = z.object({
  email: z.string().default(''),
  password: z.string().default(''),
  confirmed: z.string().optional(),
});

const PROBLEMS: Partial<Record<ErrorCode, DeletionProblem>> = {
  invalid_request: 'unconfirmed',
  invalid_credentials: 'wrongLogin',
  rate_limited: 'tooManyTries',
};

function languageOf(request: Request): Language {
  const named = (wanted: unknown) => languages.find((language) => language === wanted);
  return named(request.query.lang) ?? named(request.acceptsLanguages(...languages)) ?? 'en';
}

async function deleteByForm(auth: Auth, request: Request, form: z.infer<typeof deletionFormSchema>) {
  await auth.limiter.countClient('login', request);
  if (!form.confirmed) throw new ApiError('invalid_request', 'The deletion is not confirmed.');
  const login = loginSchema.safeParse(form);
  if (!login.success) throw invalidCredentialsError();
  const account = await checkLogin(auth, login.data.email, login.data.password);
  await deleteAccount(auth.db, account.id);
}

export const pageRoutes = (auth: Auth, log: Logger) => [
  publicRoute({
    ...page,
    method: 'get',
    path: '/privacy',
    summary: 'Show the privacy page',
    handle: ({ request, response }) => void response.send(privacyPage(languageOf(request))),
  }),

  publicRoute({
    ...page,
    method: 'get',
    path: '/delete-account',
    summary: 'Show the form that deletes an account without the app',
    handle: ({ request, response }) => void response.send(deletionPage(languageOf(request))),
  }),

  publicRoute({
    ...page,
    method: 'post',
    path: '/delete-account',
    summary: 'Delete an account from the form',
    body: deletionFormSchema,
    form: true,
    async handle({ request, response, body }) {
      const language = languageOf(request);
      try {
        await deleteByForm(auth, request, body);
        response.send(deletedPage(language));
      } catch (error) {
        const { status, code, details } = toRefusal(error, log);
        response
          .status(status)
          .set(details.headers ?? {})
          .send(deletionPage(language, { email: body.email, problem: PROBLEMS[code] ?? 'unavailable' }));
      }
    },
  }),
];
