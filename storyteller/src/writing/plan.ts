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
  ending?: string;
}

export interface Plan {
  title: { ask: string; lead: string; plain: string[] };
  beats: Beat[];
  /** The length that suits the youngest child. */
  words: number;
  /** Everyone whom the story may name. */
  names: string[];
}

/** Beyond this many deeds, a goodbye would leave the other paragraphs too short. */
const MAX_DEEDS_WITH_THANKS = 4;

/** Told of "the friend", a small model writes just those words. A parent's quoted words stay as they are. */
const nameTheFriend = (ask: string, name: string) =>
  ask.replace(/"(?:[^"\\]|\\.)*"|the friend\b/gi, (found) => (found.startsWith('"') ? found : quoted(name)));

function giftAsk({ name, description }: BriefChild, trouble: string) {
  const way = description
    ? `using what is special about ${quoted(name)}: ${quoted(description)}`
    : 'with a small, practical idea';
  return `Because ${trouble}, ${quoted(name)} chooses to help, ${way}.`;
}

function valueAsk({ name }: BriefChild, value: BriefTopic) {
  const known = findValue(value.id);
  return known
    ? `Fit this into the same scene, with a line of dialogue and no moral: ${quoted(name)} ${known.behaviour}.`
    : `${quoted(name)} shows ${quoted(value.label)} by a deed, without naming it.`;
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
    const unused = leads[kind].filter((text) => !used.has(text));
    const lead = random.pick(unused.length > 0 ? unused : leads[kind]);
    used.add(lead);
    return { ask: nameTheFriend(ask, friend.name), lead };
  }

  const deeds = [
    ...children.map((child, index) =>
      beat(index === 0 ? 'beginning' : 'deed', giftAsk(child, arc.trouble), child),
    ),
    ...values.map((value) => {
      const child = nextChild();
      return beat('deed', valueAsk(child, value), child);
    }),
  ];
  const leads = leadsFor(random.pick(children));
  // Among siblings, nobody is made the example.
  const challenged = children.length === 1 ? quoted(nextChild().name) : 'The friend';

  return {
    words: band.words,
    names: [...children, friend].map(({ name }) => name),
    title: {
      ask: openingRequest(brief, [
        `Later a friend comes, ${quoted(friend.name)}, and ${arc.trouble}.`,
        band.style,
      ]),
      lead: random.pick(leads.title),
      plain: leads.plainTitle,
    },
    beats: [
      beat(
        place ? 'opening' : 'openingAnywhere',
        `Set the scene${theme ? ` of the theme, ${quoted(theme)}` : ''}, with a sound, a smell and ${image}. No friend or problem yet.`,
      ),
      beat('greeting', 'The friend arrives and they enjoy something together.'),
      beat('trouble', `The small problem: ${arc.trouble}. Name a feeling. Do not solve it yet.`),
      ...deeds,
      ...(challenge ? [beat('challenge', challengeAsk(challenged, challenge))] : []),
      beat('outcome', `Thanks to what they did, ${arc.outcome}.`),
      ...(deeds.length <= MAX_DEEDS_WITH_THANKS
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
