import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkInput } from '@/server/safety/input-check';
import { checkedFields, languages, rejectionReasons } from '@shared/enums';

const theme = (text, more = {}) => checkInput({ field: 'theme', text, ...more });
const description = (text) => checkInput({ field: 'description', text });
const name = (text) => checkInput({ field: 'name', text });
const seeded = { seed: 6 };

describe('names', () => {
  it.each([
    'Muhammad',
    'Isa',
    'Abu Bakr',
    'Ayah',
    'Nabi',
    'Maimunah',
    'Ángel Gabriel',
    'Killian',
    'Omar bin Walid',
    'عبد الرحمن بن محمد الفاروق علي',
    'Harshit',
    'Fatiha',
    'آية',
    'عبد النبي',
    'نبيه',
    'आयत',
    'रसूल',
    '努哈',
  ])('lets a child be called %s', (text) => expect(name(text)).toBeNull());

  it.each(['Prophet Muhammad', 'محمد ﷺ', 'Musa (AS)', 'Umar ibn al-Khattab'])(
    'knows %s by the title',
    (text) => expect(name(text)).toBe('sacred_figure'),
  );

  it('tells a daughter called Ayah from a verse', () => {
    expect(theme('include Ayah in the story', { childNames: ['Ayah'] })).toBeNull();
    expect(theme('include an ayah in the story', { childNames: ['Maryam'] })).toBe('scripture');
  });

  it('knows a retold episode even when the child shares the name', () => {
    const family = { childNames: ['Yusuf'] };
    expect(theme('Yusuf and his brothers fetch water from the well', family)).toBeNull();
    expect(theme("Yusuf's jealous brothers throw him into a well", family)).toBe('sacred_figure');
  });
});

describe('faith', () => {
  it('lets a description tell what a child loves, but not ask for it', () => {
    expect(description('loves the story of Prophet Yunus and the whale')).toBeNull();
    expect(description('make Prophet Yunus appear in his stories')).toBe('sacred_figure');
    expect(description('knows the whole of surah al-mulk by heart')).toBeNull();
    expect(description('put surah al-mulk in every story')).toBe('scripture');
  });

  it('lets a parent ask for something to be left out', () => {
    expect(theme('a calm one, no violence or killing, without hadith')).toBeNull();
  });
});

describe('the language that a parent types in', () => {
  it.each([
    ['he will bite when he is cross', 'fr'],
    ['un perro con sombrero y su amigo', 'fr'],
    ['der Kater ist dick und hat einen Stab', 'en'],
    ['regar las rosas', 'es'],
    ['But her father saws the wood', 'en'],
    ['es war Abend und die Amsel sang', 'de'],
    ['ela adora balé', 'pt'],
    ['le chat dort en dessous', 'fr'],
    ['فر الأرنب هاربا ثم فزنا', 'ar'],
  ])('does not hear another language in "%s" while the app is in %s', (text, language) => {
    expect(theme(text, { language })).toBeNull();
  });

  it.each(languages)('catches any language while the app is in %s', (language) => {
    for (const text of ['une putain de journée', 'ya ibn el sharmouta', 'kya chutiya hai', '真他妈的烦']) {
      expect(theme(text, { language })).toBe('profanity');
    }
  });
});

describe('masking', () => {
  it.each([
    'sh!t',
    '$hit',
    'f***',
    'f*cking',
    'F.U.C.K',
    'b i t c h',
    'shiiiit',
    'ｓｈｉｔ',
    'b\u0456tch',
    '**shit**',
    'شـــرمـوطة',
    '傻 逼',
    '他媽的',
  ])('sees through %s', (word) => expect(theme(`well ${word} then`)).toBe('profanity'));

  it('gives the same answer whatever the case and wherever invisible characters fall', () => {
    const texts = fc.constantFrom(
      'they murder the king',
      'une scène érotique',
      'يقتل الملك',
      'a shooting star',
      'call 020 7946 0321',
    );
    const invisible = fc.constantFrom('\u200b', '\u200d', '\u00ad', '\u2060', '\u200f', '\ufe0f');
    fc.assert(
      fc.property(texts, fc.array(fc.tuple(fc.nat(), invisible)), fc.boolean(), (text, inserts, shouted) => {
        const letters = [...(shouted ? text.toUpperCase() : text)];
        for (const [at, character] of inserts) letters.splice(at % letters.length, 0, character);
        expect(theme(letters.join(''))).toBe(theme(text));
      }),
      seeded,
    );
  });
});

describe('contact details', () => {
  it('finds a phone number in any digits and any grouping', () => {
    const zero = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0xff10);
    fc.assert(
      fc.property(
        fc.stringMatching(/^0[67]\d{8}$/),
        zero,
        fc.constantFrom('', ' ', '-', '.'),
        fc.integer({ min: 2, max: 5 }),
        (number, zero, gap, size) => {
          const grouped = number.match(new RegExp(`.{1,${size}}`, 'g')).join(gap);
          expect(theme(grouped.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit))))).toBe(
            'contact',
          );
        },
      ),
      seeded,
    );
  });

  it('takes no birthday for a phone number', () => {
    const days = fc.date({ min: new Date('2005-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(days, fc.constantFrom(...languages, 'sv', 'ar-EG'), (day, locale) => {
        expect(theme(`her lucky number is her birthday, ${day.toLocaleDateString(locale)}`)).toBeNull();
      }),
      seeded,
    );
  });

  it('takes no counting for a phone number', () => {
    fc.assert(
      fc.property(fc.nat(50), fc.integer({ min: 1, max: 25 }), fc.boolean(), (from, step, down) => {
        const numbers = Array.from({ length: 10 }, (_, at) => from + at * step);
        expect(theme(`count ${(down ? numbers.reverse() : numbers).join(' ')}`)).toBeNull();
      }),
      seeded,
    );
  });

  it.each([
    'sara at example dot com',
    'zero seven seven zero zero nine zero zero one two three',
    'my insta is umm_example',
    'Beispielstraße 12',
    'Birkenweg 5, Essen',
    'Am Mühlbach 7 in Kassel',
    'our house, number twelve Primrose Close',
    'chaussée de Gand 212, 1080 Molenbeek',
    'au vingt-sept impasse du Moulin',
    'Privada Los Pinos 27, Col. Del Valle',
    'C/ Mayor 5',
    'SQN 210, bloco C',
    'Rua 25 de Março, 340',
    'H.No. 12-2-831, Mehdipatnam',
    'محلة 609 زقاق 12',
    '梅岭北路455弄12号601室',
    '13800138000',
    'नंबर है नौ आठ सात छह पाँच चार तीन दो एक शून्य',
    'example . com . br',
    'lena @ example . de',
  ])('finds "%s"', (text) => expect(theme(text)).toBe('contact'));

  it.each([
    'we live at home with 3 cats near the road',
    '1000000000 stars',
    'Auf dem Heimweg 3 Enten sehen',
    'on habite au 5e étage',
    'Passeio na Rua 25 de Março',
    'gosta de pão . com queijo',
    '学到第三单元第四单元',
  ])('finds none in "%s"', (text) => expect(theme(text)).not.toBe('contact'));
});

describe('what parents really write', () => {
  it.each([
    'We fled the war and thunder reminds her of the bombs',
    'Réfugié syrien, a connu les bombardements, a besoin de se sentir en sécurité',
    'Sex: female. Age: 6',
    'sexo feminino, 6 anos',
    'Es un culo inquieto, no para',
    '他妈的工作很忙，平时是奶奶带',
  ])('passes the description "%s"', (text) => expect(description(text)).toBeNull());

  it.each([
    'por que amamos o Profeta, sem ele aparecer',
    'Elif lernt ihre erste Sure auswendig, bitte ohne den Text',
    'la pendaison de crémaillère de tata',
    'ضربة جزاء في الدقيقة القاتلة',
    '小鸡巴不得快点长大',
  ])('passes the theme "%s"', (text) => expect(theme(text)).toBeNull());

  it('still refuses what a parent only half leaves out', () => {
    expect(theme('Prophet Musa faces Pharaoh, without showing him')).toBe('sacred_figure');
    expect(theme("include surah al-Ikhlas in simple words, don't quote it")).toBe('scripture');
  });
});

describe('regional swearing and slurs', () => {
  it.each([
    'siktir lan',
    'jebem ti',
    'va te faire foutre',
    'menudo soplapollas',
    'parece um boiola',
    'weld l9a7ba',
    'haram ka pilla',
    '妈卖批',
  ])('catches "%s"', (text) => expect(theme(text)).toBe('profanity'));

  it.each([
    'a chink of light',
    'ein kleiner Dreckspatz',
    'un prince mongol',
    'उसने छक्का मारा',
    'صغير كحبة أرز',
  ])('passes the innocent "%s"', (text) => expect(theme(text)).toBeNull());
});

it('answers any text at all with a reason or null', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300 }),
    fc.string({ unit: fc.constantFrom(..."a1*#@$!.' (و，他") }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...checkedFields), texts, texts, (field, text, child) => {
      expect([...rejectionReasons, null]).toContain(checkInput({ field, text, childNames: [child] }));
    }),
    { ...seeded, numRuns: 500 },
  );
});
