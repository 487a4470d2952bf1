import path from 'node:path';

import { test } from '../support/fixtures';
import { households } from './household';
import { tour } from './tour';

const FOLDER = path.resolve(__dirname, '../../../dist/screenshots');
const viewports = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const language of Object.keys(households)) {
  for (const colorScheme of ['light', 'dark']) {
    for (const viewport of viewports) {
      const variant = `${language}-${colorScheme}-${viewport.width}`;

      test.describe(variant, () => {
        test.use({ colorScheme, viewport });
        tour(language, (page, name) => page.screenshot({ path: path.join(FOLDER, variant, `${name}.png`) }));
      });
    }
  }
}
