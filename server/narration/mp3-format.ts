/** One constant bit rate for all audio: pieces join end to end, and a byte offset is a time. */
export const mp3Format = { channels: 1, outputSampleRate: 24_000, bitrate: 48 } as const;

export const mp3Seconds = (byteLength: number) => (byteLength * 8) / (mp3Format.bitrate * 1000);
