import {
  type ChatHistoryItem,
  type LlamaModel,
  resolveChatWrapper,
  type Token,
  TokenBias,
} from 'node-llama-cpp';

import { wordsOf } from '../words';
import { RULES } from './prompt';
import type { Prompt } from './writer-service';

/** The start of a longer word. Short words are mostly grammar, and to hinder a word's later pieces misspells it. */
const CONTENT_WORD = /^ ([\p{L}\p{M}]{4}|\p{Script=Arabic}{3})|\p{Script=Han}{2}/u;
/** About four paragraphs. */
const RECENT_TOKENS = 400;

const storyOf = ({ turns }: Prompt) => turns.map(({ answer }) => answer).join(' ');

export function promptReader(model: LlamaModel): (prompt: Prompt) => Token[] {
  if (!model.fileInfo.metadata.tokenizer.chat_template)
    throw new Error('it has no chat template. Choose an instruction-tuned model');

  const wrapper = resolveChatWrapper(model, {
    customWrapperSettings: { gemma4: { reasoning: false }, qwen: { thoughts: 'discourage' } },
  });
  return ({ turns }) => {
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

export const tokensPerWord = (model: LlamaModel, prompt: Prompt) =>
  model.tokenize(storyOf(prompt)).length / wordsOf(storyOf(prompt)).length;

/** What a repeat penalty should act on. A plain one would suppress the names and the grammar too. */
export function wornTokens(model: LlamaModel, prompt: Prompt): Token[] {
  const nameTokens = new Set(prompt.names.flatMap((name) => model.tokenize(`${name} ${name}`)));
  const tokens = model.tokenize(storyOf(prompt) + prompt.refused.join('')).slice(-RECENT_TOKENS);
  return tokens.filter(
    (token) => !nameTokens.has(token) && CONTENT_WORD.test(model.detokenize([token], false, tokens)),
  );
}

/** Sampled afresh, a small model mostly says the same again. */
export const banOpenings = (model: LlamaModel, refused: string[]) =>
  new TokenBias(model.tokenizer).set(
    refused.flatMap((text) => model.tokenize(text, false, 'trimLeadingSpace').slice(0, 1)),
    'never',
  );
