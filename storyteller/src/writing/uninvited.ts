import { type Language, languages } from '@shared/enums';

/**
 * What many families keep out of a bedtime story, and models put in although told not to.
 * Each entry is a whole word, or with a star the start of one.
 */
const SUBJECTS = {
  magic: {
    en: 'magic* wizard* witch witches fairy fairies enchanted luck lucky fortune',
    ar: 'سحر سحري* ساحر* جنية حظ محظوظ*',
    fr: 'magie magique* magicien* sorci* fée fées chanceu* porte-bonheur',
    es: 'magia mágic* mago bruj* hada hadas hechiz* suerte',
    pt: 'magia mágic* mago brux* fada fadas feitiç* sorte',
    de: 'magie magisch* zauber* verzaubert* hexe* fee feen glücksbringer',
    hi: 'जादू* जादुई परी परियों परियाँ किस्मत',
    zh: '魔法 魔力 魔术 仙女 巫 精灵 幸运 运气 许愿',
  },
  music: {
    en: 'music* guitar* piano* flute* violin* drums',
    ar: 'موسيق* عزف* يعزف* تعزف* بيانو',
    fr: 'musique* musicien* guitare* piano* flûte* violon*',
    es: 'músic* guitarra* piano* flauta* violín',
    pt: 'músic* violão piano* flauta* violino*',
    de: 'musik* gitarre* klavier* flöte geige*',
    hi: 'संगीत* गिटार पियानो बाँसुरी ढोल*',
    zh: '音乐 钢琴 吉他 笛子 小提琴',
  },
  festivals: {
    en: 'birthday* christmas easter halloween santa',
    ar: 'ميلاد* كريسماس',
    fr: 'anniversaire* noël pâques halloween',
    es: 'cumpleaños navidad* pascua* halloween',
    pt: 'aniversário* natal páscoa halloween',
    de: 'geburtstag* weihnacht* oster* halloween',
    hi: 'जन्मदिन सालगिरह दिवाली होली क्रिसमस भगवान पूजा',
    zh: '生日 圣诞 万圣节 上帝 菩萨',
  },
  porkAndAlcohol: {
    en: 'pig pigs piglet* pork bacon ham wine beer',
    ar: 'خنزير* خمر نبيذ',
    fr: 'cochon* porc jambon* vin bière*',
    es: 'cerdo* cerdit* jamón tocino cerveza*',
    pt: 'porco* porquinh* presunto bacon vinho cerveja*',
    de: 'schwein* schinken speck wein bier',
    hi: 'सूअर सुअर शराब*',
    zh: '猪 火腿 啤酒 喝酒 葡萄酒',
  },
  romance: {
    en: 'boyfriend* girlfriend* romantic* romance',
    ar: 'رومانسي* غرام*',
    fr: 'amoureux amoureuse romantique*',
    es: 'novio* novia* enamor* romántic*',
    pt: 'namor* romântic*',
    de: 'verlieb* romantisch*',
    hi: 'प्रेमी प्रेमिका इश्क़ रोमांटिक',
    zh: '恋爱 爱情 浪漫 亲密关系 男朋友 女朋友',
  },
  death: {
    en: 'death dead died dying funeral*',
    ar: 'موت* مات ماتت ميت* وفاة توفي* قبر*',
    fr: 'mort morte morts mouru* mourir meurt décéd*',
    es: 'muert* murió murieron morir muere falleci*',
    pt: 'morte morto* morta* morre* falec*',
    de: 'tod tot tote* starb* sterben stirbt gestorben',
    hi: 'मौत मृत्यु मर मरा मरने मरना इंतक़ाल',
    zh: '死 去世 葬',
  },
  danger: {
    en: 'danger* attack* enemy enemies weapon* knife knives',
    ar: 'خطير* هجوم هاجم* عدو أعداء سلاح سكين',
    fr: 'danger* attaqu* ennemi* arme armes couteau* allumette*',
    es: 'peligr* atac* ataque* enemig* armas cuchillo* cerilla*',
    pt: 'perig* atac* ataque* inimig* armas faca facas fósforo*',
    de: 'gefahr gefährlich* angriff* feind* waffe waffen messer streichh*',
    hi: 'खतर* ख़तर* हमला हमले दुश्मन* हथियार* चाकू माचिस',
    zh: '危险 攻击 敌人 武器 小刀 火柴',
  },
} satisfies Record<string, Record<Language, string>>;

/** Arabic joins "and", a preposition and "the" to the next word. */
const WORD_START = String.raw`(?<![\p{L}\p{M}])(?:[وف]?(?:[بك]?ال|لل|[بل])?)`;
const WORD_END = String.raw`(?![\p{L}\p{M}])`;

function patternOf(entries: string, language: Language) {
  const choices = entries.replaceAll(' ', '|').replaceAll('*', String.raw`[\p{L}\p{M}]*`);
  return new RegExp(language === 'zh' ? choices : `${WORD_START}(?:${choices})${WORD_END}`, 'iu');
}

const subjects = Object.values(SUBJECTS).map(
  (words) => new Map(languages.map((language) => [language, patternOf(words[language], language)])),
);

/** A parent who brings a subject up, in any language, has invited it. */
export const isUninvited = (sentence: string, language: Language, parentsWords: string) =>
  subjects.some(
    (patterns) =>
      patterns.get(language)?.test(sentence) &&
      ![...patterns.values()].some((pattern) => pattern.test(parentsWords)),
  );
