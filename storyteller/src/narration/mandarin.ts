import { customPinyin, pinyin } from 'pinyin-pro';

import { wordsOf } from '../words';
import { mandarinReadings } from './lexicon-entries';

const table = (pairs: string) =>
  new Map(pairs.split(/\s+/).map((pair) => [pair.replace(/=.*/, ''), pair.replace(/.*=/, '')]));

const INITIALS = table('b=p p=pʰ d=t t=tʰ g=k k=kʰ h=x j=ʨ q=ʨʰ x=ɕ zh=ꭧ ch=ꭧʰ sh=ʂ r=ɻ z=ʦ c=ʦʰ');
/** The star is where the tone goes. */
const FINALS = table(`a=a* o=wo* e=ɤ* ai=ai* ei=ei* ao=au* ou=ou* an=a*n en=ə*n ang=a*ŋ eng=ə*ŋ ong=ʊ*ŋ er=ɚ*
  i=i* ia=ja* ie=je* iao=jau* iu=jou* iou=jou* io=jo* ian=jɛ*n in=i*n iang=ja*ŋ ing=i*ŋ iong=jʊ*ŋ
  u=u* ua=wa* uo=wo* uai=wai* ui=wei* uei=wei* uan=wa*n un=wə*n uen=wə*n uang=wa*ŋ ueng=wə*ŋ
  ü=y* üe=ɥe* üan=ɥɛ*n ün=y*n n=ə*n ng=ə*ŋ m=ə*m`);
const TONES = ['', '→', '↗', '↓', '↘'];

customPinyin(mandarinReadings);

function syllableSounds(syllable: string, tone: number): string {
  const regular = syllable
    .replace(/^([jqx])u/, '$1ü')
    .replace(/^yu/, 'ü')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u');
  const [, initial = '', final = ''] = /^((?:[zcs]h|[^aeiouü])(?=[aeiouü]))?(.*)$/.exec(regular) ?? [];
  const rhyme = final === 'i' && /^[zcsr]/.test(initial) ? 'ɨ*' : (FINALS.get(final) ?? 'ə*');
  return (INITIALS.get(initial) ?? initial) + rhyme.replace('*', TONES[tone] ?? '');
}

/** Chinese characters as Kokoro's phonemes. eSpeak cannot serve here: it merges the first and fourth tones. */
export function mandarinSounds(text: string): string {
  // Read as a whole, because a character's sound depends on its neighbours.
  const syllables = pinyin(text, { type: 'array', toneType: 'num' });
  return wordsOf(text)
    .map((word) => {
      const own = syllables.splice(0, [...word].length);
      // Standing alone, these two are particles.
      if (word === '地' || word === '得') return syllableSounds('de', 0);
      const tones = own.map((syllable) => Number(/\d$/.exec(syllable)?.[0] ?? 0));
      // Of two third tones in a row, the first rises.
      const spoken = tones.map((tone, index) => (tone === 3 && tones[index + 1] === 3 ? 2 : tone));
      return own
        .map((syllable, index) => syllableSounds(syllable.replace(/\d$/, ''), spoken[index] ?? 0))
        .join('');
    })
    .join(' ');
}
