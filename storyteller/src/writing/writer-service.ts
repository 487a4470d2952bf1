export interface Turn {
  ask: string;
  answer: string;
}

export interface WriterService {
  setup: { modelPath: string; threads: number; gpu: boolean; storiesAtOnce: number };
  info: { onGpu: boolean };
  /** The chat so far. The model carries on from the end of the last answer. */
  request: { turns: Turn[]; seed: number; temperature: number; maxTokens: number };
  /** A little more text. */
  piece: string;
}
