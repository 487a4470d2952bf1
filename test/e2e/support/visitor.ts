import { expect, type Page } from '@playwright/test';

import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@shared/enums';

/** The whole of a text, whatever fills its blanks, and with or without direction marks around it. */
function wording(text: string) {
  const parts = text.split(/\{\{.+?\}\}/).map((part) => part.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const marks = '[\u200e\u200f\u2066-\u2069]*';
  return new RegExp(`^${marks}${parts.join('.*').replace(/\s/g, '\\s')}${marks}$`);
}

/** Finds things on the screen in front by their translation keys, so that one script serves every language. */
export function visitor(page: Page, language: Language) {
  const t = i18n.getFixedT(language);
  const words = (key: string, blanks?: object) => wording(t(key, blanks));
  const text = (key: string, blanks?: object) => page.getByText(words(key, blanks)).filter({ visible: true });

  /** By its label or by one of its lines. The last is the foremost, such as the one in a sheet. */
  const control = (name: RegExp, role = 'button') =>
    page
      .getByRole(role, { name })
      .or(page.getByRole(role).filter({ has: page.getByText(name) }))
      .last();
  const button = (key: string, blanks?: object) => control(words(key, blanks));

  return {
    t,
    text,
    button,
    press: (key: string, blanks?: object) => button(key, blanks).click(),
    pick: (key: string, role = 'radio') => control(words(key), role).click(),
    /** A story or a child, by what the family calls it. */
    open: (name: string) => control(wording(name)).click(),
    tab: (name: string) => page.getByRole('tab', { name: words(`tabs.${name}`) }).click(),
    field: (key: string) => page.getByRole('textbox', { name: words(key) }),
    sees: (key: string, blanks?: object) => expect(text(key, blanks).last()).toBeVisible(),
    async dismiss(key = 'actions.close') {
      await page
        .getByRole('dialog')
        .getByRole('button', { name: words(key) })
        .click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}
