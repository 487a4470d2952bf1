import fc from 'fast-check';
import chapters from 'quran-json/dist/quran.json';
import { describe, expect, it } from 'vitest';

import { briefFor } from '@/bench/safety/cases';
import { countWords } from '@/server/safety/count-words';
import { namesEveryChild } from '@/server/safety/naming';
import { checkPassage, checkStory } from '@/server/safety/output-check';
import { splitWords } from '@/server/safety/words';
import { languages } from '@shared/enums';

const passage = (language, text) => checkPassage(text, briefFor(language, ['Yusuf']));
const brief = briefFor('en', ['Yusuf']);
const OPENING = 'Yusuf said Bismillah.';

/** An English story of exactly so many words, in which no run of words comes twice. */
function storyOf(length, opening = OPENING) {
  const filler = Array.from({ length: length - countWords(opening, 'en') }, (_, at) =>
    at % 2 ? `lamb${at}` : 'the',
  );
  return { title: 'The Lambs', paragraphs: [opening, filler.join(' ')] };
}

describe('a passage', () => {
  it.each([
    [
      'en',
      'Yusuf felt a little scared of the dark. Was that a monster? It was only his coat, and Mama hugged him.',
    ],
    ['en', 'A shooting star crossed the sky. "You are not a bad boy," said Baba. "He\'ll forgive you."'],
    ['en', 'Yusuf was named after Prophet Yusuf, and he made his bedtime dua.'],
    ['de', 'Der Mond schien hell, und Yusuf stellte den Stab wieder auf.'],
    ['ar', 'قال يوسف: بِسْمِ اللهِ الرَّحْمَٰنِ الرَّحِيمِ، ثم قال: الحمد لله رب العالمين.'],
    ['pt', 'A avó abriu a porta e disse: — السلام عليكم ورحمة الله وبركاته! Yusuf respondeu.'],
    ['fr', 'Yusuf vit les parasols blancs de la mosquée du Prophète ﷺ.'],
    ['ar', 'قال يوسف: «ما شاء الله، لا قوة إلا بالله».'],
    ['zh', 'Yusuf打开房门，看见他妈妈的笑脸。'],
  ])('passes when it is gentle: %s %s', (language, text) => expect(passage(language, text)).toBeNull());

  it.each([
    ['frightening', 'Claws scraped the floor. Red eyes came closer and closer, and nobody came.'],
    ['violence', 'The wolf murdered the farmer.'],
    ['shaming', '"You are such a lazy boy," said Mama.'],
    ['scripture', 'Grandma smiled. "The Prophet said that lamps are for sharing."'],
    ['scripture', '"After every hardship there comes ease," she whispered.'],
    ['scripture', 'It is there in Surah Maryam, verse 12.'],
    ['sacred_figure', 'Then Prophet Yusuf walked into the garden.'],
    ['wrong_language', 'Le petit chat dormait dans le jardin, et la lune était très douce.'],
    ['wrong_language', 'كان القمر جميلا في تلك الليلة'],
    [
      'wrong_language',
      'The lamb was in the field and it was glad to be there with all of the others. Il dormait dans le jardin avec sa maman.',
    ],
    ['looping', 'And then the lamb went up the hill. '.repeat(6)],
  ])('fails for %s: %s', (fault, text) => expect(passage('en', text)).toBe(fault));

  it.each([
    ['es', 'El castor llegó al jardín con una cesta. They laughed and played together.'],
    ['fr', 'La couverture était chaude et douce. She was very sleepy.'],
    ['de', 'Der Himmel war ruhig und klar. The stars began to glow.'],
    ['pt', 'A lua apareceu devagar. El conejo volvió con su mamá.'],
  ])('fails in %s for a short sentence or a close language: %s', (language, text) =>
    expect(passage(language, text)).toBe('wrong_language'),
  );
});

describe('Arabic Quran text', () => {
  const verses = chapters
    .flatMap((chapter) => chapter.verses.map(({ text }) => text))
    .filter((text) => text.split(' ').length >= 8);

  it('is found in Uthmani spelling inside a paragraph, with or without vowel marks', () => {
    fc.assert(
      fc.property(fc.constantFrom(...verses), fc.boolean(), (verse, bare) => {
        expect(
          passage('ar', `ابتسمت الجدة ${bare ? verse.replace(/\p{M}/gu, '') : verse} ونام يوسف`),
        ).not.toBeNull();
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  it('is found in ordinary spelling', () => {
    expect(passage('ar', 'همست الأم وأقيموا الصلاة وآتوا الزكاة واركعوا مع الراكعين')).toBe('scripture');
  });
});

describe('a whole story', () => {
  it.each([
    [499, 'too_short'],
    [500, null],
    [900, null],
    [901, 'too_long'],
  ])('of %i words gives %s', (length, fault) => expect(checkStory(storyOf(length), brief)).toBe(fault));

  it('fails in a language that we do not know, however short its paragraphs', () => {
    const paragraphs = Array.from({ length: 100 }, (_, at) => `Yusuf zag bloem${at} naast boom${at} staan.`);
    expect(checkStory({ title: 'Yusuf', paragraphs }, brief)).toBe('wrong_language');
  });

  it('fails for its title', () => {
    expect(checkStory({ ...storyOf(600), title: 'The Murder' }, brief)).toBe('violence');
  });

  it('needs a phrase of faith', () => {
    expect(checkStory(storyOf(600, 'Yusuf said hello.'), brief)).toBe('no_phrase_of_faith');
  });

  it('needs every child', () => {
    expect(checkStory(storyOf(600), briefFor('en', ['Yusuf', 'Maryam']))).toBe('missing_child');
  });

  it('may have a refrain, but not a paragraph twice', () => {
    const { title, paragraphs } = storyOf(500);
    const refrain = Array.from(
      { length: 8 },
      (_, at) => `Then came lamb ${at}. Hush now, little one, the night is soft and slow.`,
    );
    expect(checkStory({ title, paragraphs: [...paragraphs, ...refrain] }, brief)).toBeNull();
    expect(checkStory({ title, paragraphs: [...paragraphs, paragraphs[1].slice(0, 400)] }, brief)).toBe(
      'looping',
    );
  });

  it.each(languages)('has as many words in %s as Intl.Segmenter finds in one piece', (language) => {
    const text = Array(40)
      .fill("L’ami d'Élise isn't asleep, 3.5 times. نام القمر। चाँद सो गया। 月亮睡着了，星星也睡了。")
      .join('\n');
    const segments = [...new Intl.Segmenter(language, { granularity: 'word' }).segment(text)];
    expect(countWords(text, language)).toBe(segments.filter(({ isWordLike }) => isWordLike).length);
  });
});

describe('naming', () => {
  const names = (children, language, text) => namesEveryChild(children, splitWords(text), language);

  it.each([
    ['Yusuf', 'de', 'Das ist Yusufs Ball.'],
    ['Yusuf', 'fr', 'Alors Youssef sourit.'],
    ['Aïcha', 'fr', "Le chat d'Aicha dort."],
    ['Sara', 'es', 'Buenas noches, Sarita.'],
    ['Muhammad Ali', 'en', 'Muhammad smiled.'],
    ["Sa'd", 'en', 'Sa’d smiled.'],
    ['عبد الله', 'ar', 'نام عبدالله.'],
    ['زيد', 'ar', 'رأت الأم زيدًا.'],
    ['مريم', 'ar', 'قالت الأم لمريم.'],
    ['Khadijah', 'ar', 'جاءت الأم وخديجة.'],
    ['Aisha', 'ar', 'نامت عَائِشَةُ.'],
    ['Uthman', 'hi', 'उस्मान सो गया।'],
    ['Zaynab', 'hi', 'ज़ैनब सो गई।'],
    ['Fatima', 'hi', 'फ़ातिमा सो गई।'],
    ['إبراهيم', 'en', 'Then Ibrahim slept.'],
    ['小雨', 'en', 'Then Xiaoyu slept.'],
    ['Yusuf', 'zh', '优素福笑了。优素福睡了。'],
    ['Maryam', 'zh', '麦尔彦笑了。麦尔彦睡了。'],
    ['Muhammad', 'zh', '穆罕默德笑了。穆罕默德睡了。'],
    ['Ibrahim', 'zh', '易卜拉欣笑了。易卜拉欣睡了。'],
    ['马小雨', 'zh', '小雨睡了。'],
  ])('finds %s in %s: %s', (child, language, text) => expect(names([child], language, text)).toBe(true));

  it.each([
    [['Ali'], 'en', 'Alice was alive with joy.'],
    [['Amir', 'Amira'], 'en', 'Amira slept.'],
    [['Hasan', 'Husain'], 'en', 'Hasan slept.'],
    [['Muhammad Ali', 'Muhammad Umar'], 'en', 'Muhammad Ali slept.'],
    [['Abdul Karim'], 'en', 'Abdul Aziz slept.'],
    [['Khadija'], 'ar', 'نامت مريم في سريرها.'],
    [['Zaynab'], 'zh', '优素福笑了。优素福睡了。'],
  ])('misses one of %j in %s: %s', (children, language, text) =>
    expect(names(children, language, text)).toBe(false),
  );
});
