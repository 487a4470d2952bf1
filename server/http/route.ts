import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { ErrorCode } from '@shared/contracts/errors';
import { fieldProblems } from '@shared/contracts/fields';

import { ApiError } from './api-error';
import type { RateLimiter, RateLimitName } from './rate-limits';

export interface Caller {
  accountId: string;
  sessionId: string;
}

interface Contract<Params = unknown, Query = unknown, Headers = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express's form: `/stories/:id`. */
  path: string;
  summary: string;
  /** A path that does not fit is a 404. */
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** With lower-case names. */
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  /** The body comes from an HTML form, not as JSON. */
  form?: true;
  /** The JSON answer. Returning nothing answers 204. */
  returns?: z.ZodType<Result>;
  /** In place of `returns`: the media type that the handler writes to `response` by itself. */
  sends?: string;
  status?: 201;
  /** The refusals that the handler adds to the usual ones. */
  errors?: ErrorCode[];
  /** Counted per account, or per client address on a public route. */
  rateLimit?: RateLimitName;
}

interface Input<Params, Query, Headers, Body> {
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
  request: Request;
  response: Response;
}

export interface Gate {
  identify(request: Request): Promise<Caller>;
  limiter: RateLimiter;
}

/** Both Express's routing and the OpenAPI document are made from these. */
export interface Route extends Contract {
  signedIn: boolean;
  serve(request: Request, response: Response, gate: Gate): Promise<void>;
}

function invalidRequest({ issues: [issue] }: z.ZodError): ApiError {
  const field = issue?.path[0]?.toString();
  const reason = fieldProblems.find((problem) => problem === issue?.message);
  return new ApiError('invalid_request', `${field ?? 'body'}: ${issue?.message}`, { field, reason });
}

const unknownPath = () => new ApiError('not_found', 'Nothing has that id.');

function read<T>(schema: z.ZodType<T> | undefined, value: unknown, refuse = invalidRequest): T {
  // Without a schema, T is `unknown`.
  if (!schema) return undefined as T;
  const result = schema.safeParse(value);
  if (!result.success) throw refuse(result.error);
  return result.data;
}

function routeKind<Who>(
  signedIn: boolean,
  admit: (request: Request, gate: Gate, rateLimit?: RateLimitName) => Promise<Who>,
) {
  return <Params, Query, Headers, Body, Result = void>({
    handle,
    ...contract
  }: Contract<Params, Query, Headers, Body, Result> & {
    handle: (input: Input<Params, Query, Headers, Body> & Who) => NoInfer<Result> | Promise<NoInfer<Result>>;
  }): Route => ({
    ...contract,
    signedIn,
    async serve(request, response, gate) {
      const result = await handle({
        ...(await admit(request, gate, contract.rateLimit)),
        params: read(contract.params, request.params, unknownPath),
        query: read(contract.query, request.query),
        headers: read(contract.headers, request.headers),
        body: read(contract.body, request.body),
        request,
        response,
      });
      if (contract.sends) return;
      if (result === undefined) response.status(204).end();
      else response.status(contract.status ?? 200).json(result);
    },
  });
}

/** A route that needs the bearer token. */
export const route = routeKind(true, async (request, { identify, limiter }, rateLimit) => {
  const caller = await identify(request);
  if (rateLimit) await limiter.count(rateLimit, caller.accountId);
  return caller;
});

export const publicRoute = routeKind(false, async (request, { limiter }, rateLimit) => {
  if (rateLimit) await limiter.countClient(rateLimit, request);
  return {};
});
