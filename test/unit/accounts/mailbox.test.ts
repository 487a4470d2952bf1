import fc from 'fast-check';
import { expect, it } from 'vitest';

import { mailboxOf } from '@/server/mail/mailbox';

const word = fc.stringMatching(/^[a-z0-9]{1,8}$/);
const domain = fc.constantFrom('example.com', 'gmail.com', 'googlemail.com', 'notgmail.com');
const holds = (property) => fc.assert(property, { seed: 4 });

it('ignores plus-tags everywhere', () => {
  holds(
    fc.property(
      word,
      word,
      domain,
      (a, b, host) => mailboxOf(`${a}+${b}+.x@${host}`) === mailboxOf(`${a}@${host}`),
    ),
  );
});

it('ignores dots at Gmail alone', () => {
  holds(
    fc.property(word, word, domain, (a, b, host) => {
      expect(mailboxOf(`${a}.${b}@${host}`) === mailboxOf(`${a}${b}@${host}`)).toBe(host.startsWith('g'));
    }),
  );
});

it('keeps different names apart', () => {
  holds(
    fc.property(
      word,
      word,
      domain,
      (a, b, host) => a === b || mailboxOf(`${a}@${host}`) !== mailboxOf(`${b}@${host}`),
    ),
  );
});
