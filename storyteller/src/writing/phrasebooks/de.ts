import { LATIN_FRIENDS, LATIN_MARKS, type Phrasebook } from '../phrasebook';

export const de: Phrasebook = {
  tongue: 'German',
  letters: 'a-zA-ZÄÖÜäöüßé',
  marks: `„${LATIN_MARKS}`,
  quotes: ['„', '“'],
  space: ' ',
  places: [
    'im alten Obstgarten',
    'im Dachgarten',
    'am stillen Strand',
    'in der kleinen Bücherei',
    'in der Bäckerei an der Ecke',
    'auf der Kleewiese',
    'im alten Gewächshaus',
    'auf dem Blumenmarkt',
    'im bunten Innenhof',
    'auf dem Bauernhof am Hügel',
    'im verschneiten Park',
    'in der Töpferwerkstatt',
  ],
  animals: [
    'der kleine Igel',
    'der graue Hase',
    'der flinke Hamster',
    'der runde Maulwurf',
    'der getigerte Kater',
    'der freundliche Dachs',
    'der kleine Spatz',
    'der sanfte Esel',
    'der junge Biber',
    'der grüne Frosch',
  ],
  friends: LATIN_FRIENDS,
  oldFriend: 'ein lieber Freund',
  leads: ({ all, one, friend, place }) => ({
    title: [`${all.listed} und der`, `${all.listed} und die`, `${all.listed} und das`],
    plainTitle: [`${all.listed} und ${friend.name}`, `Ein stiller Abend mit ${all.name}`],
    opening: [
      `An einem goldenen Nachmittag ${all.form('war', 'waren')} ${all.name} ${place}, wo`,
      `Der Tag ging zu Ende, und ${all.name} ${all.form('war', 'waren')} noch ${place}. Die Luft duftete nach`,
      `Es gab immer etwas Neues ${place}. Heute ${all.form('entdeckte', 'entdeckten')} ${all.name}`,
    ],
    openingAnywhere: [
      `An einem stillen Nachmittag ${all.form('war', 'waren')} ${all.name}`,
      `Alles begann an dem Tag, als ${all.name}`,
    ],
    greeting: [
      `Da kam ${friend.name} vorbei. „Assalamu alaikum!“, sagte ${one.name}. „Wa alaikum assalam!“, antwortete ${friend.name} und`,
      `„Assalamu alaikum!“, rief eine fröhliche Stimme. Es war ${friend.name}. „Wa alaikum assalam!“, antwortete ${one.name}. Gemeinsam`,
    ],
    trouble: [
      `Auf einmal bemerkte ${one.name}, dass`,
      'Doch es gab ein kleines Problem. Der',
      `Nach einer Weile seufzte ${friend.name} leise, denn`,
    ],
    beginning: [
      `${one.name} atmete langsam ein. „Bismillah“, sagte ${one.form('er/sie')} und begann,`,
      `„Bismillah, wir versuchen es“, sagte ${one.name}. Ganz vorsichtig`,
    ],
    deed: [
      `Da hatte ${one.name} eine Idee. ${one.form('Er/Sie')}`,
      `${one.name} wusste, was helfen würde. ${one.form('Er/Sie')}`,
      `${one.name} lächelte warm und`,
      `${one.name} dachte einen Moment nach. Dann`,
    ],
    challenge: [
      'Manches braucht ein wenig Übung, und das ist in Ordnung.',
      'Dann kam ein Augenblick, der ein ruhiges Herz brauchte.',
    ],
    outcome: [
      `Endlich war alles gut. „Alhamdulillah!“, ${all.form('sagte', 'sagten')} ${all.name}. Die`,
      `Nach und nach gelang es. „Alhamdulillah“, sagte ${one.name} und schaute auf`,
    ],
    thanks: [
      `„${all.form('Dschasak/Dschasaki', 'Dschasakum')} Allahu chairan“, sagte ${friend.name} froh. Dann setzten sie sich`,
      `„Maschallah, das war lieb“, sagte ${friend.name}. Zum Abschied`,
    ],
    wonder: [
      `Die ersten Sterne erschienen. „Subhanallah“, flüsterte ${one.name}. Der Himmel war`,
      'Langsam wurde alles still. Der Mond',
    ],
    bed: [
      `Am Abend ${all.form('kuschelte', 'kuschelten')} sich ${all.name} ins Bett. Die Decke war`,
      `Bald war Schlafenszeit. ${all.name} ${all.form('gähnte', 'gähnten')} und`,
    ],
    goodnight: [
      `${all.name} ${all.form('dankte', 'dankten')} Allah für diesen Tag und ${all.form('schlief', 'schliefen')} ruhig ein.`,
      `Allah hatte den Tag mit guten Dingen gefüllt. Gute Nacht, ${all.name}.`,
    ],
  }),
};
