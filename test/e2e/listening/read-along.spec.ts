import { breakfastQuestion } from '@shared/catalogue';

import { button } from '../support/account-steps';
import { expect, test } from '../support/fixtures';
import { expectSounding, openStory } from './steps';

async function openReader({ page, launch }, parent, choices?) {
  const story = await parent.addStory(choices);
  await launch(parent);
  await openStory(page, story);
  await button(page, 'Read along').click();
  return { story, paragraphs: story.text.split('\n\n').map((text) => page.getByText(text)) };
}

test('acceptance 10: an Arabic story reads from right to left, inside an English interface', async ({
  page,
  phone,
  parent,
}) => {
  const { paragraphs } = await openReader(phone, parent, { language: 'ar' });
  for (const paragraph of paragraphs) {
    await expect(paragraph).toHaveCSS('direction', 'rtl');
    await expect(paragraph).toHaveCSS('text-align', 'right');
  }
  await expect(page.getByText(/^Written by AI/)).toHaveCSS('direction', 'ltr');
});

test('a tapped paragraph plays, and the page follows the voice', async ({ page, phone, parent }) => {
  const { story, paragraphs } = await openReader(phone, parent);
  await paragraphs[1].click();
  const { currentTime } = await expectSounding(page, { what: 'story' });
  expect(currentTime).toBeGreaterThan(story.paragraphStartsSec[1] - 0.01);

  await page
    .locator('video')
    .evaluate((audio: HTMLVideoElement, sec) => (audio.currentTime = sec), story.paragraphStartsSec[5]);
  await expect(page.locator('[aria-current="true"]').filter({ has: paragraphs[6] })).toBeInViewport();
});

test('text size and night mode are kept for the next night', async ({ page, phone, parent }) => {
  const { story, paragraphs } = await openReader(phone, parent);
  const size = page.getByRole('slider', { name: 'Text size' });
  await size.click({ position: { x: 2, y: 20 } });
  for (const fontSize of [16, 18, 20, 24, 28]) {
    await expect(paragraphs[0]).toHaveCSS('font-size', `${fontSize}px`);
    await size.press('ArrowRight');
  }
  await expect(paragraphs[0]).toHaveCSS('color', 'rgb(221, 191, 148)');
  await page.getByRole('switch', { name: 'Night mode' }).click();

  await phone.launch();
  await openStory(page, story);
  await button(page, 'Read along').click();
  await expect(paragraphs[0]).toHaveCSS('font-size', '28px');
  await expect(paragraphs[0]).toHaveCSS('color', 'rgb(27, 67, 50)');
});

test('under the story stand its values and a question for breakfast, and above it a flag', async ({
  page,
  phone,
  parent,
}) => {
  const { story } = await openReader(phone, parent, { valueIds: ['patience', 'thankfulness'] });
  await expect(page.getByRole('heading', { name: 'For tomorrow' })).toBeVisible();
  for (const text of ['Patience', 'Thankfulness', breakfastQuestion(story, 'en')]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await button(page, 'Report this story').click();
  await expect(button(page, 'Send report')).toBeVisible();
});
