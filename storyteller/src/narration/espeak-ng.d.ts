/** The package ships no types. This is the part of it that gives phonemes. */
declare module '@echogarden/espeak-ng-emscripten' {
  interface Phonemiser {
    set_voice(name: string): number;
    /** A line for each clause, with an underscore between phonemes. */
    synthesize_ipa(text: string): { code: number; ipa: string };
  }

  export default function load(): Promise<{ eSpeakNGWorker: new () => Phonemiser }>;
}
