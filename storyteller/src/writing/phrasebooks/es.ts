import { LATIN_FRIENDS, LATIN_MARKS, type Phrasebook } from '../phrasebook';

export const es: Phrasebook = {
  tongue: 'Spanish',
  letters: 'a-zA-ZÁÉÍÓÚÑáéíóúüñ',
  marks: `¡¿«»${LATIN_MARKS}`,
  quotes: ['«', '»'],
  space: ' ',
  places: [
    'en el huerto de naranjos',
    'en el jardín de la azotea',
    'en la playa tranquila',
    'en la pequeña biblioteca',
    'en la panadería de la esquina',
    'en el prado de tréboles',
    'en el viejo invernadero',
    'en el mercado de flores',
    'en el patio de azulejos',
    'en la granja de la colina',
    'en el parque nevado',
    'en el taller de cerámica',
  ],
  animals: [
    'el pequeño erizo',
    'el conejo gris',
    'el ratoncito de campo',
    'el patito amarillo',
    'el gatito rayado',
    'el corderito blanco',
    'el pequeño gorrión',
    'el burrito manso',
    'el joven castor',
    'el colibrí verde',
  ],
  friends: LATIN_FRIENDS,
  oldFriend: 'un querido amigo',
  leads: ({ all, one, friend, place }) => ({
    title: [`${all.listed} y el`, `${all.listed} y la`],
    plainTitle: [`${all.listed} y ${friend.name}`, `Una tarde tranquila con ${all.name}`],
    opening: [
      `Una tarde dorada, ${all.name} ${all.form('estaba', 'estaban')} ${place}, donde`,
      `El día se acababa y ${all.name} ${all.form('seguía', 'seguían')} ${place}. El aire olía a`,
      `Siempre había algo nuevo ${place}. Aquel día, ${all.name} ${all.form('encontró', 'encontraron')}`,
    ],
    openingAnywhere: [`Una tarde tranquila, ${all.name}`, `Todo empezó el día en que ${all.name}`],
    greeting: [
      `Entonces llegó ${friend.name}. «¡Assalamu aleikum!», dijo ${one.name}. «¡Wa aleikum assalam!», respondió ${friend.name}, que traía`,
      `«¡Assalamu aleikum!», saludó una voz alegre. Era ${friend.name}. «¡Wa aleikum assalam!», contestó ${one.name}, y`,
    ],
    trouble: [
      `De pronto, ${one.name} notó que`,
      'Pero había un pequeño problema. El',
      `Al rato, ${friend.name} suspiró bajito, porque`,
    ],
    beginning: [
      `${one.name} respiró despacio. «Bismillah», dijo, y empezó a`,
      `«Bismillah, vamos a intentarlo», dijo ${one.name}. Con mucho cuidado,`,
    ],
    deed: [
      `Entonces ${one.name} tuvo una idea y`,
      `${one.name} sabía cómo ayudar, así que`,
      `Con una gran sonrisa, ${one.name}`,
      `Muy ${one.form('atento/atenta')}, ${one.name} pensó un momento y luego`,
    ],
    challenge: [
      'Algunas cosas necesitan un poco de práctica, y no pasa nada.',
      'Luego llegó un momento que pedía mucha calma.',
    ],
    outcome: [
      `Por fin todo estaba bien. «¡Alhamdulillah!», ${all.form('dijo', 'dijeron')} ${all.name}. El`,
      `Poco a poco, todo se arregló. «Alhamdulillah», sonrió ${one.name}, mirando`,
    ],
    thanks: [
      `«${all.form('Yazak/Yazaki', 'Yazakum')} Allahu jairan», dijo ${friend.name} con alegría. Luego se sentaron a`,
      `«¡Masha Allah, qué gesto tan bonito!», dijo ${friend.name}. Antes de despedirse,`,
    ],
    wonder: [
      `Salían las primeras estrellas. «Subhanallah», susurró ${one.name}. El cielo estaba`,
      'Despacito, todo quedó en silencio. La luna',
    ],
    bed: [
      `Esa noche, ${all.name} ${all.form('se metió', 'se metieron')} en la cama. La manta era`,
      `Llegó la hora de dormir. ${all.name} ${all.form('bostezó', 'bostezaron')} y`,
    ],
    goodnight: [
      `${all.name} ${all.form('dio', 'dieron')} gracias a Allah por aquel día y ${all.form('se quedó dormido/se quedó dormida', 'se quedaron dormidos/se quedaron dormidas')}.`,
      `Allah había llenado el día de cosas buenas. Buenas noches, ${all.name}.`,
    ],
  }),
};
