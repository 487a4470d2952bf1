import { LATIN_FRIENDS, LATIN_MARKS, type Phrasebook } from '../phrasebook';

export const en: Phrasebook = {
  tongue: 'English',
  letters: 'a-zA-Zé',
  marks: LATIN_MARKS,
  quotes: ['“', '”'],
  space: ' ',
  places: [
    'in the apricot orchard',
    'in the rooftop garden',
    'on the quiet beach',
    'in the little library',
    'at the corner bakery',
    'in the clover meadow',
    'in the old greenhouse',
    'at the flower market',
    'in the tiled courtyard',
    'on the hillside farm',
    'in the snowy park',
    'in the pottery workshop',
  ],
  animals: [
    'the little hedgehog',
    'the grey rabbit',
    'the red squirrel',
    'the fluffy duckling',
    'the striped kitten',
    'the woolly lamb',
    'the small sparrow',
    'the gentle donkey',
    'the young beaver',
    'the crested hoopoe',
  ],
  friends: LATIN_FRIENDS,
  oldFriend: 'a dear friend',
  leads: ({ all, one, friend, place }) => ({
    title: [`${all.listed} and the`],
    plainTitle: [`${all.listed} and ${friend.name}`, `A quiet evening with ${all.name}`],
    opening: [
      `One golden afternoon, ${all.name} ${all.form('was', 'were')} ${place}, where`,
      `The day was nearly done, and ${all.name} ${all.form('was', 'were')} still ${place}. The air smelled of`,
      `There was always something new to see ${place}. Today, ${all.name} found`,
    ],
    openingAnywhere: [
      `One quiet afternoon, ${all.name}`,
      `The light was turning to honey when ${all.name}`,
      `It all began on the day that ${all.name}`,
    ],
    greeting: [
      `Along came ${friend.name}. “Assalamu alaykum!” said ${one.name}. “Wa alaykum assalam!” said ${friend.name}, who was carrying`,
      `“Assalamu alaykum!” called a cheerful voice. It was ${friend.name}. “Wa alaykum assalam!” ${one.name} answered, and`,
      `${one.name} looked up, and there was ${friend.name}. “Assalamu alaykum!” “Wa alaykum assalam!” Together they`,
    ],
    trouble: [
      `Just then, ${one.name} noticed that`,
      'But there was one small problem. The',
      `After a while, ${friend.name} gave a little sigh, because`,
    ],
    beginning: [
      `${one.name} took a slow breath. “Bismillah,” ${one.form('he/she')} said, and began to`,
      `“Bismillah, let us try,” said ${one.name}. Very carefully, ${one.form('he/she')}`,
    ],
    deed: [
      `Then ${one.name} had an idea. ${one.form('He/She')}`,
      `${one.name} knew just how to help. ${one.form('He/She')}`,
      `${one.name} had been watching closely, and now ${one.form('he/she')}`,
      `With a warm smile, ${one.name}`,
      `${one.name} thought for a moment, and then`,
    ],
    challenge: [
      'Some things take a little practice, and that is all right.',
      'Then came a moment that needed a gentle heart.',
    ],
    outcome: [
      `At last, all was well. “Alhamdulillah!” said ${all.name}. The`,
      `Little by little, it all came right. “Alhamdulillah,” smiled ${one.name}, looking at`,
    ],
    thanks: [
      `“${all.form('JazakAllahu/JazakiAllahu', 'JazakumAllahu')} khayran,” said ${friend.name} happily. Then they sat down together and`,
      `“MashaAllah, that was kindly done,” said ${friend.name}. Before saying goodbye, they`,
    ],
    wonder: [
      `The first stars were coming out. “SubhanAllah,” whispered ${one.name}. The sky was`,
      `Evening settled softly over everything. “SubhanAllah,” breathed ${one.name}. A gentle breeze`,
      'Slowly, the world grew quiet. The moon',
    ],
    bed: [
      `That night, ${all.name} climbed into bed. The blanket was`,
      `Soon it was time for bed. ${all.name} snuggled under`,
      `At home, the lamp glowed low. ${all.name} yawned and`,
    ],
    goodnight: [
      `${all.name} thanked Allah for the day, and drifted gently off to sleep.`,
      `Safe in Allah’s loving care, ${all.name} fell fast asleep.`,
      `Allah had filled the day with good things. Good night, ${all.name}.`,
    ],
  }),
};
