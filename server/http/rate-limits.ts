import { getTableName } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimitCounters } from '@/drizzle/schema/rate-limits';

import type { Database } from '../db/database';
import type { KeyedHash } from '../keys';
import { ApiError } from './api-error';

/** Each is well above what a family does. Many families can share one client address. */
export const defaultRateLimits = {
  signup: { requests: 60, minutes: 60 },
  login: { requests: 120, minutes: 15 },
  passwordTry: { requests: 30, minutes: 15 },
  codeRequest: { requests: 60, minutes: 60 },
  codeToMailbox: { requests: 10, minutes: 60 },
  codeTry: { requests: 60, minutes: 15 },
  codeTryOnAddress: { requests: 100, minutes: 24 * 60 },
  voicePreview: { requests: 120, minutes: 10 },
  namePreview: { requests: 30, minutes: 10 },
  contentCheck: { requests: 240, minutes: 10 },
  report: { requests: 30, minutes: 60 },
  purchase: { requests: 240, minutes: 10 },
  dataExport: { requests: 10, minutes: 60 },
};

export type RateLimits = typeof defaultRateLimits;
export type RateLimitName = keyof RateLimits;

/** Both throw a 429 once the limit is passed, counting across every process. */
export interface RateLimiter {
  count(name: RateLimitName, subject: string): Promise<void>;
  countClient(name: RateLimitName, request: Request): Promise<void>;
}

/** One IPv6 client holds a whole /64, so only an address's first eight bytes count. */
function clientNetwork({ ip = '' }: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

export function createRateLimiter(db: Database, hash: KeyedHash, changes?: Partial<RateLimits>): RateLimiter {
  const limits = { ...defaultRateLimits, ...changes };
  const counters: Partial<Record<RateLimitName, RateLimiterPostgres>> = {};

  async function count(name: RateLimitName, subject: string) {
    const counter = (counters[name] ??= new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      keyPrefix: name,
      points: limits[name].requests,
      duration: limits[name].minutes * 60,
    }));
    try {
      await counter.consume(hash(`${name} ${subject}`));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const seconds = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `Too many requests. Try again in ${seconds} seconds.`, {
        headers: { 'Retry-After': String(seconds) },
      });
    }
  }

  return { count, countClient: (name, request) => count(name, clientNetwork(request)) };
}
