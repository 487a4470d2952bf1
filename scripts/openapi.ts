import { STATUS_CODES } from 'node:http';

import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { version } from '@/package.json';
import type { Route } from '@/server/http/route';
import { accountSchema } from '@shared/contracts/account';
import { tokensSchema } from '@shared/contracts/auth';
import { childSchema } from '@shared/contracts/children';
import { errorBodySchema, errorStatuses, type ErrorCode } from '@shared/contracts/errors';
import { storySchema, storySummarySchema } from '@shared/contracts/stories';

const JSON_TYPE = 'application/json';

function successes({ returns, sends, status }: Route) {
  const answer = (code: number, content?: object) => ({
    [code]: { description: STATUS_CODES[code], content },
  });
  if (sends) return answer(200, { [sends]: {} });
  if (!returns) return answer(204);
  return {
    ...answer(status ?? 200, { [JSON_TYPE]: { schema: returns } }),
    ...(returns.safeParse(undefined).success && answer(204)),
  };
}

function refusals(route: Route) {
  const codes = new Set<ErrorCode>(route.errors);
  if (route.body || route.query || route.headers) codes.add('invalid_request');
  if (route.signedIn) codes.add('unauthorized');
  if (route.params) codes.add('not_found');
  if (route.rateLimit) codes.add('rate_limited');
  return Object.fromEntries(
    [...codes].map((code) => [
      errorStatuses[code],
      {
        description: [...codes].filter((other) => errorStatuses[other] === errorStatuses[code]).join(' or '),
        content: { [JSON_TYPE]: { schema: errorBodySchema } },
      },
    ]),
  );
}

const operation = (route: Route): ZodOpenApiOperationObject => ({
  summary: route.summary,
  security: route.signedIn ? [{ accessToken: [] }] : [],
  requestParams: Object.fromEntries(
    Object.entries({ path: route.params, query: route.query, header: route.headers }).filter(
      ([, schema]) => schema,
    ),
  ),
  requestBody: route.body && {
    required: true,
    content: { [route.form ? 'application/x-www-form-urlencoded' : JSON_TYPE]: { schema: route.body } },
  },
  responses: { ...successes(route), ...refusals(route) },
});

export function describeApi(routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operation(route);
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Layluna API',
      version,
      description: 'Any route can also answer 413 too_large, 500 internal or 503 unavailable.',
    },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: {
        Account: accountSchema,
        ChildProfile: childSchema,
        Error: errorBodySchema,
        Story: storySchema,
        StorySummary: storySummarySchema,
        Tokens: tokensSchema,
      },
    },
  });
}
