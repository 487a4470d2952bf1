import { LATIN_FRIENDS, LATIN_MARKS, type Phrasebook } from '../phrasebook';

export const pt: Phrasebook = {
  tongue: 'Brazilian Portuguese',
  letters: 'a-zA-ZÀ-ÖØ-öø-ÿ',
  marks: LATIN_MARKS,
  quotes: ['“', '”'],
  space: ' ',
  places: [
    'no pomar de goiabeiras',
    'no jardim do terraço',
    'na praia tranquila',
    'na pequena biblioteca',
    'na padaria da esquina',
    'no campo de trevos',
    'na velha estufa',
    'na feira de flores',
    'no pátio de azulejos',
    'no sítio da colina',
    'no parque dos ipês',
    'na oficina de cerâmica',
  ],
  animals: [
    'o pequeno ouriço',
    'o coelho cinzento',
    'o esquilo ruivo',
    'o patinho amarelo',
    'o gatinho listrado',
    'o carneirinho branco',
    'o pequeno pardal',
    'o potrinho manso',
    'o jovem castor',
    'o beija-flor verde',
  ],
  friends: LATIN_FRIENDS,
  oldFriend: 'um amigo querido',
  leads: ({ all, one, friend, place }) => ({
    title: [`${all.listed} e o`, `${all.listed} e a`],
    plainTitle: [`${all.listed} e ${friend.name}`, `Uma tarde tranquila com ${all.name}`],
    opening: [
      `Numa tarde dourada, ${all.name} ${all.form('passeava', 'passeavam')} ${place}, onde`,
      `O dia estava acabando, e ${all.name} ainda ${all.form('estava', 'estavam')} ${place}. O ar tinha cheiro de`,
      `Sempre havia novidade ${place}. Naquele dia, ${all.name} ${all.form('encontrou', 'encontraram')}`,
    ],
    openingAnywhere: [`Numa tarde tranquila, ${all.name}`, `Tudo começou no dia em que ${all.name}`],
    greeting: [
      `Foi então que chegou ${friend.name}. “Assalamu alaikum!”, disse ${one.name}. “Wa alaikum assalam!”, respondeu ${friend.name}, que trazia`,
      `“Assalamu alaikum!”, chamou uma voz alegre. Era ${friend.name}. “Wa alaikum assalam!”, respondeu ${one.name}, e`,
    ],
    trouble: [
      `De repente, ${one.name} percebeu que`,
      'Mas havia um probleminha. O',
      `Depois de um tempo, ${friend.name} suspirou baixinho, porque`,
    ],
    beginning: [
      `${one.name} respirou devagar. “Bismillah”, disse ${one.form('ele/ela')}, e começou a`,
      `“Bismillah, vamos tentar”, disse ${one.name}. Com muito cuidado, ${one.form('ele/ela')}`,
    ],
    deed: [
      `Então ${one.name} teve uma ideia. ${one.form('Ele/Ela')}`,
      `${one.name} sabia como ajudar. ${one.form('Ele/Ela')}`,
      `Com um grande sorriso, ${one.name}`,
      `Muito ${one.form('atento/atenta')}, ${one.name} pensou um pouco e`,
    ],
    challenge: [
      'Algumas coisas pedem um pouco de treino, e tudo bem.',
      'Então chegou um momento que pedia muita calma.',
    ],
    outcome: [
      `Enfim, estava tudo bem. “Alhamdulillah!”, ${all.form('disse', 'disseram')} ${all.name}. O`,
      `Aos poucos, tudo deu certo. “Alhamdulillah”, sorriu ${one.name}, olhando para`,
    ],
    thanks: [
      `“${all.form('Jazak/Jazaki', 'Jazakum')} Allahu khairan”, disse ${friend.name} com alegria. Depois, sentaram-se para`,
      `“Masha Allah, que gesto bonito!”, disse ${friend.name}. Antes da despedida,`,
    ],
    wonder: [
      `As primeiras estrelas apareciam. “Subhanallah”, sussurrou ${one.name}. O céu estava`,
      'Devagarinho, tudo ficou em silêncio. A lua',
    ],
    bed: [
      `Naquela noite, ${all.name} ${all.form('foi', 'foram')} se deitar. O cobertor era`,
      `Chegou a hora de dormir. ${all.name} ${all.form('bocejou', 'bocejaram')} e`,
    ],
    goodnight: [
      `${all.name} ${all.form('agradeceu', 'agradeceram')} a Allah por aquele dia e ${all.form('adormeceu', 'adormeceram')} de mansinho.`,
      `Allah tinha enchido o dia de coisas boas. Boa noite, ${all.name}.`,
    ],
  }),
};
