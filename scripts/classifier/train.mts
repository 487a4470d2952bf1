import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readCases } from '@/bench/safety/cases';
import { kinds } from '@/server/safety/classifier';

import { type Example, examplesOf } from './examples';
import { fit, tellingness } from './fit';

const FOLDERS = ['scripts/classifier/examples', 'test/unit/safety/cases'];
/** Training aims to score a forbidden text this far above zero, and a good one as far below. */
const MARGIN = 1000;
/** Features with no greater weight are left out, which keeps the file small. */
const LEAST_WEIGHT = 10;

/** A text's place stands in for a bias, and the vocabularies' lists know more than the examples show. */
function trustIn(feature: string) {
  if (feature.startsWith('in ')) return 10;
  if (feature.startsWith('#')) return 3;
  return /[#+]/.test(feature) ? 1.5 : 1;
}

const rowsOf = (examples: Example[], wanted: string | null) =>
  examples.filter(({ fault }) => fault === wanted).map(({ row }) => row);

const { written, variants, features } = examplesOf(
  FOLDERS.flatMap((folder) => readdirSync(folder).map((file) => path.join(folder, file)))
    .flatMap(readCases)
    .filter((labelled) => !('field' in labelled && labelled.field === 'name')),
);
const all = [...written, ...variants];

const columns = kinds.map((kind) => {
  const scales = tellingness(rowsOf(written, kind), rowsOf(written, null), features.length).map(
    (telling, at) => telling * trustIn(features[at] ?? ''),
  );
  return fit(rowsOf(all, kind), rowsOf(all, null), scales);
});

const rows = features.flatMap((feature, at) => {
  const weights = columns.map((column) => Math.round((column[at] ?? 0) * MARGIN));
  const matters = weights.some((weight) => Math.abs(weight) >= LEAST_WEIGHT);
  return matters ? [feature, ...weights.map((weight) => weight || '')].join('|') : [];
});
writeFileSync('data/safety/weights.json', `${JSON.stringify(rows.sort(), null, 2)}\n`);
console.log(`Learnt ${rows.length} features from ${written.length} cases.`);
