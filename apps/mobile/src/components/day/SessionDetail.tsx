import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changesOf } from '@/domain/day/changes';
import type { DaySession } from '@/domain/day/types';
import type { LoadRecords } from '@/domain/exercises/loads';
import type { Paces } from '@/domain/running/paces';
import type { Units } from '@/domain/units/units';
import { changeLines, reasonsText, sessionSummary } from '@/i18n/phrases/day';
import { liftTitle } from '@/i18n/phrases/lifting';
import { changeNotes } from '@/i18n/phrases/moves';
import { runName } from '@/i18n/phrases/running';
import { radius, spacing, themedStyles } from '@/theme';

import { ExerciseList } from '../lifting/ExerciseList';
import { RunBreakdown } from '../running/RunBreakdown';
import { Card, Column, Notice, Txt } from '../ui';
import { ChangeList } from './ChangeList';
import { SessionHeading } from './SessionHeading';

interface Props {
  session: DaySession;
  paces: Paces | null;
  units: Units;
  records: LoadRecords;
  /** Buttons, at the foot of the card. */
  children?: ReactNode;
}

function Differences({ session, units }: Pick<Props, 'session' | 'units'>): ReactElement | null {
  const styles = useStyles();
  const reasons = reasonsText(session);
  if (!reasons) return null;
  const lines = changeLines(session, units);
  return (
    <Column gap="sm" style={styles.differences}>
      {lines.length > 0 && <ChangeList lines={lines} />}
      <Txt as="note" ink="grey">
        {reasons}
      </Txt>
    </Column>
  );
}

function Prescription({ session, paces, units, records }: Props): ReactElement {
  const { t } = useTranslation();
  if (session.kind === 'run') return <RunBreakdown run={session.run} paces={paces} units={units} />;
  const { sets, origins, skipAdvised } = session;
  const easedFrom = new Map(
    changesOf(session).flatMap((one) =>
      one.kind === 'load' ? [[one.exercise, one.beforeKg]] : [],
    ),
  );
  return (
    <>
      {skipAdvised && <Notice tone="warning" message={t(`today.skipAdvised.${skipAdvised}`)} />}
      <ExerciseList
        sets={sets}
        origins={origins}
        easedFrom={easedFrom}
        records={records}
        units={units}
      />
    </>
  );
}

/** One session in full, as a card: what to do, what changed and why, or what was done. */
export function SessionDetail({ session, paces, units, records, children }: Props): ReactElement {
  const { t } = useTranslation();
  const name = session.kind === 'run' ? runName(session.run) : liftTitle(session.sets);
  const isOver = session.status === 'done' || !!session.cleared;
  // A run that is still to do has its figures just below.
  const hasSummary = isOver || session.kind === 'lift';
  return (
    <Card role="group" aria-label={t(`today.session.${session.kind}`)}>
      <SessionHeading session={session} name={name}>
        {hasSummary && <Txt ink="muted">{sessionSummary(session, units)}</Txt>}
        {changeNotes(session.planned, units).map((note) => (
          <Txt key={note} as="note">
            {note}
          </Txt>
        ))}
      </SessionHeading>
      <Differences session={session} units={units} />
      {!isOver && <Prescription session={session} records={records} paces={paces} units={units} />}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  differences: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.inset,
  },
}));
