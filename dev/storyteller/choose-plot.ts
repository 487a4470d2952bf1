import { seededRandom } from '@shared/random';
import type { StoryBrief } from '@shared/storyteller';

import { fillWords } from './fill-template';
import { type Episode, type Setting, settingIds, storybooks } from './storybook';

interface Plot {
  setting: Setting;
  episode: Episode;
}

const titlesOf = ({ setting, episode }: Plot) =>
  episode.titles.map((title) => fillWords(title, { friend: setting.friend }));

/** Every book is searched, since a sequel need not be in the language of the part before it. */
const settingOf = (text: string) =>
  settingIds.find((id) =>
    Object.values(storybooks).some((book) => text.includes(book.settings[id].friendInFull)),
  );

/** The first is the one to take when the family has heard none of them lately. */
function possiblePlots(brief: StoryBrief): Plot[] {
  const { settings, sequel } = storybooks[brief.language];
  const continued = brief.previousStory && settingOf(brief.previousStory.text);
  if (continued) {
    const setting = settings[continued];
    return [sequel, setting].map((episode) => ({ setting, episode }));
  }
  const first = seededRandom(JSON.stringify([brief.children, brief.values])).pick(settingIds);
  return [...new Set([first, ...settingIds])].map((id) => ({ setting: settings[id], episode: settings[id] }));
}

function freshTitle(titles: string[], recentTitles: string[], numberedTitle: string): string {
  for (let number = 1; ; number += 1) {
    const fresh = titles
      .map((title) => (number === 1 ? title : fillWords(numberedTitle, { title, number: String(number) })))
      .find((title) => !recentTitles.includes(title));
    if (fresh) return fresh;
  }
}

/** The plot that the family heard longest ago, under a title that they have not had lately. */
export function choosePlot(brief: StoryBrief): Plot & { title: string } {
  const { language, previousStory, recentTitles = [] } = brief;
  const heard = previousStory ? [previousStory.title, ...recentTitles] : recentTitles;
  const storiesSince = (plot: Plot) => {
    const index = heard.findIndex((recent) => titlesOf(plot).some((title) => recent.startsWith(title)));
    return index === -1 ? Infinity : index;
  };

  const plot = possiblePlots(brief).reduce((best, next) =>
    storiesSince(next) > storiesSince(best) ? next : best,
  );
  return { ...plot, title: freshTitle(titlesOf(plot), heard, storybooks[language].numberedTitle) };
}
