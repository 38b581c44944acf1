import type { SessionLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Sheet } from '@/components/ui';
import type { ExerciseMatch } from '@/domain/files/history/exercises';
import type { ImportPlan } from '@/domain/files/plan';
import type { Units } from '@/domain/units/units';
import { useUnits } from '@/hooks/useAthlete';
import { t as phrase } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { exerciseName } from '@/i18n/phrases/exercises';
import { amountText } from '@/i18n/phrases/files';
import { clockText, distanceText, weightText } from '@/i18n/phrases/measures';

import { ExercisePicker } from '../exercises/ExercisePicker';
import { ShowMore } from './ShowMore';

const WORKOUTS_SHOWN = 3;

function summaryOf(log: SessionLog, units: Units): string {
  if (log.kind === 'run')
    return `${distanceText(log.run.km, units.distance)} · ${clockText(log.run.durationSec)}`;
  const sets = amountText('sets', log.sets.length);
  const [top] = [...log.sets].sort((a, b) => b.kg - a.kg);
  if (!top?.kg) return sets;
  return phrase('files.liftLine', {
    sets,
    name: exerciseName(top.exercise),
    load: weightText(top.kg, units.weight),
  });
}

interface Props {
  plan: ImportPlan;
  /** Null keeps the file's name as the athlete's own exercise. */
  onMatch: (name: string, id: string | null) => void;
}

function MatchSheet({
  match,
  onMatch,
  onClose,
}: { match: ExerciseMatch; onClose: () => void } & Pick<Props, 'onMatch'>): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(!!match.edit);
  function pick(id: string | null): void {
    onClose();
    onMatch(match.name, id);
  }
  if (isPicking) return <ExercisePicker title={match.name} onPick={pick} onClose={onClose} />;
  return (
    <Sheet title={match.name} onClose={onClose}>
      <Button kind="outline" label={t('files.pickOther')} onPress={() => setIsPicking(true)} />
      <Button kind="outline" label={t('files.keepName')} onPress={() => pick(null)} />
    </Sheet>
  );
}

export function WorkoutCards({ plan: { history, matches }, onMatch }: Props): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const [open, setOpen] = useState<ExerciseMatch>();
  if (history.logs.length === 0) return null;
  return (
    <>
      <Card title={t('files.newestWorkouts')}>
        {history.logs
          .slice(-WORKOUTS_SHOWN)
          .reverse()
          .map((log) => (
            <ListRow
              key={log.id}
              hue={log.kind === 'run' ? 'blue' : 'coral'}
              icon={log.kind === 'run' ? 'walk-outline' : 'barbell-outline'}
              title={dateText(log.date, 'full')}
              note={summaryOf(log, units)}
            />
          ))}
      </Card>
      {matches.length > 0 && (
        <Card title={t('files.exercises', { count: matches.length })}>
          <ShowMore items={matches}>
            {(match) => (
              <ListRow
                key={match.name}
                title={match.name}
                note={t(match.edit ? 'files.unmatched' : 'files.matched', {
                  sets: amountText('sets', match.sets),
                  name: exerciseName(match.id),
                })}
                onPress={() => setOpen(match)}
              />
            )}
          </ShowMore>
        </Card>
      )}
      {open && <MatchSheet match={open} onMatch={onMatch} onClose={() => setOpen(undefined)} />}
    </>
  );
}
