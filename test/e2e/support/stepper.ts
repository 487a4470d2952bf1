import { expect, type Page } from '@playwright/test';

export const storiesOf = async (parent) => (await parent.get('/stories')).body.items;
export const playerIsOpen = (page: Page) =>
  expect(page.getByRole('button', { name: 'Read along' })).toBeVisible();

/** The Create screens, as a parent taps through them in English. */
export function stepper(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const choice = (name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
  const next = () => button('Next').click();

  async function tickValue(name: string) {
    await page.getByRole('searchbox').fill(name);
    await choice(name).first().click();
  }

  /** From Home. */
  async function reachReview({ child = 'Maryam', value = 'Patience', theme = '' } = {}) {
    await button('Create a story').click();
    await choice(child).click();
    await next();
    await tickValue(value);
    await next();
    await next();
    await page.getByRole('textbox').fill(theme);
    await next();
    await next();
  }

  return { button, choice, next, tickValue, reachReview, create: () => button('Create').click() };
}
