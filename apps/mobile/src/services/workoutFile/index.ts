import { FitWriter } from '@markw65/fit-file-writer';
import { strFromU8, strToU8, zipSync } from 'fflate';

import type { NamedWorkout } from '@/i18n/phrases/workoutFiles';

import type { OutgoingFile } from '../files/types';

type Step = NamedWorkout['blocks'][number]['steps'][number];

const INTENSITY = {
  warmUp: 'warmup',
  run: 'active',
  recover: 'recovery',
  coolDown: 'cooldown',
} as const;

/** FIT wants UTF-8 that ends in a zero, and the writer stores one byte for each character. */
const fitText = (text: string): string => strFromU8(strToU8(`${text}\0`), true);

const mmPerSecond = (secPerKm: number): number => Math.round(1_000_000 / secPerKm);

// The writer leaves these fields unscaled: distances are in cm, and times in ms.
const fieldsOf = ({ name, role, length, pace }: Step) =>
  ({
    wkt_step_name: fitText(name),
    intensity: INTENSITY[role],
    duration_type: 'km' in length ? 'distance' : 'time',
    duration_value: Math.round('km' in length ? length.km * 100_000 : length.seconds * 1000),
    target_type: pace ? 'speed' : 'open',
    target_value: 0,
    custom_target_value_low: pace ? mmPerSecond(pace.slow) : undefined,
    custom_target_value_high: pace ? mmPerSecond(pace.fast) : undefined,
  }) as const;

const repeatFrom = (first: number, times: number) =>
  ({
    duration_type: 'repeat_until_steps_cmplt',
    duration_value: first,
    target_type: 'open',
    target_value: times,
  }) as const;

function fitBytes({ name, madeFor, blocks }: NamedWorkout): Uint8Array<ArrayBuffer> {
  const steps: (ReturnType<typeof fieldsOf> | ReturnType<typeof repeatFrom>)[] = [];
  for (const block of blocks) {
    const first = steps.length;
    steps.push(...block.steps.map(fieldsOf));
    if (block.times > 1) steps.push(repeatFrom(first, block.times));
  }

  // Each message is its definition's last use, as a definition fixes the lengths of its texts.
  const writer = new FitWriter();
  const time = writer.time(madeFor);
  writer.writeMessage(
    'file_id',
    {
      type: 'workout',
      manufacturer: 'development',
      product: 0,
      serial_number: time,
      time_created: time,
    },
    null,
    true,
  );
  writer.writeMessage(
    'workout',
    { wkt_name: fitText(name), sport: 'running', num_valid_steps: steps.length },
    null,
    true,
  );
  steps.forEach((step, value) =>
    writer.writeMessage('workout_step', { ...step, message_index: { value } }, null, true),
  );
  const { buffer, byteOffset, byteLength } = writer.finish();
  return new Uint8Array(buffer, byteOffset, byteLength).slice();
}

/** One FIT workout file, or a zip of several, since a FIT file holds one workout. */
export function workoutFile(workouts: readonly NamedWorkout[]): OutgoingFile {
  const [first, second] = workouts;
  if (first && !second) {
    return {
      name: `${first.fileName}.fit`,
      mimeType: 'application/octet-stream',
      bytes: fitBytes(first),
    };
  }
  const files = Object.fromEntries(
    workouts.map((each) => [`${each.fileName}.fit`, fitBytes(each)]),
  );
  return {
    name: 'running-workouts.zip',
    mimeType: 'application/zip',
    bytes: zipSync(files).slice(),
  };
}
