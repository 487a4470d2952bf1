import { seededRandom } from '@shared/random';

/** The features that a text has, by number. */
export type Row = Int32Array;

const ROUNDS = 12;
/** Higher fits the examples more closely, and new text less well. */
const COST = 0.008;
const SMOOTHING = 0.8;
/** Even a feature that tells nothing alone may correct another. */
const LEAST_TELLINGNESS = 0.1;

/** How much likelier each feature is on one side than on the other, as the size of a log ratio. One seen only once tells nothing. */
export function tellingness(forbidden: Row[], good: Row[], size: number): Float64Array {
  function count(rows: Row[]) {
    const counts = new Float64Array(size);
    for (const row of rows) for (const feature of row) counts[feature] = (counts[feature] ?? 0) + 1;
    return { counts, total: rows.reduce((total, { length }) => total + length, 0) };
  }
  const [one, other] = [count(forbidden), count(good)];
  const rate = ({ counts, total }: typeof one, feature: number) =>
    ((counts[feature] ?? 0) * (one.total + other.total)) / total + SMOOTHING;
  return one.counts.map((times, feature) =>
    times + (other.counts[feature] ?? 0) < 2
      ? 0
      : LEAST_TELLINGNESS + Math.abs(Math.log(rate(one, feature) / rate(other, feature))),
  );
}

function sum(values: Float64Array, row: Row) {
  let total = 0;
  for (let at = 0; at < row.length; at += 1) total += values[row[at] ?? 0] ?? 0;
  return total;
}

/**
 * The weights of a linear support vector machine with squared hinge loss, by dual coordinate descent
 * (Hsieh et al., 2008). A feature with a greater scale is freer to take a great weight.
 */
export function fit(forbidden: Row[], good: Row[], scales: Float64Array): Float64Array {
  const freedom = scales.map((scale) => scale ** 2);
  const weights = new Float64Array(scales.length);
  const slack = 1 / (2 * COST);
  const sideOf = (rows: Row[], sign: number) =>
    rows.map((row) => ({ row, sign, pull: 0, curvature: sum(freedom, row) + slack }));
  const examples = seededRandom('classifier').shuffle([...sideOf(forbidden, 1), ...sideOf(good, -1)]);

  for (let round = 0; round < ROUNDS; round += 1) {
    for (const example of examples) {
      const { row, sign, pull, curvature } = example;
      const step = Math.max(-pull, (1 - sign * sum(weights, row) - slack * pull) / curvature);
      if (step === 0) continue;
      example.pull += step;
      for (const at of row) weights[at] = (weights[at] ?? 0) + step * sign * (freedom[at] ?? 0);
    }
  }
  return weights;
}
