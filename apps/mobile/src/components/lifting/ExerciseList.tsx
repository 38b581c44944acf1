import type { PrescribedSet } from '@rlt/records';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBelowBar, outgrownLoadKg, type LoadRecords } from '@/domain/exercises/loads';
import type { LoadOrigin } from '@/domain/lifting/loadOrigins';
import { byExercise } from '@/domain/lifting/sets';
import type { Units, WeightUnit } from '@/domain/units/units';
import { tooFewPlatesText } from '@/i18n/phrases/gym';
import { exerciseName, setLines, setText, taperText } from '@/i18n/phrases/lifting';
import { originText } from '@/i18n/phrases/loads';

import { Column, IconBadge, Divider, Notice, Pill, Row, Txt } from '../ui';

interface RowProps {
  exercise: string;
  letter: string;
  sets: PrescribedSet[];
  origin?: LoadOrigin;
  /** The top load before it was eased. */
  usualKg?: number;
  unit: WeightUnit;
}

function PrescribedExercise({
  exercise,
  letter,
  sets,
  origin,
  usualKg,
  unit,
}: RowProps): ReactElement {
  const { t } = useTranslation();
  const name = exerciseName(exercise);
  const listed = (some: PrescribedSet[]): string =>
    some.map((set) => setText(set, unit)).join(', ');
  const warmUps = sets.filter((set) => set.role === 'warmup');
  const optional = sets.filter((set) => set.optional);
  const main = sets.filter((set) => set.role !== 'warmup' && !set.optional);
  return (
    <Row gap="md" align="flex-start" role="group" aria-label={name}>
      <IconBadge label={letter} hue={sets[0]?.role === 'accessory' ? 'grey' : 'coral'} />
      <Column grow gap="none">
        <Row spread wrap>
          <Txt as="lead">{name}</Txt>
          {origin?.provisional && <Pill label={t('lifting.sets.provisional')} />}
        </Row>
        {warmUps.length > 0 && (
          <Txt as="note">{t('lifting.sets.warmUp', { sets: listed(warmUps) })}</Txt>
        )}
        {setLines(main, unit).map((line, index) => (
          <Txt key={index} as="strong" ink="body">
            {line}
          </Txt>
        ))}
        {optional.length > 0 && (
          <Txt as="strong" ink="green">
            {t('lifting.sets.optional', { sets: setLines(optional, unit).join(', ') })}
          </Txt>
        )}
        {!!origin?.kg && <Txt as="note">{originText(origin, unit, usualKg)}</Txt>}
      </Column>
    </Row>
  );
}

interface Props {
  sets: readonly PrescribedSet[];
  /** With them, each load says where it came from, and a taper says that it is one. */
  origins?: readonly LoadOrigin[];
  /** By exercise, the top loads that the day has been eased from. */
  easedFrom?: ReadonlyMap<string, number>;
  units: Units;
  /** For the athlete's bar and plates. */
  records: LoadRecords;
}

export function ExerciseList({ sets, origins, easedFrom, units, records }: Props): ReactElement {
  const { t } = useTranslation();
  const taper = origins?.[0]?.taper;
  const heaviestKg = outgrownLoadKg(records, sets);
  const footnotes = [
    sets.some((set) => set.allOut) && t('lifting.sets.allOut'),
    sets.some((set) => isBelowBar(records, set)) && t('lifting.sets.belowBar'),
    heaviestKg && tooFewPlatesText(heaviestKg, units.weight),
  ].filter(Boolean);
  return (
    <Column>
      {taper && <Notice icon="trending-down-outline" message={taperText(taper)} />}
      {byExercise(sets).map(([exercise, own], index) => (
        <Fragment key={exercise}>
          {index > 0 && <Divider />}
          <PrescribedExercise
            exercise={exercise}
            letter={String.fromCharCode(65 + index)}
            sets={own}
            origin={origins?.find((origin) => origin.exercise === exercise)}
            usualKg={easedFrom?.get(exercise)}
            unit={units.weight}
          />
        </Fragment>
      ))}
      {footnotes.length > 0 && <Txt as="note">{footnotes.join(' ')}</Txt>}
    </Column>
  );
}
