import { LATIN_FRIENDS, LATIN_MARKS, type Phrasebook } from '../phrasebook';

export const fr: Phrasebook = {
  tongue: 'French',
  letters: 'a-zA-ZÀ-ÖØ-öø-ÿŒœ',
  marks: `«»${LATIN_MARKS}`,
  quotes: ['« ', ' »'],
  space: ' ',
  places: [
    'dans le verger d’abricotiers',
    'dans le jardin sur le toit',
    'sur la plage tranquille',
    'dans la petite bibliothèque',
    'à la boulangerie du coin',
    'dans le pré de trèfle',
    'dans la vieille serre',
    'au marché aux fleurs',
    'dans la cour aux mosaïques',
    'à la ferme de la colline',
    'dans le parc enneigé',
    'dans l’atelier de poterie',
  ],
  animals: [
    'le petit hérisson',
    'le lapin gris',
    'l’écureuil roux',
    'le caneton jaune',
    'le chaton tigré',
    'l’agneau frisé',
    'le petit moineau',
    'le gentil ânon',
    'le jeune castor',
    'le rouge-gorge',
  ],
  friends: LATIN_FRIENDS,
  oldFriend: 'un ami très cher',
  leads: ({ all, one, friend, place }) => ({
    title: [`${all.listed} et le`, `${all.listed} et la`],
    plainTitle: [`${all.listed} et ${friend.name}`, `Une douce soirée avec ${all.name}`],
    opening: [
      `Par un après-midi doré, ${all.name} ${all.form('se promenait', 'se promenaient')} ${place}, où`,
      `Le jour baissait, et ${all.name} ${all.form('était', 'étaient')} encore ${place}. L’air sentait bon`,
      `Il y avait toujours du nouveau ${place}. Ce jour-là, ${all.name} ${all.form('découvrit', 'découvrirent')}`,
    ],
    openingAnywhere: [`Par un après-midi tranquille, ${all.name}`, `Tout commença le jour où ${all.name}`],
    greeting: [
      `C’est alors qu’arriva ${friend.name}. « Assalamou alaykoum ! » dit ${one.name}. « Wa alaykoum assalam ! » répondit ${friend.name}, qui portait`,
      `« Assalamou alaykoum ! » lança une voix joyeuse. C’était ${friend.name}. « Wa alaykoum assalam ! » répondit ${one.name}, avant de`,
    ],
    trouble: [
      `Soudain, ${one.name} remarqua que`,
      'Mais il y avait un petit souci. Le',
      `Au bout d’un moment, ${friend.name} poussa un petit soupir, car`,
    ],
    beginning: [
      `${one.name} respira lentement. « Bismillah », dit-${one.form('il/elle')}, et ${one.form('il/elle')} se mit à`,
      `« Bismillah, essayons », dit ${one.name}. Tout doucement, ${one.form('il/elle')}`,
    ],
    deed: [
      `Alors, ${one.name} eut une idée. ${one.form('Il/Elle')}`,
      `${one.name} savait comment aider. ${one.form('Il/Elle')}`,
      `Avec un grand sourire, ${one.name}`,
      `${one.form('Attentif/Attentive')}, ${one.name} réfléchit un instant, puis`,
    ],
    challenge: [
      'Certaines choses demandent un peu d’entraînement, et ce n’est pas grave.',
      'Vint alors un moment qui demandait beaucoup de douceur.',
    ],
    outcome: [
      `Enfin, tout allait bien. « Al hamdoulillah ! » ${all.form('dit', 'dirent')} ${all.name}. Le`,
      `Petit à petit, tout s’arrangea. « Al hamdoulillah », sourit ${one.name} en regardant`,
    ],
    thanks: [
      `« ${all.form('Jazak/Jazaki', 'Jazakoum')} Allahou khayran », dit ${friend.name} avec joie. Puis tout le monde`,
      `« Macha Allah, quel beau geste ! » dit ${friend.name}. Avant de partir,`,
    ],
    wonder: [
      `Les premières étoiles s’allumaient. « Soubhan Allah », murmura ${one.name}. Le ciel était`,
      'Peu à peu, tout devint calme. La lune',
    ],
    bed: [
      `Ce soir-là, ${all.name} ${all.form('se glissa', 'se glissèrent')} sous la couette. La chambre était`,
      `L’heure du coucher arriva. ${all.name} ${all.form('bâilla', 'bâillèrent')} et`,
    ],
    goodnight: [
      `${all.name} ${all.form('remercia', 'remercièrent')} Allah pour cette journée, puis ${all.form('s’endormit', 's’endormirent')} doucement.`,
      `Allah avait rempli ce jour de belles choses. Bonne nuit, ${all.name}.`,
    ],
  }),
};
