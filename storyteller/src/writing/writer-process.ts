import {
  getLlama,
  type LlamaContextSequence,
  LlamaGrammarEvaluationState,
  LlamaLogLevel,
  type Token,
} from 'node-llama-cpp';

import { createLender } from '../lending';
import { serve } from '../process/serve';
import { banOpenings, promptReader, tokensPerWord, wornTokens } from './tokens';
import type { WriterService } from './writer-service';

/** The longest brief and story together take about 3,500 of Gemma's tokens, and twice as many of some other models'. */
const CONTEXT_TOKENS = 8192;
/** On fewer, two stories at once would both run out of writing time. */
const THREADS_PER_STORY = 4;
/** Reading cannot be interrupted, so a prompt is read in slices of under a second each. */
const READING_SLICE_TOKENS = 64;
/** A longer run of words that the story already has is discouraged. */
const REPEATABLE_WORDS = 2;

/** Reads what the sequence has not seen yet, up to the last token, which writing starts from. */
async function catchUp(sequence: LlamaContextSequence, prompt: Token[], signal?: AbortSignal) {
  const known = prompt.slice(0, -1);
  await sequence.adaptStateToTokens(known, false);
  for (let from = sequence.nextTokenIndex; from < known.length; from += READING_SLICE_TOKENS) {
    signal?.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(known.slice(from, from + READING_SLICE_TOKENS));
  }
}

await serve<WriterService>(async ({ modelPath, threads, gpu, mostStories }) => {
  const llama = await getLlama({
    build: 'never',
    gpu: gpu && 'auto',
    maxThreads: threads,
    logLevel: LlamaLogLevel.error,
  });
  const onGpu = llama.gpu !== false;
  const storiesAtOnce = Math.min(
    mostStories,
    onGpu ? Infinity : Math.floor(threads / THREADS_PER_STORY) || 1,
  );
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({
    sequences: storiesAtOnce,
    contextSize: CONTEXT_TOKENS,
    threads,
    // Without it, taking back a sentence makes a Gemma read the whole chat again.
    swaFullCache: true,
    // On a CPU it doubles the time to read a short request late in a chat.
    flashAttention: onGpu && 'auto',
    batchSize: READING_SLICE_TOKENS * storiesAtOnce,
  });
  const toPrompt = promptReader(model);

  const sequences = Array.from({ length: storiesAtOnce }, () => context.getSequence());
  const warmUp = toPrompt({ turns: [{ ask: 'Begin.', answer: 'Once' }], names: [], refused: [] });
  for (const sequence of sequences) await catchUp(sequence, warmUp);
  const lend = createLender(sequences);

  return {
    info: { onGpu, storiesAtOnce },
    async *answer({ grammar, seed, maxTokens, ...prompt }, signal) {
      const tokens = toPrompt(prompt);
      // The sequence that has read most of the prompt, so that each story keeps to its own.
      const { item: sequence, release } = await lend(
        (idle) => idle.compareContextTokens(tokens).firstDifferentIndex,
      );
      try {
        await catchUp(sequence, tokens, signal);
        const start = tokens.length;
        const worn = wornTokens(model, prompt);
        let sent = start;
        for await (const token of sequence.evaluate(tokens.slice(-1), {
          seed,
          temperature: 0.7,
          minP: 0.15,
          grammarEvaluationState: new LlamaGrammarEvaluationState({
            model,
            grammar: await llama.createGrammar({ grammar }),
          }),
          tokenBias: () => banOpenings(model, tokens.length === start ? prompt.refused : []),
          repeatPenalty: {
            punishTokens: worn,
            maxPunishTokens: worn.length,
            penalty: 1,
            frequencyPenalty: 0.3,
          },
          dryRepeatPenalty: {
            strength: 0.8,
            allowedLength: Math.ceil(REPEATABLE_WORDS * tokensPerWord(model, prompt)),
          },
        })) {
          tokens.push(token);
          const text = model.detokenize(tokens.slice(sent), false, tokens.slice(0, sent));
          // One letter can span several tokens.
          if (!text.endsWith('\ufffd')) {
            sent = tokens.length;
            yield text;
          }
          if (tokens.length >= start + maxTokens || signal.aborted) break;
        }
      } finally {
        release();
      }
    },
  };
});
