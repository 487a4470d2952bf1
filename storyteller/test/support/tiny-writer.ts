import { seededRandom } from '@shared/random';

const WIDTH = 64;
const ALIGNMENT = 32;
const CHAT_TEMPLATE =
  "{% for message in messages %}{{ '<|im_start|>' + message['role'] + '\\n' + message['content'] + '<|im_end|>\\n' }}{% endfor %}";

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const f32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const string = (text: string) => Buffer.concat([u64(Buffer.byteLength(text)), Buffer.from(text)]);

// A GGUF value is its type's number, then its bytes.
const whole = (value: number) => [u32(4), u32(value)];
const text = (value: string) => [u32(8), string(value)];
const list = (type: number, items: Buffer[]) => [u32(9), u32(type), u64(items.length), ...items];

/** A Llama of one layer and random weights, in GGUF. It babbles in two-letter words, full stops and a few unspeakable signs. */
export function tinyWriter({ chat }: { chat: boolean }): Buffer {
  const controls = ['<unk>', '<s>', '</s>', '<|im_start|>', '<|im_end|>'];
  const bytes = Array.from(
    { length: 256 },
    (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
  );
  const words = [...'bdfgklmnprstvz'].flatMap((consonant) =>
    [...'aeiou'].map((vowel) => `▁${consonant}${vowel}`),
  );
  const spoken = [...words, '▁12', '▁**', '▁😊', '▁小猫', ...words.slice(0, 10).map((word) => `${word}.▁Oh`)];
  const tokens = [...controls, ...bytes, ...spoken];
  const kinds = tokens.map((token, id) =>
    id === 0 ? 2 : controls.includes(token) ? 3 : bytes.includes(token) ? 6 : 1,
  );

  const random = seededRandom('tiny writer');
  const noise = (rows: number, first?: (row: number) => number) =>
    Float32Array.from({ length: rows * WIDTH }, (_, at) =>
      first && at % WIDTH === 0 ? first(at / WIDTH) : random.range(-0.05, 0.05),
    );
  const ones = new Float32Array(WIDTH).fill(1);
  // The first channel is a constant, through which the output favours stopping, then words, over raw bytes.
  const tensors = Object.entries({
    token_embd: noise(tokens.length, () => 1),
    output: noise(tokens.length, (id) => (tokens[id] === '</s>' ? 3 : kinds[id] === 1 ? 2 : -2)),
    output_norm: ones,
    'blk.0.attn_norm': ones,
    'blk.0.ffn_norm': ones,
    ...Object.fromEntries(
      ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) => [
        `blk.0.${name}`,
        noise(WIDTH),
      ]),
    ),
  });

  const metadata = Object.entries({
    'general.architecture': text('llama'),
    'llama.context_length': whole(8192),
    'llama.embedding_length': whole(WIDTH),
    'llama.feed_forward_length': whole(WIDTH),
    'llama.block_count': whole(1),
    'llama.attention.head_count': whole(1),
    'llama.attention.layer_norm_rms_epsilon': [u32(6), f32(1e-5)],
    'tokenizer.ggml.model': text('llama'),
    'tokenizer.ggml.tokens': list(8, tokens.map(string)),
    'tokenizer.ggml.scores': list(
      6,
      tokens.map(() => f32(0)),
    ),
    'tokenizer.ggml.token_type': list(5, kinds.map(u32)),
    ...(chat && { 'tokenizer.chat_template': text(CHAT_TEMPLATE) }),
  });

  let offset = 0;
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    u32(3),
    u64(tensors.length),
    u64(metadata.length),
    ...metadata.flatMap(([key, value]) => [string(key), ...value]),
    ...tensors.flatMap(([name, weights]) => {
      const shape = weights === ones ? [WIDTH] : [WIDTH, weights.length / WIDTH];
      const start = offset;
      offset += weights.byteLength;
      return [string(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(start)];
    }),
  ]);
  const padding = Buffer.alloc((ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT);
  return Buffer.concat([header, padding, ...tensors.map(([, weights]) => Buffer.from(weights.buffer))]);
}
