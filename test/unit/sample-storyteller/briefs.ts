import { findChallenge, findValue } from '@shared/catalogue';

const names = {
  ar: { boy: ['يوسف', 'عمر', 'آدم', 'محمد'], girl: ['مريم', 'عائشة', 'ليلى', 'سارة'] },
  hi: { boy: ['यूसुफ़', 'उमर', 'आदम', 'मुहम्मद'], girl: ['मरियम', 'आयशा', 'लैला', 'सारा'] },
  zh: { boy: ['优素福', '马小军', '阿丹', '穆罕默德'], girl: ['麦尔彦', '阿伊莎', '马兰', '萨拉'] },
  en: { boy: ['Yusuf', 'Umar', 'Adam', 'Muhammad'], girl: ['Maryam', 'Aisha', 'Layla', 'Sara'] },
};

export const families = [
  ['boy'],
  ['girl'],
  ['boy', 'boy'],
  ['girl', 'girl'],
  ['girl', 'boy'],
  ['girl', 'girl', 'girl'],
  ['boy', 'girl', 'girl', 'boy'],
];

export function briefFor(
  language,
  { family = ['girl'], valueIds = ['patience'], challengeId, ...rest } = {},
) {
  const topic = ({ id, labels }) => ({ id, label: labels[language] });
  return {
    language,
    children: family.map((gender, index) => ({
      name: (names[language] ?? names.en)[gender][index],
      age: 5,
      gender,
      description: '',
    })),
    values: valueIds.map(findValue).map(topic),
    challenge: challengeId && topic(findChallenge(challengeId)),
    ...rest,
  };
}
