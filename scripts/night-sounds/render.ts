import { seededRandom } from '@shared/random';

import { loudness } from './filters';
import { encodeLoop } from './gapless-mp3';
import { brown, campfire, crickets } from './land';
import { ocean, rain, stream } from './water';

/** Well under the narration, even at full volume. */
const TARGET_LUFS = -26;
/** The loudest drop or crackle is rounded off below this, so that none startles. */
const CEILING = 0.45;

/** Each sound's name is its seed, so every run gives the same bytes. */
export async function* renderSounds() {
  for (const [name, synthesise] of Object.entries({ rain, ocean, stream, crickets, campfire, brown })) {
    const loop = synthesise(seededRandom(name));
    const gain = 10 ** ((TARGET_LUFS - loudness(loop)) / 20);
    const levelled = loop.map((sample) => CEILING * Math.tanh((gain * sample) / CEILING));
    yield { name, mp3: await encodeLoop(levelled) };
  }
}
