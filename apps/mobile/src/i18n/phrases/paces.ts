import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '@/domain/records/recordSet';
import { fitnessEvents } from '@/domain/running/fitness';
import type { Paces } from '@/domain/running/paces';
import type { Performance } from '@/domain/running/results';
import { raceOfLength } from '@/domain/running/runs';
import { daysBetween } from '@/domain/time/civil';
import type { DistanceUnit } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { clockText, distanceText } from './measures';
import { resultDistanceText } from './plans';

const OLD_DAYS = 120;

/** "Half marathon", or "3 km". */
export function courseName(km: number, unit: DistanceUnit): string {
  const race = raceOfLength(km);
  return race ? t(`common.race.${race}`) : distanceText(km, unit);
}

/** "Half marathon: 1:48:00". */
export const resultText = ({ km, timeSec }: Performance, unit: DistanceUnit): string =>
  t('paces.history.result', { race: courseName(km, unit), time: clockText(timeSec) });

/** Where the paces come from. */
export function paceSourceText(
  records: RecordSet,
  paces: Paces | null,
  today: CivilDate,
  unit: DistanceUnit,
): string {
  const last = fitnessEvents(records).at(-1);
  if (!last || !paces) return t(paces ? 'paces.from.target' : 'paces.from.none');
  const isOld = daysBetween(last.date, today) > OLD_DAYS;
  const date = dateText(last.date, isOld ? 'full' : 'dayMonth');
  const source =
    'vdot' in last
      ? t('paces.from.workouts', { date })
      : t(paces.evidence.length > 1 ? 'paces.from.results' : 'paces.from.result', {
          distance: resultDistanceText(last.km, unit),
          time: clockText(last.timeSec),
          date,
        });
  return isOld ? `${source} ${t('paces.from.old')}` : source;
}
