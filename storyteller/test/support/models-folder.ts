import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { filesOf, voiceModels } from '../../src/narration/voice-table';
import { tinyKokoro, tinySupertonic } from './tiny-voices';
import { tinyWriter } from './tiny-writer';

export async function makeModelsFolder({ samplesPerPhoneme = 1500 } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'layluna-models-'));
  const files = [
    ['chat.gguf', tinyWriter({ chat: true })],
    ['base.gguf', tinyWriter({ chat: false })],
    ...filesOf('kokoro').map((file, index) => [
      join(voiceModels.kokoro.repository, file),
      tinyKokoro(file, index, samplesPerPhoneme),
    ]),
    ...filesOf('supertonic').map((file, index) => [
      join(voiceModels.supertonic.repository, file),
      tinySupertonic(file, index),
    ]),
  ];
  for (const [file, content] of files) {
    await mkdir(dirname(join(folder, file)), { recursive: true });
    await writeFile(join(folder, file), content);
  }
  return folder;
}
