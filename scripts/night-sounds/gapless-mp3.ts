import { createMp3Encoder } from 'wasm-media-encoders';

import { type Loop, SAMPLE_RATE } from './signal';

const KILOBITS = 64;
const FRAME_SAMPLES = 1152;
const FRAME_BYTES = (FRAME_SAMPLES * KILOBITS * 1000) / (8 * SAMPLE_RATE);
/** LAME puts this many samples of silence first. */
const ENCODER_DELAY = 576;
/** The encoder hears this much of the neighbouring laps, so the seam is coded like any other moment. */
const RUN_UP = 2 * FRAME_SAMPLES;
const RUN_OUT = FRAME_SAMPLES;

/** The silent first frame that tells a decoder what to trim. The encoder package leaves it out. */
function infoFrame(audio: Buffer, loopSamples: number): Buffer {
  const frames = audio.length / FRAME_BYTES;
  const trimStart = ENCODER_DELAY + RUN_UP;
  const trimEnd = frames * FRAME_SAMPLES - trimStart - loopSamples;
  const frame = Buffer.alloc(FRAME_BYTES);
  audio.copy(frame, 0, 0, 4);

  // It follows the header and a mono frame's 17 bytes of side information.
  const info = frame.subarray(21);
  info.write('Info');
  info.writeUInt32BE(0b1111, 4); // frames, bytes, seek table and quality follow
  info.writeUInt32BE(frames, 8);
  info.writeUInt32BE(audio.length + FRAME_BYTES, 12);
  for (let percent = 0; percent < 100; percent++) info[16 + percent] = (percent * 256) / 100;

  const lame = info.subarray(120);
  lame.write('LAME3.100');
  lame.writeUIntBE(trimStart * 2 ** 12 + trimEnd, 21, 3);
  return frame;
}

/** An MP3 that decodes to exactly one lap. */
export async function encodeLoop(loop: Loop): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE,
    outputSampleRate: SAMPLE_RATE,
    bitrate: KILOBITS,
  });
  // The encoder's next call overwrites what it returned.
  const parts = [loop.subarray(-RUN_UP), loop, loop.subarray(0, RUN_OUT)].map((samples) =>
    encoder.encode([samples]).slice(),
  );
  const audio = Buffer.concat([...parts, encoder.finalize()]);
  return Buffer.concat([infoFrame(audio, loop.length), audio]);
}
