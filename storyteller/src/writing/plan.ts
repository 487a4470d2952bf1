import { findChallenge, findValue } from '@shared/catalogue';
import type { Random } from '@shared/random';
import type { BriefChild, BriefTopic, StoryBrief } from '@shared/storyteller';

import { ageBandFor, images } from './arcs';
import { subjectOf } from './cast';
import type { Leads } from './phrasebook';
import { phrasebooks } from './phrasebooks';
import { openingRequest, quoted } from './prompt';
import { chooseSetting } from './setting';

/** One paragraph: what the model is asked for, and the words that it starts from. */
export interface Beat {
  ask: string;
  lead: string;
  onward: string[];
  ending?: string;
}

export interface Plan {
  title: { ask: string; lead: string; plain: string[] };
  beats: Beat[];
  /** Everyone whom the story may name. */
  names: string[];
}

/** A first try and a better one, however few the children and values. */
const MIN_DEEDS = 2;

function deedAsk(child: BriefChild, value: BriefTopic | undefined, isFirstTurn: boolean) {
  const known = value && findValue(value.id);
  return [
    `${quoted(child.name)} chooses to help${isFirstTurn ? '' : ' in a new way'}.`,
    isFirstTurn && child.description && 'Let what is special about this child matter.',
    value && `Show ${known?.labels.en ?? value.label} in action, without naming it.`,
    known && `Adapt this to the story: a child ${known.behaviour}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function challengeAsk(who: string, challenge: BriefTopic) {
  const known = findChallenge(challenge.id);
  const betterWay = known ? `, then ${known.behaviour}` : ', then manages it';
  return `${who} finds this hard: ${known?.labels.en ?? challenge.label}. ${who} is comforted, never blamed${betterWay}.`;
}

/** Small models lose a plot over six hundred words, so the plot is made here and they write a beat at a time. */
export function planStory(brief: StoryBrief, random: Random): Plan {
  const { language, children, values, challenge, theme } = brief;
  const band = ageBandFor(Math.min(...children.map(({ age }) => age)));
  const arc = random.pick(band.arcs);
  const image = random.pick(images);
  const { friend, place } = chooseSetting(brief, band.animalShare, random);

  const leadsFor = (child: BriefChild) =>
    phrasebooks[language].leads({
      all: subjectOf(children, language),
      first: subjectOf(children.slice(0, 1), language),
      one: subjectOf([child], language),
      friend: subjectOf([friend], language),
      place: place ?? '',
    });

  let turn = random.int(0, children.length - 1);
  const nextChild = () => children[turn++ % children.length] ?? random.pick(children);
  const used = new Set<string>();

  function beat(kind: keyof Leads, ask: string, child = nextChild()): Beat {
    const leads = leadsFor(child);
    const lead = random.pick(leads[kind].filter((text) => !used.has(text)));
    used.add(lead);
    // Told of "the friend", a small model writes just those words.
    return { ask: ask.replace(/the friend\b/gi, quoted(friend.name)), lead, onward: leads.onward };
  }

  const deeds = Array.from({ length: Math.max(children.length, values.length, MIN_DEEDS) }, (_, index) => {
    const child = nextChild();
    return beat(
      index === 0 ? 'beginning' : 'deed',
      deedAsk(child, values[index], index < children.length),
      child,
    );
  });
  const leads = leadsFor(random.pick(children));
  // Among siblings, nobody is made the example.
  const challenged = children.length === 1 ? quoted(nextChild().name) : 'The friend';

  return {
    names: [...children, friend].map(({ name }) => name),
    title: {
      ask: openingRequest(brief, [
        `The friend in it is ${quoted(friend.name)}. The small problem: ${arc.trouble}.`,
        band.style,
      ]),
      lead: random.pick(leads.title),
      plain: leads.plainTitle,
    },
    beats: [
      beat(
        place ? 'opening' : 'openingAnywhere',
        `Open somewhere safe${theme ? ' that suits the theme' : ''}, with a sound, a smell and ${image}. No problem yet.`,
      ),
      beat('greeting', 'The friend arrives and they enjoy something together.'),
      beat('trouble', `The small problem: ${arc.trouble}. Name a feeling. Do not solve it yet.`),
      ...deeds,
      ...(challenge ? [beat('challenge', challengeAsk(challenged, challenge))] : []),
      beat('outcome', `Thanks to what they did, ${arc.outcome}.`),
      ...(deeds.length === MIN_DEEDS || !challenge
        ? [beat('thanks', 'A quiet, happy goodbye to the friend.')]
        : []),
      beat('wonder', `Slow down. Evening comes, in soft, short sentences. Bring back ${image}.`),
      {
        ...beat('bed', 'In bed, warm and drowsy but not yet asleep. Very short, slow sentences.'),
        ending: random.pick(leads.goodnight),
      },
    ],
  };
}
