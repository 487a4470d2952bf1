import { getLlama, type LlamaContextSequence, LlamaLogLevel, type Token } from 'node-llama-cpp';

import { serve } from '../process/serve';
import { createSequencePool } from './sequence-pool';
import { banUnspeakable, promptReader, takesRequests, wornTokens } from './tokens';
import type { WriterService } from './writer-service';

/** The longest brief and story together take about 3,000 tokens. */
const CONTEXT_TOKENS = 4096;
/** Reading cannot be interrupted, so a prompt is read in slices of under a second each. */
const READING_SLICE_TOKENS = 64;

/** Reads what the sequence has not seen yet, up to the last token, which writing starts from. */
async function catchUp(sequence: LlamaContextSequence, prompt: Token[], signal?: AbortSignal) {
  const known = prompt.slice(0, -1);
  await sequence.adaptStateToTokens(known, false);
  for (let from = sequence.nextTokenIndex; from < known.length; from += READING_SLICE_TOKENS) {
    signal?.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(known.slice(from, from + READING_SLICE_TOKENS));
  }
}

await serve<WriterService>(async ({ modelPath, threads, gpu, storiesAtOnce }) => {
  const llama = await getLlama({
    build: 'never',
    gpu: gpu && 'auto',
    maxThreads: threads,
    logLevel: LlamaLogLevel.error,
  });
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({
    sequences: storiesAtOnce,
    contextSize: CONTEXT_TOKENS,
    threads,
    // Without it, taking back a sentence makes a Gemma read the whole chat again.
    swaFullCache: true,
  });
  const toPrompt = promptReader(model);
  const tokenBias = banUnspeakable(model);

  const sequences = Array.from({ length: storiesAtOnce }, () => context.getSequence());
  const warmUp = toPrompt({ turns: [{ ask: 'Begin.', answer: 'Once' }], example: '', names: [] });
  for (const sequence of sequences) await catchUp(sequence, warmUp);
  const pool = createSequencePool(sequences);

  return {
    info: { onGpu: llama.gpu !== false, takesRequests: takesRequests(model) },
    async *answer({ seed, temperature, maxTokens, ...prompt }, signal) {
      const tokens = toPrompt(prompt);
      const { sequence, release } = await pool.lease(tokens);
      try {
        await catchUp(sequence, tokens, signal);
        const end = tokens.length + maxTokens;
        const worn = wornTokens(model, prompt);
        let sent = tokens.length;
        for await (const token of sequence.evaluate(tokens.slice(-1), {
          seed,
          temperature,
          minP: 0.1,
          tokenBias,
          repeatPenalty: {
            punishTokens: worn,
            maxPunishTokens: worn.length,
            penalty: 1,
            frequencyPenalty: 0.3,
          },
          dryRepeatPenalty: { strength: 0.8, allowedLength: 3 },
        })) {
          tokens.push(token);
          const text = model.detokenize(tokens.slice(sent), false, tokens.slice(0, sent));
          // One letter can span several tokens.
          if (!text.endsWith('\ufffd')) {
            sent = tokens.length;
            yield text;
          }
          if (tokens.length >= end || signal.aborted) break;
        }
      } finally {
        release();
      }
    },
  };
});
