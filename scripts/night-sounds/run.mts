import { writeFile } from 'node:fs/promises';

import { renderSounds } from './render';

for await (const { name, mp3 } of renderSounds()) {
  await writeFile(new URL(`../../assets/sounds/${name}.mp3`, import.meta.url), mp3);
  console.log(`${name}.mp3  ${(mp3.length / 1e6).toFixed(2)} MB`);
}
