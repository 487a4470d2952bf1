import { beforeAll, describe, expect, it } from 'vitest';

import { texts } from '@/server/texts';
import { startTestServer, type TestServer } from '@/test/support/server';
import { languages } from '@shared/enums';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe('the privacy page', () => {
  it.each(languages)('shows the whole text in %s, without signing in', async (language) => {
    const { body, headers } = await server.api.get(`/privacy?lang=${language}`);
    expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(body).toContain(`<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">`);
    for (const section of Object.values(texts[language].privacy.sections))
      expect(body).toContain(section.body);
  });

  it.each([
    ['pt-BR,en;q=0.5', 'pt'],
    ['nl, de;q=0.8', 'de'],
    ['ja', 'en'],
  ])('answers Accept-Language %s in %s', async (wanted, language) => {
    const { body } = await server.api.get('/privacy', undefined, { 'accept-language': wanted });
    expect(body).toContain(`<html lang="${language}"`);
  });
});

describe('the deletion page', () => {
  async function submit(fields) {
    const response = await server.api.fetch('/delete-account?lang=fr', {
      method: 'POST',
      body: new URLSearchParams({ confirmed: 'on', ...fields }),
    });
    return { status: response.status, page: await response.text() };
  }

  it('deletes an account with its password', async () => {
    const parent = await server.signUp({ password: 'قمر & étoile=+' });
    expect((await server.api.get('/delete-account')).body).toContain('<form method="post"');
    const answer = await submit({ email: ` ${parent.email.toUpperCase()}`, password: parent.password });
    expect(answer).toEqual({ status: 200, page: expect.stringContaining(texts.fr.pages.deleted.title) });
    expect((await parent.get('/account')).status).toBe(401);
  });

  it.each([
    [{ password: 'a slip' }, 401, 'wrongLogin'],
    [{ email: 'no\0address' }, 401, 'wrongLogin'],
    [{ confirmed: '' }, 400, 'unconfirmed'],
  ])('deletes nothing with %j, and says why', async (slip, status, problem) => {
    const parent = await server.signUp();
    const answer = await submit({ email: parent.email, password: parent.password, ...slip });
    expect(answer).toEqual({ status, page: expect.stringContaining(texts.fr.pages.problems[problem]) });
    expect(await parent.balance()).toBe(3);
  });

  it('shows a typed address again as text', async () => {
    const { page } = await submit({ email: '"><b>{{title}}', password: 'a slip' });
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;{{title}}"');
  });
});
