import { findValue } from '@shared/catalogue';
import type { BriefTopic, StoryBrief } from '@shared/storyteller';

import { choosePlot } from './choose-plot';
import { fillTemplate, fillWords } from './fill-template';
import { storybooks } from './storybook';

/** Values of one category share a note, so that their deed is told once. */
function groupByCategory(topics: BriefTopic[]) {
  const groups = new Map<string, { category: string; behaviour: string; labels: string[] }>();
  for (const { id, label } of topics) {
    const value = findValue(id);
    if (!value) throw new Error(`The catalogue has no value "${id}".`);
    const group = groups.get(value.category);
    if (group) group.labels.push(label);
    else
      groups.set(value.category, { category: value.category, behaviour: value.behaviour, labels: [label] });
  }
  return [...groups.values()];
}

/** Fills in the children, the values and the challenge. Themes and descriptions need a real writer. */
export function composeStory(brief: StoryBrief): { title: string; paragraphs: string[] } {
  const { language, children, challenge } = brief;
  const book = storybooks[language];
  const { title, setting, episode } = choosePlot(brief);
  const list = new Intl.ListFormat(language);
  const quote = (text: string) => fillWords(book.quoted, { text });

  /** The children take turns at being the one whom a passage is about. */
  function tell(template: string, turn = 0, words: Record<string, string> = {}) {
    const child = children[turn % children.length];
    if (!child) throw new Error('A story needs at least one child.');
    return fillTemplate(template, {
      gender: child.gender,
      group: children.map(({ gender }) => gender),
      words: {
        child: child.name,
        children: list.format(children.map(({ name }) => name)),
        friend: setting.friend,
        friendInFull: setting.friendInFull,
        ...words,
      },
    });
  }

  const betweenSentences = language === 'zh' ? '' : ' ';
  const lessons = groupByCategory(brief.values).map(({ category, behaviour, labels }, index) =>
    // The first two children have had the opening and the feeling, so the notes start with the third.
    tell([book.notes[index], book.deeds[category]].join(betweenSentences), index + 2, {
      values: list.format(labels.map(quote)),
      behaviour,
    }),
  );

  return {
    title,
    paragraphs: [
      tell(setting.scene),
      tell(episode.trouble),
      tell(book.feeling, 1),
      episode.jobs.map((job, turn) => tell(job, turn)).join(betweenSentences),
      ...lessons,
      ...(challenge ? [tell(book.challenge, 0, { challenge: quote(challenge.label) })] : []),
      tell(episode.outcome),
      ...book.ending.map((paragraph) => tell(paragraph)),
    ],
  };
}
