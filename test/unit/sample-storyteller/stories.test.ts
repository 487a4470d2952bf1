import { describe, expect, it } from 'vitest';

import { composeStory } from '@/dev/storyteller/compose-story';
import { storybooks } from '@/dev/storyteller/storybook';
import { checkPassage, checkStory } from '@/server/safety/output-check';
import { challenges, values } from '@shared/catalogue';
import { languages } from '@shared/enums';

import { briefFor, families } from './briefs';

const threeValues = ['mindfulness-of-allah', 'checking-facts', 'putting-others-first'];

function tell(brief) {
  const story = composeStory(brief);
  return { ...story, brief, text: story.paragraphs.join('\n\n') };
}

/** The same choices on several nights, oldest first. */
function nights(brief, count) {
  const told = [];
  while (told.length < count) {
    told.push(tell({ ...brief, recentTitles: told.map(({ title }) => title).reverse() }));
  }
  return told;
}

const sequelOf = ({ brief, title, text }, changes = {}) =>
  tell({ ...brief, ...changes, previousStory: { title, text } });

const everyPlot = (brief) => nights(brief, 3).flatMap((story) => [story, sequelOf(story)]);

const settingOf = ({ brief, text }) =>
  Object.entries(storybooks[brief.language].settings).find(([, { friend }]) => text.includes(friend))[0];

/** Most paragraphs recur in hundreds of stories, and one look at each is enough. */
const passageFaults = new Map();

function faultsOf({ brief, title, paragraphs }) {
  const passages = [title, ...paragraphs].map((text) => {
    if (!passageFaults.has(text)) passageFaults.set(text, checkPassage(text, brief));
    return { fault: passageFaults.get(text), text };
  });
  const whole = { fault: checkStory({ title, paragraphs }, brief), text: title };
  return [...passages, whole].filter(({ fault }) => fault);
}

describe.each(languages)('sample stories in %s', (language) => {
  it('pass the output check for every value', () => {
    const stories = values.map(({ id }, index) =>
      tell(briefFor(language, { valueIds: [id], family: families[index % families.length] })),
    );
    expect(stories.flatMap(faultsOf)).toEqual([]);
  });

  it('pass it for every challenge, which stays out of the title', () => {
    for (const { id, labels } of challenges) {
      const story = tell(briefFor(language, { challengeId: id }));
      expect(faultsOf(story)).toEqual([]);
      expect(story.text).toContain(labels[language]);
      expect(story.title).not.toContain(labels[language]);
    }
  });

  it('pass it in every plot for every family, at their shortest and their longest', () => {
    const stories = families.flatMap((family) => [
      ...everyPlot(briefFor(language, { family })),
      ...everyPlot(
        briefFor(language, { family, valueIds: threeValues, challengeId: 'confidence-as-a-muslim' }),
      ),
    ]);
    expect(stories.flatMap(faultsOf)).toEqual([]);
    for (const { title, text } of stories) expect(title + text).not.toMatch(/[[\]<>{}|]| {2}/);
  });

  it('pass it for four children with long names in another script', () => {
    const brief = briefFor(language, {
      family: families.at(-1),
      valueIds: threeValues,
      challengeId: 'tidying-up',
    });
    const names = [
      'Abdur Rahman ibn Khalid Al-Ali',
      'نور الهدى بنت عبد الرحمن',
      'Anne-Marie N’Diaye',
      '马小军',
    ];
    brief.children = brief.children.map((child, index) => ({ ...child, name: names[index] }));
    expect(everyPlot(brief).flatMap(faultsOf)).toEqual([]);
  });

  it('name every chosen value, also when two share a category', () => {
    const story = tell(briefFor(language, { valueIds: ['truthfulness', 'keeping-promises', 'gentleness'] }));
    for (const { label } of story.brief.values) expect(story.text).toContain(label);
    expect(faultsOf(story)).toEqual([]);
  });

  it('have a deed for every category', () => {
    expect(new Set(Object.keys(storybooks[language].deeds))).toEqual(
      new Set(values.map(({ category }) => category)),
    );
  });

  it('change setting every night, and never repeat a recent title', () => {
    const told = nights(briefFor(language), 20);
    expect(new Set(told.map(({ title }) => title)).size).toBe(20);
    told.slice(1).forEach((story, index) => expect(settingOf(story)).not.toBe(settingOf(told[index])));
    expect(faultsOf(told.at(-1))).toEqual([]);
  });

  it('keep the setting and the friend in a sequel, and tell something new there', () => {
    for (const first of nights(briefFor(language), 3)) {
      const second = sequelOf(first);
      expect(settingOf(second)).toBe(settingOf(first));
      expect(second.title).not.toBe(first.title);
      expect(second.paragraphs[1]).not.toBe(first.paragraphs[1]);
      expect(settingOf(sequelOf(first, briefFor('en')))).toBe(settingOf(first));
    }
  });
});

describe('agreement', () => {
  it.each([
    ['en', ['boy'], 'Yusuf was tucked in'],
    ['en', ['girl', 'boy'], 'Maryam and Umar were tucked in'],
    ['fr', ['girl'], 'Maryam fut bordée '],
    ['fr', ['girl', 'girl', 'girl'], 'Maryam, Aisha et Layla furent bordées'],
    ['es', ['girl', 'boy'], 'Maryam y Umar estaban arropados'],
    ['ar', ['boy'], 'همس بدعاء النوم، ومسحت ماما على رأسه '],
    ['ar', ['girl'], 'همست بدعاء النوم، ومسحت ماما على رأسها'],
    ['ar', ['girl', 'boy'], 'همسا بدعاء النوم، ومسحت ماما على رأسيهما'],
    ['ar', ['girl', 'girl'], 'همستا بدعاء النوم، ومسحت ماما على رأسيهما'],
    ['ar', ['boy', 'girl', 'girl', 'boy'], 'همسوا بدعاء النوم، ومسحت ماما على رؤوسهم'],
    ['ar', ['girl', 'girl', 'girl'], 'همسن بدعاء النوم، ومسحت ماما على رؤوسهن'],
    ['ar', ['girl', 'boy'], 'نامت مريم وعمر'],
    ['zh', ['girl', 'girl'], '她们轻声'],
  ])('in %s for %j reads "%s"', (language, family, words) => {
    expect(tell(briefFor(language, { family })).text).toContain(words);
  });
});

it('keeps a name that looks like a template as it was typed', () => {
  const name = '{friend} [a|b] <c|d> $&';
  const children = [{ name, age: 5, gender: 'boy', description: '' }];
  expect(tell(briefFor('en', { children })).text).toContain(`${name} fell asleep`);
});

it('continues a story from another writer in a setting of its own', () => {
  const previousStory = { title: 'The Kite', text: 'Maryam flew a kite with her friend Noor.' };
  expect(faultsOf(tell(briefFor('en', { previousStory })))).toEqual([]);
});
