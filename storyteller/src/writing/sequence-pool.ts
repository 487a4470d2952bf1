import { Semaphore } from 'async-mutex';
import type { LlamaContextSequence, Token } from 'node-llama-cpp';

/** Lends the idle sequence that has read most of a prompt, so that each story keeps to its own. */
export function createSequencePool(sequences: LlamaContextSequence[]) {
  const turns = new Semaphore(sequences.length);
  /** Longest idle first: on a tie, a new story leaves the sequence of a running one alone. */
  const idle = new Set(sequences);

  return {
    async lease(prompt: Token[]) {
      const [, endTurn] = await turns.acquire();
      const read = (sequence: LlamaContextSequence) =>
        sequence.compareContextTokens(prompt).firstDifferentIndex;
      const sequence = [...idle].reduce((best, other) => (read(other) > read(best) ? other : best));
      idle.delete(sequence);
      return {
        sequence,
        release: () => {
          idle.add(sequence);
          endTurn();
        },
      };
    },
  };
}
