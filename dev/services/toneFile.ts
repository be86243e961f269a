const SAMPLE_RATE_HZ = 8000;
const TONE_FREQUENCY_HZ = 440;
const HEADER_BYTE_COUNT = 44;
const SILENCE_LEVEL = 128;
const PEAK_AMPLITUDE = 30;

/** The header of a mono, 8-bit PCM WAV file. */
function createWavHeader(sampleCount: number): ArrayBuffer {
  const view = new DataView(new ArrayBuffer(HEADER_BYTE_COUNT));
  const writeText = (offset: number, text: string) =>
    new Uint8Array(view.buffer).set(new TextEncoder().encode(text), offset);
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + sampleCount, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ, true); // bytes per second
  view.setUint16(32, 1, true); // bytes per sample
  view.setUint16(34, 8, true); // bits per sample
  writeText(36, 'data');
  view.setUint32(40, sampleCount, true);
  return view.buffer;
}

/** A WAV file with one fading tone per second. */
export function createToneFile(durationMs: number): Blob {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE_HZ);
  const samples = Uint8Array.from({ length: sampleCount }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const amplitude = PEAK_AMPLITUDE * (1 - (timeS % 1));
    return SILENCE_LEVEL + amplitude * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeS);
  });
  return new Blob([createWavHeader(sampleCount), samples], { type: 'audio/wav' });
}
