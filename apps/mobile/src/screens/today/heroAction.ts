import type { CivilDate } from '@rlt/records';
import { router } from 'expo-router';

import type { HeroAction } from '@/components/ui';
import { nextSession, type DayState } from '@/domain/day/state';
import type { DaySession, TrainingDay } from '@/domain/day/types';
import { endAbsence } from '@/domain/offers/absence';
import { isRace } from '@/domain/schedule/sessionSpec';
import { plusDays, weekOf } from '@/domain/time/civil';
import { t } from '@/i18n';
import { dayContext } from '@/store/day';
import { saveWithUndo } from '@/store/records';

import { openDay, openLog, openSession } from './routes';

export function sessionAction(session: DaySession): HeroAction {
  const { kind, log, status } = session;
  if (log && status === 'done') {
    return { label: t(`calendar.day.edit.${kind}`), onPress: () => openLog(log) };
  }
  const onPress = (): void => openSession(session);
  if (kind === 'run') {
    const label = t(isRace(session.planned) ? 'today.action.logRace' : 'today.action.logRun');
    return { label, icon: 'create-outline', onPress };
  }
  const label = t(log ? 'today.action.resumeLift' : 'today.action.startLift');
  return { label, icon: 'play', onPress };
}

const leadTo = (label: string, onPress: () => void): HeroAction => ({
  label,
  icon: 'arrow-forward',
  onPress,
});

/** The hero's main button. Every kind of day has one. `comingOn` is the next day with work. */
export function heroAction(day: TrainingDay, state: DayState, comingOn?: CivilDate): HeroAction {
  const next = nextSession(day);
  if (next) return sessionAction(next);

  const absence = day.absenceEffect?.absence;
  if (absence && (state === 'ill' || state === 'away')) {
    const better = absence.from < day.date ? 'today.saved.better' : 'today.saved.neverIll';
    const message = t(state === 'ill' ? better : 'today.saved.back');
    return {
      label: t(state === 'ill' ? 'today.action.feelBetter' : 'today.action.back'),
      onPress: () =>
        void saveWithUndo(endAbsence(dayContext().records, absence, day.date), message),
    };
  }
  const endsWeek = state === 'finished' && (!comingOn || comingOn > weekOf(day.date).to);
  if (endsWeek || state === 'raced') {
    return leadTo(t('today.action.review'), () => router.navigate('/review'));
  }
  switch (state) {
    case 'planEnded':
      return leadTo(t('today.action.nextRace'), () => router.navigate('/plan/next'));
    case 'beforePlan':
      return leadTo(t('today.action.calendar'), () => router.navigate('/calendar'));
    default:
      return leadTo(t('today.action.tomorrow'), () => openDay(plusDays(day.date, 1)));
  }
}
