import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { languages } from '@shared/enums';
import { seededRandom } from '@shared/random';

import { breathsOf } from '../src/narration/breaths';
import { lookUpSounds, respell } from '../src/narration/lexicon';
import { loadPhonemiser } from '../src/narration/phonemes';
import { planStory } from '../src/writing/plan';
import { briefFor, child } from './support/briefs';
import { isKokoroSign } from './support/tiny-voices';

const phonemise = await loadPhonemiser();

const leadsIn = (language) => [
  ...new Set(
    [[child('Aisha')], [child('Yusuf', 'boy')], [child('Aisha'), child('Khadija')]]
      .flatMap((children) =>
        [...'abcde'].map((seed) => planStory(briefFor({ language, children }), seededRandom(seed))),
      )
      .flatMap(({ beats }) => beats.map(({ lead, ending = '' }) => `${lead} ${ending}`)),
  ),
];

describe('phonemes', () => {
  it.each([
    ['en', 'Bismillah!', 'bɪsmɪlˈɑ!'],
    ['en', 'BISMILLAH', 'bɪsmɪlˈɑ'],
    ['en', 'Maryam’s', 'mˈɑɹjəmz'],
    ['en', "Yusuf's", 'jˈusʊfs'],
    ['en', 'Idris’s', 'ɪdɹˈisɪz'],
    ['es', 'Allah', 'alˈa'],
    ['fr', 'd’Aïcha', 'dˈaiʃa'],
    ['de', 'Jazak Allahu khairan', 'ʤazˌaːkalˈaːhu xˈIran'],
    ['ar', 'بسم الله', 'bismillˈaːh'],
    ['ar', 'مريم ويوسف', 'mˈarjam wajˈuːsuf'],
    ['zh', '妈，麻，马，骂。', 'ma→, ma↗, ma↓, ma↘.'],
    ['hi', 'जज़ाकल्लाहु', 'ʤəzˌaːkəlːˈaːhu'],
    ['zh', '你好', 'ni↗xau↓'],
    ['zh', '月亮', 'ɥe↘lja↘ŋ'],
  ])('in %s say %s', (language, text, sounds) => {
    expect(phonemise(text, language)).toBe(sounds);
  });

  it.each(languages)('in %s say a name in any script', (language) => {
    for (const name of ['Maryam', 'مريم', 'मरियम', '马兰'])
      expect(phonemise(name, language)).toMatch(/^m.{4,11}$/u);
  });

  it.each(languages)('in %s are all signs that Kokoro knows', (language) => {
    const signs = new Set(leadsIn(language).flatMap((lead) => [...phonemise(lead, language)]));
    expect([...signs].filter((sign) => !isKokoroSign(sign))).toEqual([]);
  });
});

describe('the lexicon', () => {
  it.each(['en', 'fr', 'es', 'pt', 'de', 'ar', 'hi'])(
    'knows every phrase of faith that the writer uses in %s',
    (language) => {
      const unknown = leadsIn(language).flatMap((lead) =>
        lookUpSounds(lead, language).filter(({ sounds }) => !sounds),
      );
      expect(unknown.map(({ text }) => text).join()).not.toMatch(/llah|salam|الله|لله|عليكم|ल्लाह|सलाम/i);
    },
  );

  it('leaves alone an everyday word that is also a name, and a parent’s own vowel marks', () => {
    expect(lookUpSounds('la musa y el aya', 'es')).toEqual([{ text: 'la musa y el aya' }]);
    expect(respell('عَمْر', 'ar')).toBe('عَمْر');
  });

  it.each([
    ['de', 'Yusuf und Khadija', 'Jussuf und Chadiedscha'],
    ['es', 'Gracias a Allah.', 'Gracias a Alá.'],
    ['ar', 'قال عمر لمريم', 'قال عُمَر لِمَرْيَم'],
    ['ar', 'قالت Aisha', 'قالت عَائِشَة'],
  ])('respells for a voice that reads letters in %s: %s', (language, text, spoken) => {
    expect(respell(text, language)).toBe(spoken);
  });
});

describe('breaths', () => {
  it('end with the sentence in every script', () => {
    const sentences = [
      '“Is it really morning?” she asked. ',
      'هل ظهر القمر في السماء؟ ',
      'चाँद आसमान में निकल आया। ',
      '月亮慢慢地升起来了，花园里真安静。',
      'And everyone fell asleep.',
    ];
    expect(breathsOf(sentences.join(''), () => true)).toEqual(sentences);
  });

  it('lose nothing and always fit', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab A,.!”。月؟।'), maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(text, fc.integer({ min: 1, max: 60 }), (passage, most) => {
        const breaths = breathsOf(passage, ({ length }) => length <= most);
        expect(breaths.join('')).toBe(passage);
        expect(breaths.filter(({ length }) => length > most)).toEqual([]);
      }),
      { seed: 7 },
    );
  });
});
