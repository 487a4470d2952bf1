import {
  type ChatHistoryItem,
  getLlama,
  type LlamaContextSequence,
  LlamaLogLevel,
  type LlamaModel,
  LlamaText,
  resolveChatWrapper,
  SpecialToken,
  type Token,
  TokenBias,
} from 'node-llama-cpp';

import { serve } from '../process/serve';
import { RULES } from './prompt';
import { createSequencePool } from './sequence-pool';
import type { Turn, WriterService } from './writer-service';

/** The longest brief and story together take about 3,000 tokens. */
const CONTEXT_TOKENS = 4096;
/** Reading cannot be interrupted, so a prompt is read in slices of under a second each. */
const READING_SLICE_TOKENS = 64;
/** Nothing here can be read aloud, and a line break would end the paragraph early. */
const UNSPEAKABLE = [
  '\n',
  '\n\n',
  '\n\n\n',
  '*',
  '**',
  ' *',
  ' **',
  '#',
  ' #',
  ' (',
  '（',
  ' [',
  ...'0123456789',
];

function promptReader(model: LlamaModel): (turns: Turn[]) => Token[] {
  if (!model.fileInfo.metadata.tokenizer.chat_template) {
    // A base model takes no instructions: it sees only the story.
    return (turns) =>
      LlamaText(new SpecialToken('BOS'), turns.map(({ answer }) => answer).join('\n\n')).tokenize(
        model.tokenizer,
      );
  }

  const wrapper = resolveChatWrapper(model, {
    customWrapperSettings: { gemma4: { reasoning: false }, qwen: { thoughts: 'discourage' } },
  });
  return (turns) => {
    const chat = turns.flatMap(({ ask, answer }): ChatHistoryItem[] => [
      { type: 'user', text: ask },
      { type: 'model', response: [answer] },
    ]);
    // Plain strings never become control tokens, so a parent's text cannot open a turn of its own.
    const { contextText } = wrapper.generateContextState({
      chatHistory: [{ type: 'system', text: RULES }, ...chat],
    });
    return contextText.tokenize(model.tokenizer);
  };
}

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

  const tokenBias = new TokenBias(model.tokenizer);
  for (const text of UNSPEAKABLE) {
    const tokens = model.tokenize(text, false, 'trimLeadingSpace');
    if (tokens.length === 1) tokenBias.set(tokens, 'never');
  }

  const sequences = Array.from({ length: storiesAtOnce }, () => context.getSequence());
  for (const sequence of sequences) await catchUp(sequence, toPrompt([{ ask: 'Begin.', answer: 'Once' }]));
  const pool = createSequencePool(sequences);

  return {
    info: { onGpu: llama.gpu !== false },
    async *answer({ turns, seed, temperature, maxTokens }, signal) {
      const tokens = toPrompt(turns);
      const { sequence, release } = await pool.lease(tokens);
      try {
        await catchUp(sequence, tokens, signal);
        const end = tokens.length + maxTokens;
        let sent = tokens.length;
        for await (const token of sequence.evaluate(tokens.slice(-1), {
          seed,
          temperature,
          minP: 0.1,
          tokenBias,
          // Punishes repeated runs only. A plain repeat penalty would suppress the children's names.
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
