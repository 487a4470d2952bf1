import proto from 'onnx-proto';

const [FLOAT, INT64] = [1, 7];
const KOKORO_SIGNS =
  '$;:,.!?—…"“” \u0303ʣʥʦʨꭧAIOQSTWYᵊabcdefhijklmnopqrstuvwxyzɑɐɒæβɔɕçɖðʤəɚɛɜɟɡɥɨɪʝɯɰŋɳɲɴøɸθœɹɾɻʁɽʂʃʈʧʊʋʌɣɤχʎʒʔˈˌːʰʲ↓→↗↘ᵻ';

export const isKokoroSign = (sign: string) => KOKORO_SIGNS.includes(sign);

/** An ONNX model from steps such as "c = Add a b". Inputs have their real names, types and ranks. */
function graph(
  inputs: Record<string, [type: number, rank: number]>,
  constants: Record<string, number>,
  steps: string[],
) {
  const node = steps.map((step) => {
    const [output, , opType, ...input] = step.split(' ');
    const attribute = opType === 'Cast' ? [{ name: 'to', type: 2, i: Number(input.pop()) }] : [];
    return { opType, input, output: [output], attribute };
  });
  return proto.onnx.ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 17 }],
    graph: {
      name: 'tiny',
      node,
      initializer: Object.entries(constants).map(([name, value]) => ({
        name,
        dataType: FLOAT,
        floatData: [value],
      })),
      input: Object.entries(inputs).map(([name, [elemType, rank]]) => ({
        name,
        type: { tensorType: { elemType, shape: { dim: Array.from({ length: rank }, () => ({})) } } },
      })),
      output: [{ name: node.at(-1).output[0], type: { tensorType: { elemType: FLOAT } } }],
    },
  }).finish();
}

/** The files of a Kokoro that hums: longer for more phonemes or less speed, at a pitch that the style sets. */
export function tinyKokoro(file: string, index: number, samplesPerPhoneme: number) {
  if (file === 'tokenizer.json') {
    return JSON.stringify({
      model: { vocab: Object.fromEntries([...KOKORO_SIGNS].map((sign, id) => [sign, id])) },
    });
  }
  if (file.startsWith('voices/')) return new Float32Array(510 * 256).fill(Math.sqrt(index + 0.3) / 10_000);
  return graph(
    { input_ids: [INT64, 2], style: [FLOAT, 2], speed: [FLOAT, 1] },
    { zero: 0, one: 1, samplesPerPhoneme },
    [
      'size = Size input_ids',
      `phonemes = Cast size ${FLOAT}`,
      'usual = Mul phonemes samplesPerPhoneme',
      'rate = Squeeze speed',
      'length = Div usual rate',
      'time = Range zero length one',
      'pitch = ReduceSum style',
      'phase = Mul time pitch',
      'waveform = Sin phase',
    ],
  );
}

/** The files of a Supertonic that hisses, with the inputs that its maker's code gives the real one. */
export function tinySupertonic(file: string, index: number) {
  const floats = (...names: string[]) => Object.fromEntries(names.map((name) => [name, [FLOAT, 3]]));
  const style = { dims: [1, 1, 2], data: [[[index, 1]]] };
  const files = {
    'onnx/tts.json': JSON.stringify({
      ae: { sample_rate: 16_000, base_chunk_size: 8 },
      ttl: { chunk_compress_factor: 6, latent_dim: 8 },
    }),
    'onnx/unicode_indexer.json': JSON.stringify(Array.from({ length: 0x1000 }, (_, code) => code)),
    'onnx/duration_predictor.onnx': graph(
      { text_ids: [INT64, 2], ...floats('style_dp', 'text_mask') },
      { each: 0.05 },
      ['letters = ReduceSum text_mask', 'duration = Mul letters each'],
    ),
    'onnx/text_encoder.onnx': graph({ text_ids: [INT64, 2], ...floats('style_ttl', 'text_mask') }, {}, [
      'text_emb = ReduceSum style_ttl',
    ]),
    'onnx/vector_estimator.onnx': graph(
      {
        ...floats('noisy_latent', 'text_emb', 'style_ttl', 'text_mask', 'latent_mask'),
        total_step: [FLOAT, 1],
        current_step: [FLOAT, 1],
      },
      {},
      ['denoised_latent = Add noisy_latent text_emb'],
    ),
    'onnx/vocoder.onnx': graph(floats('latent'), {}, ['wav_tts = Sin latent']),
  };
  return files[file] ?? JSON.stringify({ style_ttl: style, style_dp: style });
}
