import type { ShownLift } from '@rlt/watch';

import type { DayLift } from '@/domain/day/types';
import type { RecordSet } from '@/domain/records/recordSet';
import { exerciseOf } from '@/domain/exercises/catalogue';
import { barLoadOf, ownLoadsAround } from '@/domain/exercises/loads';
import { restLengthsOf, restSecAfter } from '@/domain/logging/rest';
import { LOAD_STEP, toKg, unitsOf } from '@/domain/units/units';
import { prescriptionText } from '@/domain/watch/prescription';
import { remainingSetsOf, type RemainingSet, type TypedLoad } from '@/domain/watch/watchLift';
import { t } from '@/i18n';

import { platesText } from './gym';
import { exerciseName, liftTitle } from './lifting';
import { weightText } from './measures';

function captionOf({ role, allOut, optional, n, of }: RemainingSet, lift: DayLift): string {
  if (optional) return t(`companions.watch.${lift.skipAdvised ? 'skipAdvised' : 'optional'}`);
  if (allOut) return t('companions.watch.allOut');
  return t(`lifting.logger.position.${role}`, { n, of });
}

function platesOn({ kg, exercise }: RemainingSet, records: RecordSet): string | undefined {
  const [user] = records.User;
  const load = barLoadOf(kg, exerciseOf(records, exercise), user);
  return load?.kind === 'plates' ? platesText(load.perSideKg, unitsOf(user).weight) : undefined;
}

/** A lift with every word and figure worked out, so that a watch has only to show it. */
export function toShownLift(lift: DayLift, records: RecordSet, typed?: TypedLoad): ShownLift {
  const [user] = records.User;
  const unit = unitsOf(user).weight;
  return {
    session: lift.id,
    title: liftTitle(lift.sets),
    started: lift.status === 'started',
    finished: lift.status === 'done',
    unit: { name: t(`common.unit.${unit}`), kg: toKg(1, unit), step: LOAD_STEP[unit] },
    prescription: prescriptionText(records, lift),
    sets: remainingSetsOf(lift, records, typed).map((set) => ({
      index: set.index,
      exercise: set.exercise,
      reps: set.reps,
      kg: set.kg,
      name: exerciseName(set.exercise),
      caption: captionOf(set, lift),
      load:
        set.kg === 0 && exerciseOf(records, set.exercise).equipment !== 'barbell'
          ? t('companions.watch.bodyweight')
          : weightText(set.kg, unit),
      plates: platesOn(set, records),
      loads: ownLoadsAround(set.kg, exerciseOf(records, set.exercise), user),
      restSec: restSecAfter(set.role, restLengthsOf(user)),
    })),
  };
}
