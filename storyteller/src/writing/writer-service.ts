export interface Turn {
  ask: string;
  answer: string;
}

export interface Prompt {
  /** The chat so far. The model carries on from the end of the last answer. */
  turns: Turn[];
  /** Words that may come as often as they like. */
  names: string[];
  /** What the model offered at this point before, and must not begin with again. */
  refused: string[];
}

export interface WriterService {
  setup: { modelPath: string; threads: number; gpu: boolean; mostStories: number };
  info: { onGpu: boolean; storiesAtOnce: number };
  request: Prompt & { grammar: string; seed: number; maxTokens: number };
  /** A little more text. */
  piece: string;
}
