import { RECORD_SCHEMAS, uuid, type CivilDate, type RecordType } from '@rlt/records';
import { z } from 'zod';

import { mergeReadings } from '../../readings/merge';
import { EMPTY_RECORDS, type RecordSet } from '../../records/recordSet';
import { logsOf } from '../../schedule/timeline';
import { eachOf, type Steps } from '../steps';
import {
  EXPORT_FORMAT,
  noContents,
  type FileContents,
  type FileProblem,
  type Workout,
} from '../types';

const exportSchema = z.object({
  format: z.number(),
  records: z.record(z.string(), z.array(z.unknown())),
});
const withId = z.object({ id: uuid });

/** The calendar is read only to tell which logs are two phones' copies of one session. */
const TYPES_READ: RecordType[] = [
  'SessionLog',
  'HealthDaily',
  'Exercise',
  'PlannedSession',
  'Enrollment',
];

function parsed(text: string): z.infer<typeof exportSchema> | undefined {
  try {
    return exportSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The logs, readings and own exercises in the file of "Export my data". */
export function* readOwnExport(text: string, today?: CivilDate): Steps<FileContents | FileProblem> {
  const file = parsed(text);
  if (!file) return { kind: 'json' };
  if (file.format > EXPORT_FORMAT) return { kind: 'newerExport' };

  const contents = noContents();
  let records: RecordSet = EMPTY_RECORDS;
  let row = 0;
  for (const type of TYPES_READ) {
    const sound: unknown[] = [];
    yield* eachOf(file.records[type] ?? [], (record) => {
      const { data } = RECORD_SCHEMAS[type].safeParse(record);
      row++;
      if (!data || !withId.safeParse(record).success)
        contents.notes.push({ kind: 'badRecord', row });
      else if (!today || !('date' in data) || (data.date ?? '') <= today) sound.push(data);
    });
    records = { ...records, [type]: sound };
  }

  const workouts = logsOf(records).map((original): Workout => {
    const { id: key, date } = original;
    // A typed run's start is when it was typed, which would mislead the search for its copies.
    const startedAt =
      original.kind === 'lift' || original.importId ? original.startedAt : undefined;
    return { ...original, key, date, startedAt, original };
  });
  const days = mergeReadings(records.HealthDaily).map(
    ({ date, hrvMs, restingHr, sleepMin, origin }) => ({
      date,
      hrvMs,
      restingHr,
      sleepMin,
      ...origin,
    }),
  );
  const exercises = records.Exercise.flatMap(({ id: _, name, ...rest }) =>
    name ? { ...rest, name } : [],
  );
  return { ...contents, workouts, days, exercises };
}
