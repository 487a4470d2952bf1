import { composeStory } from '@/dev/storyteller/compose-story';
import { findValue } from '@shared/catalogue';
import type { Language } from '@shared/enums';

import type { Backend } from '../support/backend';
import type { Family } from '../support/family';

/** Each first name has the 30 characters that are allowed. */
export const households = {
  en: {
    names: ['Abdurrahman Muhammad Al-Farouq', 'Maryam', 'Yusuf', 'ليلى'],
    longTitle: 'Abdurrahman and the Very Patient Tortoise Who Carried a Lantern All the Way Home',
    description: 'Loves snails, and asks why about everything',
  },
  ar: {
    names: ['عبد الرحمن عبد العزيز الشرقاوي', 'مريم', 'Yusuf', 'ليلى'],
    longTitle: 'عبد الرحمن والسلحفاة الصبورة التي حملت الفانوس طوال الطريق إلى بيت جدتها',
    description: 'تحب الحلزون، وتسأل عن سبب كل شيء',
  },
  de: {
    names: ['Abdurrahman-Maximilian Mustafa', 'Maryam', 'Yusuf', 'Leyla'],
    longTitle: 'Abdurrahman und die Riesenschildkröte, die ihre Gutenachtlaterne nach Hause trug',
    description: 'Liebt Schnecken und fragt bei allem nach dem Warum',
  },
  hi: {
    names: ['अब्दुर्रहमान मुहम्मद अली हुसैन', 'मरियम', 'Yusuf', 'लैला'],
    longTitle: 'अब्दुर्रहमान और बहुत सब्र वाला कछुआ जो लालटेन को पूरे रास्ते नानी के घर तक ले गया',
    description: 'घोंघे पसंद हैं, और हर बात की वजह पूछती है',
  },
  zh: {
    names: ['阿卜杜拉赫曼穆罕默德法鲁克易卜拉欣伊斯玛仪苏莱曼优素福马文博', '麦尔彦', 'Yusuf', '莱拉'],
    longTitle: '阿卜杜拉赫曼和那只非常有耐心、一路把灯笼背回外婆家的小乌龟',
    description: '喜欢蜗牛，什么都要问为什么',
  },
};

export async function addChildren(parent: Family, names: string[], description = '') {
  const children = [];
  for (const [index, name] of names.entries()) {
    const details = index % 2 ? { gender: 'girl', description } : { gender: 'boy' };
    children.push(await parent.addChild({ name, age: [11, 6, 2, 1][index], ...details }));
  }
  return children;
}

interface Telling {
  language: Language;
  children: { id: string }[];
  valueIds: string[];
  title?: string;
}

/** The test storyteller knows one tale in two languages, so its words give way to the sample storyteller's. */
export async function addTale(backend: Backend, parent: Family, { children, valueIds, ...telling }: Telling) {
  const { language } = telling;
  const recentTitles = (await parent.get('/stories')).body.items.map(({ title }) => title);
  const { id } = await parent.addStory({ childIds: children.map((child) => child.id), valueIds });
  const values = valueIds.map((valueId) => ({ id: valueId, label: findValue(valueId).labels[language] }));
  const { title, paragraphs } = { ...composeStory({ language, children, values, recentTitles }), ...telling };

  await backend.query('UPDATE stories SET title = $2, language = $3 WHERE id = $1', [id, title, language]);
  await backend.query('UPDATE story_paragraphs SET text = ($2::text[])[index + 1] WHERE story_id = $1', [
    id,
    paragraphs,
  ]);
  return { id, title, paragraphs };
}

/** Four children, and a story about them all that has a long title. */
export async function settleIn(backend: Backend, parent: Family, language: Language) {
  const { names, description, longTitle: title } = households[language];
  const children = await addChildren(parent, names, description);
  const valueIds = ['patience', 'thankfulness', 'love-of-the-mosque'];
  return { children, story: await addTale(backend, parent, { language, children, valueIds, title }) };
}
