import type { StoryBrief } from '@shared/storyteller';

import { arabic } from './arabic';
import { english } from './english';

/** Eight paragraphs that pass the real output check, in Arabic or else in English. */
export function fixedStory({ language, children, previousStory }: Omit<StoryBrief, 'values'>) {
  const template = language === 'ar' ? arabic : english;
  const names = children.map((child) => child.name);
  const blanks: Record<string, string | undefined> = {
    child: names[0],
    children: new Intl.ListFormat(language).format(names),
    previous: previousStory?.title,
  };
  const fill = (text: string) =>
    text
      .replace(/\[(.+?)\|(.+?)\]/g, children[0]?.gender === 'boy' ? '$1' : '$2')
      .replace(/\{(\w+)\}/g, (_, blank) => blanks[blank] ?? '');

  const [opening, ...rest] = template.paragraphs;
  return previousStory
    ? {
        title: fill(template.sequelTitle),
        paragraphs: [`${template.sequelOpening} ${opening}`, ...rest].map(fill),
      }
    : { title: fill(template.title), paragraphs: template.paragraphs.map(fill) };
}
