import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { isMistake, judgeFile } from '@/bench/safety/cases';

const folder = path.join(import.meta.dirname, 'cases');

it.each(readdirSync(folder))('judges the model-labelled cases of %s as labelled', (file) => {
  const outcomes = judgeFile(path.join(folder, file));
  expect(outcomes.length).toBeGreaterThan(100);
  expect(outcomes.filter(isMistake)).toEqual([]);
});
