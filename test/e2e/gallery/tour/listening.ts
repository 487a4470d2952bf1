import { letTimePass } from '../../listening/steps';
import { addTale, settleIn } from '../household';

export async function player({ page, phone, backend, storyteller, parent, language, stop, ...app }) {
  const { t, text, press, pick, button, open, dismiss } = app;
  await storyteller.set({ audioSec: 300 });
  const { children, story } = await settleIn(backend, parent, language);
  const short = await addTale(backend, parent, { language, children: [children[1]], valueIds: ['hope'] });
  await page.clock.install();
  await phone.launch(parent);

  await open(story.title);
  await stop('long-title', 'player:speed.title');
  await press('player:speed.title');
  await stop('speed', 'player:speed.normal');
  await dismiss();
  await press('player:share.title');
  await stop('share', 'player:share.text');
  await dismiss();
  await press('player:nightSound.title');
  await pick('player:nightSound.names.ocean');
  await stop('night-sound');
  await dismiss();
  await press('player:more');
  await stop('more', 'player:report.title');
  await dismiss('library:actions.queue');
  await stop('toast');
  await text('library:actions.queued').waitFor({ state: 'hidden' });
  await press('player:close');

  await open(short.title);
  await press('player:upNext.first');
  await stop('up-next', 'player:upNext.hint');
  await dismiss();
  await press('player:timer.title');
  await stop('sleep-timer', 'player:timer.hint');
  await page.getByRole('radio', { name: t('player:timer.minutes', { count: 20 }) }).click();
  await press('player:play');
  await button('player:pause').waitFor();
  await stop('playing');
  await press('player:close');
  await stop('mini-player', 'player:mini.left');

  await press('home:nightSounds');
  await pick('player:nightSound.names.rain');
  await button('player:pause').waitFor();
  await stop('night-sounds');
  await letTimePass(page, 21 * 60);
  await stop('timer-ended', 'player:timer.ranOutNotice');
}

export async function reader({ page, phone, backend, parent, language, stop, ...app }) {
  const { press, pick, button, open, dismiss } = app;
  const { story } = await settleIn(backend, parent, language);
  await phone.launch(parent);
  await open(story.title);
  await press('reader:title');
  await stop('read-along', 'reader:preRead');
  await button('create:sequel.action').scrollIntoViewIfNeeded();
  await stop('for-tomorrow');

  await press('player:report.title');
  await stop('report', 'player:report.hint');
  await pick('player:report.reasons.other');
  await press('player:report.send');
  await stop('report-sent', 'player:report.thanksMessage');
  await dismiss();

  await page.getByText(story.paragraphs[1]).click();
  await button('player:pause').waitFor();
  await stop('following-the-voice');
  await pick('reader:nightMode', 'switch');
  await stop('night-mode-off');
}
