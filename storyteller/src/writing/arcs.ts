/** The bones of a plot. Each fits any place, friend and theme, and leaves the choices to the values. */
export interface Arc {
  trouble: string;
  outcome: string;
}

interface AgeBand {
  upTo: number;
  words: number;
  style: string;
  /** How often the friend is a talking animal, and not a child. */
  animalShare: number;
  arcs: Arc[];
}

const arc = (trouble: string, outcome: string): Arc => ({ trouble, outcome });

const tiny = [
  arc('the friend cannot find a favourite blanket', 'the blanket turns up somewhere funny'),
  arc('a basket tips and the fruit rolls everywhere', 'the basket is full again and there is a snack'),
  arc('a little plant is thirsty and droops', 'the plant lifts its leaves'),
  arc('a tower that they are stacking keeps tumbling', 'the tower stands, with a leaf on top'),
  arc('soft rain begins and the friend has no dry spot', 'everyone is snug under a little roof'),
  arc('the friend is sleepy but has no comfy place', 'the friend yawns in a soft new bed'),
];

const playful = [
  arc('a parcel has lost its label', 'the parcel reaches its happy owner'),
  arc('more guests are coming than there are cakes', 'there is enough for everyone'),
  arc('a home-made kite will not rise', 'the kite floats on the evening breeze'),
  arc('paint has spilled over a surprise picture', 'the splash becomes the best part of the picture'),
  arc('a toy boat has a torn sail', 'the boat sails with a bright patch'),
  arc('the breeze has scattered the invitations', 'every guest arrives'),
  arc('the friend is too shy to show something they made', 'the friend shows it and beams'),
  arc('two neighbours want the same sunny spot', 'the neighbours enjoy it together'),
];

const thoughtful = [
  arc(
    'something borrowed has cracked, and nobody saw',
    'the owner hears the truth and they mend it together',
  ),
  arc(
    'there is time to finish their own project or to help the friend, not both',
    'the two projects become one',
  ),
  arc('a lovely thing that they find must belong to someone', 'the owner tells why it matters so much'),
  arc('a promise clashes with a more exciting plan', 'the kept promise becomes the best part of the day'),
  arc('a newcomer watches from the edge', 'the newcomer knows just what was missing'),
  arc('an old notebook holds a riddle with a missing line', 'the answer is a kindness to pass on'),
];

const inward = [
  arc('they are praised for work that the friend did', 'the credit goes where it belongs'),
  arc('the friend has been quiet since a misread message', 'an honest talk makes things easy again'),
  arc('weeks of practice seem to have led nowhere', 'a small, real sign of progress appears'),
  arc(
    'the friend is moving away and pretends not to mind',
    'they begin a tradition that distance cannot stop',
  ),
  arc('a shortcut would finish the job, and nobody would know', 'the slower work is something to be glad of'),
  arc('a dull job that helps everyone is left undone', 'it gets done, and nobody needs to know by whom'),
];

const oldest: AgeBand = {
  upTo: Infinity,
  words: 820,
  style: 'Show inner thoughts and real friendship. No baby talk and no stated moral.',
  animalShare: 0,
  arcs: [...thoughtful, ...inward],
};

const younger: AgeBand[] = [
  {
    upTo: 3,
    words: 530,
    style: 'Use tiny sentences and soft, playful sounds. A parent is always near.',
    animalShare: 1,
    arcs: tiny,
  },
  {
    upTo: 6,
    words: 600,
    style: 'Use short, simple sentences and gentle humour.',
    animalShare: 0.85,
    arcs: [...tiny, ...playful],
  },
  {
    upTo: 10,
    words: 730,
    style: 'Use lively, concrete words, and let the children find the answer.',
    animalShare: 0.4,
    arcs: [...playful, ...thoughtful],
  },
];

export const ageBandFor = (age: number) => younger.find(({ upTo }) => age <= upTo) ?? oldest;

/** One of these opens a story and returns at its close. */
export const images = [
  'a lantern that throws star shapes',
  'a long yellow scarf',
  'a feather tipped with blue',
  'the smell of warm bread',
  'a pebble with a white ring',
  'a jar of sea glass',
  'a paper boat',
  'a sprig of jasmine',
  'a patchwork quilt',
  'a dented blue teapot',
  'a pomegranate full of shining seeds',
  'a tiny wooden spinning top',
  'a spiral shell',
  'a ball of red wool',
  'a dandelion clock',
  'a brass compass',
];
