import { and, eq } from 'drizzle-orm';

import passages from '@/data/voice-previews.json';
import { voicePreviews } from '@/drizzle/schema/audio';
import type { Language, Voice } from '@shared/enums';

import { ApiError } from '../http/api-error';
import type { Ending } from '../narration/mastering';
import type { Narrator } from '../narration/narrator';
import type { Platform } from '../platform';

const VOICE_ENDING = { totalSec: 10 };
const NAME_ENDING = { pauseSec: 0.4 };
const TIMEOUT_MS = 60_000;

export function createPreviews(
  { db, log, storyteller: { voicesVersion = '' } }: Platform,
  narrator: Narrator,
) {
  const loading = new Map<string, Promise<Buffer>>();

  async function record(voice: Voice, language: Language, text: string, ending: Ending) {
    const say = narrator.begin(AbortSignal.timeout(TIMEOUT_MS));
    return say({ text, language, voice, pace: 1 }, ending).catch((err: unknown) => {
      log.error({ err, voice, language }, 'could not make a preview');
      throw new ApiError('unavailable', 'The narrator could not make this preview. Try again shortly.');
    });
  }

  async function keptOrRecorded(voice: Voice, language: Language) {
    const [kept] = await db
      .select({ mp3: voicePreviews.mp3 })
      .from(voicePreviews)
      .where(
        and(
          eq(voicePreviews.voice, voice),
          eq(voicePreviews.language, language),
          eq(voicePreviews.voicesVersion, voicesVersion),
        ),
      );
    if (kept) return kept.mp3;
    const mp3 = await record(voice, language, passages[language], VOICE_ENDING);
    await db.insert(voicePreviews).values({ voice, language, voicesVersion, mp3 }).onConflictDoNothing();
    return mp3;
  }

  return {
    /** Made once and kept. Parents who ask while it is being made share the one recording. */
    ofVoice(voice: Voice, language: Language): Promise<Buffer> {
      const key = `${voice} ${language}`;
      const mp3 = loading.get(key) ?? keptOrRecorded(voice, language).finally(() => loading.delete(key));
      loading.set(key, mp3);
      return mp3;
    },

    /** Never kept: it is a child's name. */
    ofName: (voice: Voice, language: Language, name: string) => record(voice, language, name, NAME_ENDING),
  };
}
