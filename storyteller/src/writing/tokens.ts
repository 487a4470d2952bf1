import {
  type ChatHistoryItem,
  type LlamaModel,
  LlamaText,
  resolveChatWrapper,
  SpecialToken,
  type Token,
  TokenBias,
} from 'node-llama-cpp';

import { RULES } from './prompt';
import type { Prompt } from './writer-service';

/** None of these can be read aloud, and a line break would end the paragraph early. */
const UNSPEAKABLE = ['\n\n', '\n\n\n', '**', ' *', ' **', ' #', ' (', ' [', ...'\n*#（0123456789'];
/** Shorter tokens are mostly grammar, which has to repeat. */
const CONTENT_WORD = /[\p{L}\p{M}]{4}|\p{Script=Arabic}{3}|\p{Script=Han}{2}/u;
/** About four paragraphs. */
const RECENT_TOKENS = 400;

export const takesRequests = (model: LlamaModel) => Boolean(model.fileInfo.metadata.tokenizer.chat_template);

export function promptReader(model: LlamaModel): (prompt: Prompt) => Token[] {
  if (!takesRequests(model)) {
    // A base model takes no instructions, and shown its earlier paragraphs it only echoes them.
    return ({ turns, example }) =>
      LlamaText(new SpecialToken('BOS'), `${example}\n\n${turns.at(-1)?.answer}`).tokenize(model.tokenizer);
  }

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

export function banUnspeakable(model: LlamaModel): TokenBias {
  const bias = new TokenBias(model.tokenizer);
  for (const text of UNSPEAKABLE) {
    const tokens = model.tokenize(text, false, 'trimLeadingSpace');
    if (tokens.length === 1) bias.set(tokens, 'never');
  }
  return bias;
}

/** What a repeat penalty should act on. A plain one would suppress the names and the grammar too. */
export function wornTokens(model: LlamaModel, { turns, names }: Prompt): Token[] {
  const story = turns.map(({ answer }) => answer).join(' ');
  const nameTokens = new Set(names.flatMap((name) => model.tokenize(`${name} ${name}`)));
  return model
    .tokenize(story)
    .slice(-RECENT_TOKENS)
    .filter((token) => !nameTokens.has(token) && CONTENT_WORD.test(model.detokenize([token])));
}
