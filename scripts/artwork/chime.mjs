import { Buffer } from "node:buffer";

const SAMPLE_RATE = 44_100;
const SECONDS = 0.6;
const ATTACK_SECONDS = 0.005;
const RELEASE_SECONDS = 0.15;
const PEAK = 0.5;

// Two soft mallet strokes, a fourth apart: D5, then G5.
const STROKES = [
  { start: 0, hertz: 587.33, gain: 0.85 },
  { start: 0.13, hertz: 783.99, gain: 1 },
];

// The modes of a tuned wooden bar. The upper ones die fast, which tells wood from metal.
const MODES = [
  { ratio: 1, gain: 1, decaySeconds: 0.11 },
  { ratio: 3.98, gain: 0.2, decaySeconds: 0.025 },
  { ratio: 9.2, gain: 0.05, decaySeconds: 0.008 },
];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const fade = (share) => (1 - Math.cos(Math.PI * Math.min(share, 1))) / 2;

const ring = (hertz, age) => {
  if (age < 0) return 0;
  const modes = MODES.map(
    ({ ratio, gain, decaySeconds }) =>
      gain * Math.exp(-age / decaySeconds) * Math.sin(2 * Math.PI * hertz * ratio * age),
  );
  return fade(age / ATTACK_SECONDS) * sum(modes);
};

const encodeWav = (samples) => {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write("data", 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
};

/**
 * The puff reminder. It starts and ends at zero, so neither end clicks.
 * @returns {Buffer} A mono 16-bit WAV file.
 */
export const synthesiseChime = () => {
  const samples = Array.from({ length: Math.round(SECONDS * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const strokes = STROKES.map(({ start, hertz, gain }) => gain * ring(hertz, time - start));
    return fade((SECONDS - time) / RELEASE_SECONDS) * sum(strokes);
  });
  const loudest = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return encodeWav(samples.map((sample) => (sample / loudest) * PEAK));
};
