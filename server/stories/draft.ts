import { limits } from '@shared/limits';
import type { StoryBrief, Storyteller } from '@shared/storyteller';
import { countCharacters } from '@shared/text';

import type { Narrator } from '../narration/narrator';
import { pacingAfter, TITLE_PACING } from '../narration/pacing';
import { countWords } from '../safety/count-words';
import { checkPassage, checkStory, type OutputFault } from '../safety/output-check';
import type { Lifecycle } from './lifecycle';
import { plainParagraphs, plainTitle } from './plain-text';
import { startRecording } from './recorder';
import type { StoryRow } from './story-views';

/** Room for four long names. Anything longer is a paragraph in the title's place. */
const MAX_TITLE_CHARACTERS = 200;

export interface Workshop {
  storyteller: Storyteller;
  narrator: Narrator;
  lifecycle: Lifecycle;
}

/** One try at a story. Either the story is ready after it, or it gives the fault that the checks found. */
export async function makeDraft(
  { storyteller, narrator, lifecycle }: Workshop,
  story: StoryRow,
  brief: StoryBrief,
  draft: AbortController,
): Promise<OutputFault | 'bad_title' | null> {
  const recording = startRecording(narrator, story, draft);
  const paragraphs: string[] = [];
  let title = '';
  let words = 0;

  async function takeTitle(text: string) {
    if (title || countCharacters(text) > MAX_TITLE_CHARACTERS || !text) return 'bad_title';
    const fault = checkPassage(text, brief);
    if (fault) return fault;
    title = text;
    recording.add(text, TITLE_PACING);
    await lifecycle.setTitle(story, text);
    return null;
  }

  async function takeParagraphs(texts: string[]) {
    if (!title) return 'bad_title';
    for (const text of texts) {
      const pacing = pacingAfter(words);
      words += countWords(text, brief.language);
      const fault = words > limits.storyWords.max ? 'too_long' : checkPassage(text, brief);
      if (fault) return fault;
      await lifecycle.addParagraph(story, text);
      paragraphs.push(text);
      recording.add(text, pacing);
    }
    return null;
  }

  const accepts = (markdown: string) => plainParagraphs(markdown).every((text) => !checkPassage(text, brief));
  for await (const { kind, text } of storyteller.writeStory(brief, { signal: draft.signal, accepts })) {
    draft.signal.throwIfAborted();
    const fault = await (kind === 'title'
      ? takeTitle(plainTitle(text))
      : takeParagraphs(plainParagraphs(text)));
    if (fault) return fault;
  }
  draft.signal.throwIfAborted();
  const fault = checkStory({ title, paragraphs }, brief);
  if (fault) return fault;

  await lifecycle.beginNarrating(story);
  await lifecycle.finish(story, await recording.finish());
  return null;
}
