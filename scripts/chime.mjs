// Writes the sound that ends a rest: three rising notes. Run it from the project's root.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const NOTES_HZ = [880, 1109, 1319];
const NOTE_GAP_SEC = 0.16;
const LENGTH_SEC = 0.9;

function note(hz, seconds) {
  if (seconds < 0) return 0;
  const loudness = Math.min(1, seconds / 0.005) * Math.exp(-7 * seconds);
  return loudness * Math.sin(2 * Math.PI * hz * seconds);
}

const samples = Int16Array.from({ length: RATE * LENGTH_SEC }, (_, i) =>
  NOTES_HZ.reduce((sum, hz, n) => sum + 22_000 * note(hz, i / RATE - n * NOTE_GAP_SEC), 0),
);

// A WAV header for 16-bit mono PCM.
const header = Buffer.alloc(44);
header.write('RIFF', 0);
header.writeUInt32LE(36 + samples.byteLength, 4);
header.write('WAVEfmt ', 8);
header.writeUInt32LE(16, 16);
header.writeUInt16LE(1, 20);
header.writeUInt16LE(1, 22);
header.writeUInt32LE(RATE, 24);
header.writeUInt32LE(RATE * 2, 28);
header.writeUInt16LE(2, 32);
header.writeUInt16LE(16, 34);
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync(
  'apps/mobile/assets/rest-over.wav',
  Buffer.concat([header, Buffer.from(samples.buffer)]),
);
