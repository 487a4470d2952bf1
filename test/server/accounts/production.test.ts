import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { signUp } from '@/test/support/api';
import { createTestDatabase } from '@/test/support/database';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { startSmtpServer } from '@/test/support/smtp';

import { addChild, eventually, readyStory } from './support';

let folder, database, smtp;

// The built server runs outside the repository, where no installed package is in reach.
beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'layluna-'));
  [database, smtp] = [await createTestDatabase(), await startSmtpServer()];
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build-server.mts', folder]);
  await build({
    entryPoints: ['test/support/plug-ins/*.ts'],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  const settings = `
    DATABASE_URL="${database.url}"
    PORT=0
    APP_SECRET=${'3f9a'.repeat(8)}
    STORYTELLER=./storyteller.mjs
    PURCHASE_VERIFIER=verifier.mjs
    SMTP_URL=${smtp.url}
    MAIL_FROM=Layluna <hello@example.com>`;
  await writeFile(path.join(folder, '.env'), settings.replace(/^ +/gm, ''));
  return () => Promise.all([rm(folder, { recursive: true }), database.drop(), smtp.stop()]);
});

function launch(env = {}, entry = 'main') {
  const child = spawn(process.execPath, [`server/${entry}.mjs`], { cwd: folder, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal) => (child.kill(signal), ended);
  onTestFinished(() => stop('SIGKILL'));
  const port = () => eventually(() => output.match(/"port":(\d+)/)?.[1] ?? expect.unreachable(output));
  return { ended, stop, port, signUp: async () => signUp(`http://127.0.0.1:${await port()}`) };
}

it('tells a story, takes a purchase, mails a code, lists a report and stops cleanly', async () => {
  const server = launch();
  const parent = await server.signUp();
  const story = await readyStory(parent, (await addChild(parent)).id);
  expect((await parent.get(story.audioUrl)).body.length).toBeGreaterThan(100_000);
  expect((await parent.buy('pack_5')).body.balance).toBe(7);

  await parent.post(`/stories/${story.id}/reports`, { reason: 'other', note: 'Too many lanterns' });
  expect((await launch({}, 'list-reports').ended).output).toContain('Too many lanterns');

  await parent.post('/auth/reset-code', { email: parent.email });
  expect((await server.stop('SIGTERM')).code).toBe(0);
  expect(smtp.inbox.map(({ to }) => to.text)).toEqual([parent.email]);
});

it('starts without a mail server or a verifier, and then accepts nothing meant for development', async () => {
  const stopped = await startSmtpServer();
  await stopped.stop();
  const parent = await launch({ PURCHASE_VERIFIER: '', SMTP_URL: stopped.url }).signUp();
  expect((await parent.buy('pack_5')).body.error.code).toBe('purchases_unavailable');
  const { headers } = await parent.get('/account', undefined, { origin: 'http://localhost:8081' });
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/layluna'],
  ['APP_SECRET', ''],
  ['APP_SECRET', 'hunter2'.padEnd(31, '!')],
  ['STORYTELLER', ''],
  ['STORYTELLER', './missing.mjs'],
  ['STORYTELLER', './verifier.mjs'],
  ['PURCHASE_VERIFIER', './storyteller.mjs'],
  ['SMTP_URL', ''],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Layluna'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['STORY_WORKERS', '-1'],
])('refuses %s=%s in one line that names it', async (name, value) => {
  const { code, output } = await launch({ [name]: value }).ended;
  expect(output).toMatch(new RegExp(`^${name} .*\n$`));
  expect(output).not.toContain('hunter2');
  expect(code).toBe(1);
});

it('says what to set when PostgreSQL cannot be reached', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stop);
  proxy.refuse();
  expect(await launch({ DATABASE_URL: proxy.url }).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/),
  });
});

it('says what to set when its port is taken', async () => {
  const { output } = await launch({ PORT: await launch().port() }).ended;
  expect(output).toMatch(/^Cannot use port .* Set PORT .*\n$/);
});
