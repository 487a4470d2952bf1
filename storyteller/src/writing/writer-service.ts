export interface Turn {
  ask: string;
  answer: string;
}

export interface Prompt {
  /** The chat so far. The model carries on from the end of the last answer. */
  turns: Turn[];
  /** Shown to a base model in place of the chat. */
  example: string;
  /** Words that may come as often as they like. */
  names: string[];
}

export interface WriterService {
  setup: { modelPath: string; threads: number; gpu: boolean; storiesAtOnce: number };
  info: { onGpu: boolean; takesRequests: boolean };
  request: Prompt & { seed: number; temperature: number; maxTokens: number };
  /** A little more text. */
  piece: string;
}
