import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import type { Mail } from '@/server/mail/mailer';
import type { apiClient } from '@/test/support/api';
import type { TestDatabase } from '@/test/support/database';

type Client = ReturnType<typeof apiClient>;

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 90_000, interval: 50 });

export const times = <T>(count: number, act: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

export async function addChild(parent: Client, details = {}) {
  const { status, body } = await parent.post('/children', {
    name: 'Maryam',
    age: 6,
    gender: 'girl',
    ...details,
  });
  expect(status).toBe(201);
  return body;
}

export const orderStory = (parent: Client, childId: string, choices = {}) =>
  parent.post(
    '/stories',
    { childIds: [childId], valueIds: ['patience'], language: 'en', voice: 'warm', ...choices },
    { 'idempotency-key': randomUUID() },
  );

export const untilStory = (parent: Client, id: string, expected: object) =>
  eventually(async () => {
    const { body } = await parent.get(`/stories/${id}`);
    expect(body).toMatchObject(expected);
    return body;
  });

export const readyStory = async (parent: Client, childId: string, choices = {}) =>
  untilStory(parent, (await orderStory(parent, childId, choices)).body.id, { status: 'ready' });

/** Takes the next mail to an address out of the list, and reads its code. */
export const takeCode = (mails: Mail[], to: string) =>
  eventually(() => {
    const index = mails.findIndex((mail) => mail.to === to);
    expect(index).not.toBe(-1);
    return mails.splice(index, 1)[0].text.match(/^\d{6}$/m)[0];
  });

export const otherCode = (code: string) => (code === '000000' ? '000001' : '000000');

/** Every row of every table, the queue's included, as text. */
export async function dumpTables(database: TestDatabase): Promise<Record<string, string[]>> {
  const tables = await database.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rowsOf = async (name: string) =>
    (await database.query(`select t::text from ${name} t`)).map(({ t }) => t);
  return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await rowsOf(name)])));
}
