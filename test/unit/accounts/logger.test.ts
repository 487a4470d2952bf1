import { expect, it } from 'vitest';

import { createLogger } from '@/server/logger';

function logged(write) {
  const lines = [];
  write(createLogger({ write: (line) => lines.push(line) }));
  return lines.join();
}

it('keeps an error’s kind, code, place and cause', () => {
  const cause = Object.assign(new RangeError('Zubaida'), { code: '23505', detail: 'Zubaida' });
  const line = logged((log) => log.error({ err: new TypeError('Zubaida', { cause }) }, 'saving failed'));
  expect(JSON.parse(line)).toMatchObject({
    msg: 'saving failed',
    err: { type: 'TypeError', cause: { type: 'RangeError', code: '23505' } },
  });
  expect(line).toContain('logger.test.ts');
  expect(line).not.toContain('Zubaida');
});

it.each([
  ['a bare error', new Error('Zubaida')],
  ['an error without a message of ours', { err: new Error('Zubaida') }],
  ['a message that looks like a stack frame', { err: new Error('text\n    at Zubaida:1:1') }],
  ['a thrown string', { err: 'Zubaida' }],
])('leaves out the words of %s', (_, details) => {
  const line = logged((log) => log.error(details));
  expect(line).toContain('"err"');
  expect(line).not.toContain('Zubaida');
});
