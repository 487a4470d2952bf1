import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { spokenNameSwapper } from '@/server/narration/spoken-names';
import { languages } from '@shared/enums';
import { tidyText } from '@shared/text';

describe('a spoken name', () => {
  it.each([
    [
      'en',
      'Aisha',
      'Eye-sha',
      "“AISHA!” Aisha’s cat ran to Aisha's bed.",
      "“Eye-sha!” Eye-sha’s cat ran to Eye-sha's bed.",
    ],
    ['en', 'aisha', 'Eye-sha', 'Aisha and aisha', 'Eye-sha and Eye-sha'],
    ['en', 'Ali', 'Ah-lee', 'Ali met Alia in Mali.', 'Ah-lee met Alia in Mali.'],
    ['en', 'Hope', 'Ho-pay', 'Hope was full of hope.', 'Ho-pay was full of hope.'],
    ['en', "Sa'd", 'Saad', 'Sa’d was not sad.', 'Saad was not sad.'],
    ['en', 'A.J. (Jr)', '$& Jay', 'A.J. (Jr) waved at AxJx Jr.', '$& Jay waved at AxJx Jr.'],
    ['fr', 'Aicha', 'Aïcha-a', 'Le chat d’Aïcha', 'Le chat d’Aïcha-a'],
    ['de', 'Yusuf', 'Jussuf', 'Yusufs Katze sah Yusuf.', 'Jussufs Katze sah Jussuf.'],
    ['ar', 'عمر', 'عُمَر', 'وعمر فلعمر بعُمر كعمر، معمر عمران', 'وعُمَر فلعُمَر بعُمَر كعُمَر، معمر عمران'],
    ['ar', 'احمد', 'أَحْمَد', 'قال أحمد لأحمد', 'قال أَحْمَد لأَحْمَد'],
    ['ar', 'الحسن', 'الحَسَن', 'والحسن للحسن', 'والحَسَن للحَسَن'],
    ['ar', 'زيد', 'زَيْد', 'رأت زيدًا وزيداً', 'رأت زَيْدًا وزَيْداً'],
    ['ar', 'علي', 'عَلِي', 'جلس علي على العشب', 'جلس عَلِي على العشب'],
    ['ar', 'Lina', 'لِينَا', 'وLina لـLina', 'ولِينَا لـلِينَا'],
    ['ar', 'لينا', 'Leena', 'ولينا', 'و Leena'],
    ['hi', 'जारा', 'ज़ाहरा', 'ज़ारा की बिल्ली, गुज़ारा', 'ज़ाहरा की बिल्ली, गुज़ारा'],
    ['hi', 'समीर', 'समिर', 'समीर और समीरा', 'समिर और समीरा'],
    ['zh', '乐乐', '月月', '今天乐乐的小猫和乐乐很快乐。', '今天月月的小猫和月月很快乐。'],
    ['zh', 'Aisha', '阿伊莎', '今天Aisha的小猫', '今天阿伊莎的小猫'],
    ['zh', '明', '铭', '明天，明跟妈妈出门。', '明天，铭跟妈妈出门。'],
  ])(
    'in %s replaces %s with %s at every mention, and nothing else',
    (language, name, spokenName, text, spoken) => {
      expect(spokenNameSwapper([{ name, spokenName }], language)(text)).toBe(spoken.normalize());
    },
  );

  it('is never found inside a sibling’s name, or inside another spoken name', () => {
    const swap = spokenNameSwapper(
      [
        { name: 'Ali', spokenName: 'Noor' },
        { name: 'Ali Reza', spokenName: '' },
        { name: 'Noor', spokenName: 'Nuur' },
      ],
      'en',
    );
    expect(swap('Ali, Ali Reza and Noor')).toBe('Noor, Ali Reza and Nuur');
  });

  it('replaces any name that a parent can type', () => {
    const names = fc
      .string({ unit: 'grapheme', minLength: 2, maxLength: 30 })
      .map(tidyText)
      .filter((name) => /\p{L}/u.test(name));
    fc.assert(
      fc.property(names, fc.constantFrom(...languages), (name, language) => {
        expect(spokenNameSwapper([{ name, spokenName: 'Noor' }], language)(`“${name}”`)).toBe('“Noor”');
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
