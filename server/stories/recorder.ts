import { mp3Seconds } from '../narration/mp3-format';
import type { Narrator } from '../narration/narrator';
import { spokenNameSwapper } from '../narration/spoken-names';
import type { Recording } from './lifecycle';
import { plainTitle } from './plain-text';
import type { StoryRow } from './story-views';

export class NarrationError extends Error {}

/** Narrates a draft's title and paragraphs as they are written. A passage that fails aborts the draft. */
export function startRecording(narrator: Narrator, story: StoryRow, draft: AbortController) {
  const { language, voice, childSnapshot, childDetails } = story;
  const withSpokenNames = spokenNameSwapper(
    childSnapshot.map(({ name }, index) => ({
      // As the story shows it: without the emoji that a parent may have added.
      name: plainTitle(name) || name,
      spokenName: childDetails?.[index]?.spokenName ?? '',
    })),
    language,
  );
  const say = narrator.begin(draft.signal);
  const pieces: Promise<Buffer>[] = [];

  return {
    add(text: string, { pace, pauseSec }: { pace: number; pauseSec: number }) {
      const piece = say({ text: withSpokenNames(text), language, voice, pace }, { pauseSec });
      piece.catch((cause: unknown) => draft.abort(new NarrationError('Narration failed.', { cause })));
      pieces.push(piece);
    },

    async finish(): Promise<Recording> {
      const recorded = await Promise.all(pieces);
      let bytes = 0;
      const ends = recorded.map((piece) => mp3Seconds((bytes += piece.length)));
      // The title comes first, so each paragraph starts where the piece before it ends.
      return { mp3: Buffer.concat(recorded), paragraphStartsSec: ends.slice(0, -1) };
    },
  };
}
