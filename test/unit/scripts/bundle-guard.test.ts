import path from 'node:path';

import { expect, it } from 'vitest';

import { assertShipsNoStandIn } from '@/scripts/bundle-guard';

it.each(['dev/app/billing.ts', './test/storyteller/text.ts', path.resolve('dev/run.ts')])(
  'refuses a bundle that holds %s',
  (source) => {
    expect(() => assertShipsNoStandIn(['index.ts', source])).toThrow(source);
  },
);

it("lets a library's own dev and test folders through", () => {
  expect(() =>
    assertShipsNoStandIn(['node_modules/lib/dev/index.js', 'lib/device/sharing.ts']),
  ).not.toThrow();
});
