import { join } from 'node:path';

import { serve } from '../process/serve';
import { loadKokoro } from './kokoro';
import { loadSupertonic } from './supertonic';
import type { Speaker, VoiceService } from './voice-service';
import { castingFor, type VoiceModel, voiceModels } from './voice-table';

const loaders = { kokoro: loadKokoro, supertonic: loadSupertonic };

await serve<VoiceService>(async ({ modelsDir, models, ...hardware }) => {
  const speakers = new Map<VoiceModel, Speaker>();
  for (const model of models) {
    const speak = await loaders[model](join(modelsDir, voiceModels[model].repository), hardware);
    // Warms the model up, and finds a broken one at start.
    for await (const { samples } of speak({
      text: 'Hello.',
      language: 'en',
      casting: castingFor(model, 'en', 'warm'),
    })) {
      if (samples.length === 0) throw new Error(`${model} makes no sound`);
    }
    speakers.set(model, speak);
  }

  return {
    info: null,
    answer({ model, ...utterance }) {
      const speak = speakers.get(model);
      if (!speak) throw new Error(`${model} is not loaded`);
      return speak(utterance);
    },
  };
});
