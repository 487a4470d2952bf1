/** The package ships no types. This is the part of it that the sample voices use. */
declare module '@echogarden/espeak-ng-emscripten' {
  interface Synthesiser {
    /** A language and a variant, such as `en-us+f2`. Answers 0 when the language exists. */
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    set_pitch(pitch: number): void;
    set_range(range: number): void;
    get_samplerate(): number;
    /** Blocks until the text is spoken, or until `onSamples` answers true. */
    synthesize(text: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function load(): Promise<{ eSpeakNGWorker: new () => Synthesiser }>;
}
