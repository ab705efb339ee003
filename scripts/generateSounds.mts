// Synthesizes the loops in assets/sounds/. Run: npx tsx scripts/generateSounds.mts
import { writeFile } from "node:fs/promises";

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;

const SIREN_CENTER_HZ = 2_200;
const SIREN_DEVIATION_HZ = 900;
const SIREN_SWEEP_HZ = 3;

const RINGTONE_NOTES_HZ = [784, 988, 1175, 1568, 1175, 988, 880, 1175, 1480, 1175];
const RINGTONE_NOTE_SECONDS = 0.17;

/** Sweeps the band where a phone speaker is loudest. Whole-number frequencies loop without a click. */
function getSirenSample(seconds: number): number {
  const sweepPhase =
    (SIREN_DEVIATION_HZ / SIREN_SWEEP_HZ) * Math.sin(2 * Math.PI * SIREN_SWEEP_HZ * seconds);
  return Math.tanh(2 * Math.sin(2 * Math.PI * SIREN_CENTER_HZ * seconds + sweepPhase));
}

/** A marimba-like note: a decaying fundamental with a short overtone two octaves above. */
function getNoteSample(frequencyHz: number, seconds: number): number {
  if (seconds < 0) return 0;
  const phase = 2 * Math.PI * frequencyHz * seconds;
  const attack = Math.min(1, seconds / 0.004);
  const fundamental = Math.sin(phase) * Math.exp(-7 * seconds);
  return attack * (fundamental + 0.3 * Math.sin(4 * phase) * Math.exp(-28 * seconds));
}

function getRingtoneSample(seconds: number): number {
  return RINGTONE_NOTES_HZ.reduce(
    (sum, frequencyHz, index) =>
      sum + getNoteSample(frequencyHz, seconds - index * RINGTONE_NOTE_SECONDS),
    0,
  );
}

/** Encodes mono 16-bit PCM, normalized to full scale. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataBytes, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(
      Math.round((sample / peak) * 32_767),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return wav;
}

async function writeSound(
  name: string,
  durationSeconds: number,
  getSample: (seconds: number) => number,
) {
  const samples = Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
  await writeFile(`assets/sounds/${name}.wav`, encodeWav(samples));
}

await writeSound("siren", 2, getSirenSample);
await writeSound("ringtone", 3, getRingtoneSample);
