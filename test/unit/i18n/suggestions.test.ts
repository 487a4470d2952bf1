import { describe, expect, it } from 'vitest';

import { locales } from '@/data/locales';
import { checkInput } from '@/server/safety/input-check';
import { searchValues } from '@shared/catalogue';
import { languages } from '@shared/enums';

describe.each(languages)('what the app suggests in %s', (language) => {
  const { children, create, errors, store } = locales[language];

  it('passes the check on what parents type', () => {
    for (const text of [create.theme.placeholder, ...Object.values(create.theme.ideas)]) {
      expect.soft(checkInput({ field: 'theme', text, language }), text).toBeNull();
    }
    const text = children.form.descriptionPlaceholder;
    expect(checkInput({ field: 'description', text, language })).toBeNull();
  });

  it('finds a value when searched for', () => {
    const examples = create.values.searchPlaceholder.match(/[\p{L}\p{M}]+/gu).slice(-2);
    expect(examples.filter((word) => searchValues(word, language).length === 0)).toEqual([]);
  });

  it('names the Restore button as the Store does', () => {
    expect(errors.codes.purchase_not_verified).toContain(store.restore);
  });
});
