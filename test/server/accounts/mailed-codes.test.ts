import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { apiClient } from '@/test/support/api';
import { startTestServer, type TestServer } from '@/test/support/server';

import { otherCode, takeCode, times } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function askForReset(email) {
  expect((await server.api.post('/auth/reset-code', { email })).status).toBe(204);
  return takeCode(server.mails, email);
}
const reset = (email, code) =>
  server.api.post('/auth/reset-password', { email, code, password: 'a new lantern' });
const login = (email, password) => server.api.post('/auth/login', { email, password });

describe('a reset code', () => {
  it('sets a new password, signs in, and ends the other sign-ins', async () => {
    const parent = await server.signUp();
    const { body } = await reset(parent.email, await askForReset(parent.email));
    expect(await apiClient(server.url, body.accessToken).balance()).toBe(3);
    expect((await parent.get('/account')).status).toBe(401);
    expect((await login(parent.email, parent.password)).status).toBe(401);
    expect((await login(parent.email, 'a new lantern')).status).toBe(200);
  });

  it('works once, also when it is sent ten times together', async () => {
    const { email } = await server.signUp();
    const code = await askForReset(email);
    const answers = await times(10, () => reset(email, code));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(400)]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const { email } = await server.signUp();
    const code = await askForReset(email);
    await times(tries, () => reset(email, otherCode(code)));
    expect((await reset(email, code)).status).toBe(status);
    expect((await reset(email, await askForReset(email))).status).toBe(200);
  });

  it.each([
    ['9 minutes', 200],
    ['10 minutes', 400],
  ])('after %s answers %i', async (age, status) => {
    const { email } = await server.signUp();
    const code = await askForReset(email);
    await server.database.query('update mailed_codes set created_at = created_at - $1::interval', [age]);
    expect((await reset(email, code)).status).toBe(status);
  });

  it('can be typed in Arabic digits, with spaces', async () => {
    const { email } = await server.signUp();
    const typed = [...(await askForReset(email))].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' ');
    expect((await reset(email, typed)).status).toBe(200);
  });

  it('opens no other account', async () => {
    const [mine, theirs] = [await server.signUp(), await server.signUp()];
    expect((await reset(theirs.email, await askForReset(mine.email))).status).toBe(400);
  });

  it('is asked for and refused alike for an unknown address, without waiting for the mail', async () => {
    const sent = [];
    let deliver;
    const delivery = new Promise<void>((resolve) => (deliver = resolve));
    const mailer = { send: ({ to }) => (sent.push(to), delivery) };
    const slow = await startTestServer({ database: server.database, mailer });
    onTestFinished(slow.stop);
    const { email } = await slow.signUp();

    const answersFor = async (email) =>
      [await slow.api.post('/auth/reset-code', { email }), await reset(email, '000000')].map(
        ({ status, body }) => ({
          status,
          body,
        }),
      );
    const [known, unknown] = [await answersFor(email), await answersFor('nobody@example.com')];
    deliver();
    await slow.stop();

    expect(unknown).toEqual(known);
    expect(sent).toEqual([email]);
  });
});

describe('changing the address', () => {
  const askFor = (parent, email, currentPassword = parent.password) =>
    parent.post('/account/email-code', { email, currentPassword });

  it('takes effect only with the code that went to the new address', async () => {
    const parent = await server.signUp();
    const email = 'moved@example.com';
    const oldResetCode = await askForReset(parent.email);
    await askFor(parent, email);
    const code = await takeCode(server.mails, email);

    expect((await parent.post('/account/email', { email: 'other@example.com', code })).status).toBe(400);
    expect((await login(email, parent.password)).status).toBe(401);
    expect((await parent.post('/account/email', { email, code })).body).toMatchObject({
      authSubject: email,
      creditBalance: 3,
    });

    expect((await login(email, parent.password)).status).toBe(200);
    expect((await login(parent.email, parent.password)).status).toBe(401);
    expect((await reset(email, oldResetCode)).status).toBe(400);
  });

  it('needs the password, and a free address', async () => {
    const [parent, other] = [await server.signUp(), await server.signUp()];
    expect((await askFor(parent, 'free@example.com', 'a slip')).body.error.code).toBe('wrong_password');
    expect((await askFor(parent, other.email)).body.error.code).toBe('email_taken');
  });

  it('is refused if the address was taken while the code was on its way', async () => {
    const parent = await server.signUp();
    const email = 'contested@example.com';
    await askFor(parent, email);
    await server.signUp({ email });
    const answer = await parent.post('/account/email', { email, code: await takeCode(server.mails, email) });
    expect(answer.body.error.code).toBe('email_taken');
  });
});
