import type { Language } from '@shared/enums';
import type { Speech } from '@shared/storyteller';

import type { Casting, VoiceModel } from './voice-table';

export interface Utterance {
  text: string;
  language: Language;
  casting: Casting;
}

export interface Hardware {
  threads: number;
  gpu: boolean;
}

export type Speaker = (utterance: Utterance) => AsyncIterable<Speech>;

export interface VoiceService {
  setup: Hardware & { modelsDir: string; models: VoiceModel[] };
  info: null;
  request: Utterance & { model: VoiceModel };
  /** A sentence, or as much of a long one as the model can say at once. */
  piece: Speech;
}
