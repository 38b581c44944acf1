import { civilDateOf } from '../../time/civil';
import { fileOf, lines, planOf, problemOf } from '../testing/read';
import type { FileAnswers } from '../types';

const logsIn = (text: string, answers?: FileAnswers) =>
  planOf(text, undefined, answers).history.logs;
const LB = 0.45359237;
const STRONG = lines(
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
  '2026-04-24 09:40:00,Legs,51m,Squat (Barbell),W,60,5,0,0,"two\nlines",,',
  '2026-04-24 09:40:00,Legs,51m,Squat (Barbell),Rest Timer,0,0,0,90,,,',
  '2026-04-24 09:40:00,Legs,51m,Squat (Barbell),1,100,5.0,0,0,,,8',
);
const SQUATS = [
  { exercise: 'squat', reps: 5, kg: 60, role: 'warmup' },
  { exercise: 'squat', reps: 5, kg: 100, rpe: 8 },
];

describe('lifts', () => {
  it.each([
    ['Strong', STRONG],
    [
      'Strong with semicolons',
      lines(
        '"Workout #";"Date";"Workout Name";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE"',
        '"1";"2026-04-24 09:40:00";"Legs";"Squat (Barbell)";"WARM_UP";"60.0";"5";""',
        '"1";"2026-04-24 09:40:00";"Legs";"Squat (Barbell)";"FAILURE";"100.0";"5";"8"',
      ),
    ],
    [
      'Hevy',
      lines(
        'title,start_time,exercise_title,set_index,set_type,weight_kg,reps,rpe',
        'Legs,"24 Apr 2026, 16:50",Squat (Barbell),0,warmup,60,5,',
        'Legs,"24 Apr 2026, 16:50",Squat (Barbell),1,normal,100,5,8',
      ),
    ],
    [
      'a spreadsheet',
      lines(
        'Day;Lift;Load;Reps;Type;RPE',
        '24.04.2026;squats;60 kg;5;Warm-up',
        '24.04.2026;Back squat;100kg;5;;8',
      ),
    ],
  ])('reads %s', (name, text) => {
    expect(logsIn(text, name === 'Strong' ? { weightUnit: 'kg' } : {})).toMatchObject([
      { date: '2026-04-24', kind: 'lift', sets: SQUATS },
    ]);
  });

  it('takes the unit from the row or the heading, and else asks', () => {
    const loadOf = (text: string) =>
      logsIn(text).flatMap((log) => (log.kind === 'lift' ? log.sets : []))[0]?.kg;
    expect(
      loadOf(
        lines(
          'Date;Exercise Name;Set Order;Weight;Weight Unit;Reps',
          '2026-04-24;Squat;1;225;lbs;5',
        ),
      ),
    ).toBe(225 * LB);
    expect(loadOf(lines('Date,Exercise Name,Set Order,kg,Reps', '2016-04-24,Squat,0,70.0,5'))).toBe(
      70,
    );
    expect(
      loadOf(
        lines(
          'Date,Exercise,Category,Weight (lbs),Reps,Distance Unit',
          '2026-04-24,Squat,Legs,135,5,',
        ),
      ),
    ).toBe(135 * LB);
    expect(problemOf(STRONG).kind).toBe('weightUnit');
  });

  it('reads an exponent exactly, and takes no NaN for bodyweight', () => {
    const file = fileOf(
      lines('date,exercise,kg,reps', '2026-04-24,Squat,1.025E+02,5', '2026-04-24,Squat,NaN,5'),
    );
    expect(file).toMatchObject({ workouts: [{ sets: [{ kg: 102.5 }] }], notes: [{ row: 3 }] });
  });

  it('matches whole names, and makes the rest the athlete’s own', () => {
    const names = [
      'Barbell Back Squat',
      'Squat (Smith Machine)',
      'Bench Press (Dumbbell)',
      'Bench Press - Close Grip (Barbell)',
      'Overhead Press (Barbell)',
      'Overhead Press (Dumbbell)',
      'Bent Over Row (Barbell)',
      'Pull Up (Assisted)',
    ];
    const { matches } = planOf(
      lines('date,exercise,kg,reps', ...names.map((name) => `2026-04-24,${name},20,5`)),
    );
    expect(matches.map(({ id }) => id)).toEqual([
      'squat',
      'own:Squat (Smith Machine)',
      'dumbbellBench',
      'closeGripBench',
      'press',
      'dumbbellPress',
      'row',
      'own:Pull Up (Assisted)',
    ]);
    expect(matches[1]?.edit?.data).toMatchObject({ equipment: 'machine', lowerBody: true });
  });

  it('lists bad rows, counts timed ones, and keeps the rest', () => {
    const { notes, others, workouts } = fileOf(
      lines(
        'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time',
        '2026-04-24,Row, one arm,Back,30,kgs,8,,,',
        '2026-04-24,Squat,Legs,900,kgs,5,,,',
        '2026-04-24,Squat,Legs,90,stone,5,,,',
        '2026-04-24,Squat,Legs,90,kgs,many,,,',
        '2026-04-24,Plank,Abs,,,,,,0:01:00',
        '2026-04-24,Chin Up,Back,,,8,,,',
      ),
    );
    expect(notes.map(({ row, kind }) => `${row} ${kind}`).join()).toBe(
      '2 extraCells,3 impossible,4 unknownUnit,5 notANumber',
    );
    expect([...others]).toEqual([['Plank', 1]]);
    expect(workouts).toMatchObject([{ sets: [{ kg: 0, reps: 8 }] }]);
  });
});

describe('runs', () => {
  const runsIn = (...args: Parameters<typeof logsIn>) =>
    logsIn(...args).map((log) => log.kind === 'run' && log.run);

  it('reads Strava’s metres, moving time and UTC', () => {
    const text = lines(
      'Activity ID,Activity Date,Activity Type,Elapsed Time,Distance,Elapsed Time,Moving Time,Distance,Average Heart Rate',
      '1,"Jun 4, 2024, 11:13:47 PM",Run,1600,"4,73",1600.0,1500.0,4731.5,150.4',
      '2,"Jun 5, 2024, 6:00:00 AM",Ride,3600,30,3600.0,3500.0,30000.0,',
    );
    const startedAt = '2024-06-04T23:13:47.000Z';
    expect(logsIn(text)).toMatchObject([
      {
        date: civilDateOf(new Date(startedAt)),
        startedAt,
        run: { km: 4.7315, durationSec: 1500, avgHr: 150 },
      },
    ]);
    expect([...fileOf(text).others]).toEqual([['Ride', 1]]);
  });

  it('asks for Garmin’s unit, reads track runs in metres, and tells 1:33 from its pace', () => {
    const text = lines(
      'Activity Type,Date,Favorite,Title,Distance,Calories,Time,Avg HR,Max HR',
      'Running,5/13/2025 16:42,FALSE,Long,10.00,900,1:33,--,--',
      'Track Running,5/14/2025 18:00,FALSE,Track,"6,270",400,00:32:10,150,170',
      'Treadmill Running,5/15/2025 7:00,FALSE,Easy,3.00,300,27:30,--,--',
    );
    expect(problemOf(text).kind).toBe('distanceUnit');
    expect(runsIn(text, { distanceUnit: 'mi' })).toEqual([
      { km: 16.09344, durationSec: 5580 },
      { km: 6.27, durationSec: 1930, avgHr: 150 },
      { km: 3 * 1.609344, durationSec: 1650 },
    ]);
  });

  it('takes Garmin’s own time when the moving time cannot be right', () => {
    const text = lines(
      'Activity Type,Date,Favorite,Distance,Time,Moving Time,Elapsed Time',
      'Running,2025-04-27,FALSE,5,0:28:34,0:31:23,--',
    );
    expect(runsIn(text, { distanceUnit: 'km' })).toEqual([{ km: 5, durationSec: 1714 }]);
  });

  it('reads a diary, with its days off and other sports', () => {
    const text = lines(
      'Date,Type,Distance (km),Time',
      '2026-05-01,Easy,8,45',
      '2026-05-02,,,',
      '2026-05-03,Bike,40,90',
      '2026-05-04,Long,80,0:20:01',
    );
    expect(runsIn(text)).toEqual([{ km: 8, durationSec: 2700 }]);
    expect(fileOf(text).notes).toMatchObject([{ row: 5, kind: 'tooFast' }]);
  });

  it('asks which word means a run in a language that it does not know', () => {
    const text = lines(
      'Tip,Tarih,Mesafe,Süre',
      'Koşu,2026-05-01,8,00:45:00',
      'Yüzme,2026-05-02,1,00:30:00',
    );
    const columns = { holds: 'runs', at: { type: 0, date: 1, distance: 2, duration: 3 } } as const;
    expect(problemOf(text, { columns })).toMatchObject({
      kind: 'runType',
      options: ['Koşu', 'Yüzme'],
    });
    expect(runsIn(text, { columns, runType: 'Koşu', distanceUnit: 'km' })).toEqual([
      { km: 8, durationSec: 2700 },
    ]);
  });
});
