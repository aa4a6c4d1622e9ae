// Writes assets/sounds/times-up.wav. Run: npx tsx dev/scripts/synthesizeChime.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_SEC = 1.8;
const ATTACK_SEC = 0.005;
const FADE_OUT_SEC = 0.3;
const PEAK_AMPLITUDE = 0.8 * 32_767;

// A rising major arpeggio (G5, B5, D6, G6), in the range where a phone speaker is loud.
const NOTES = [
  { startSec: 0, frequencyHz: 783.99 },
  { startSec: 0.15, frequencyHz: 987.77 },
  { startSec: 0.3, frequencyHz: 1174.66 },
  { startSec: 0.48, frequencyHz: 1567.98 },
];

// Higher partials decay faster, as on a struck metal bar.
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.32 },
  { frequencyRatio: 2, gain: 0.18, decaySec: 0.16 },
  { frequencyRatio: 4, gain: 0.08, decaySec: 0.05 },
];

function getNoteSample(frequencyHz: number, elapsedSec: number): number {
  if (elapsedSec < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, gain, decaySec } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec;
    sample += gain * Math.exp(-elapsedSec / decaySec) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedSec / ATTACK_SEC);
}

function getChimeSample(timeSec: number): number {
  const sample = NOTES.reduce(
    (sum, note) => sum + getNoteSample(note.frequencyHz, timeSec - note.startSec),
    0,
  );
  return sample * Math.min(1, (DURATION_SEC - timeSec) / FADE_OUT_SEC);
}

const samples = Array.from({ length: DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) =>
  getChimeSample(index / SAMPLE_RATE_HZ),
);
const peak = Math.max(...samples.map(Math.abs));
const wave = new WaveFile();
wave.fromScratch(
  1,
  SAMPLE_RATE_HZ,
  '16',
  samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE)),
);
writeFileSync(path.join(__dirname, '../../assets/sounds/times-up.wav'), wave.toBuffer());
