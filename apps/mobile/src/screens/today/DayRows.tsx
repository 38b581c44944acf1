import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { noteOn } from '@/domain/day/choices';
import { trainingDayOn } from '@/domain/day/day';
import { nextSession } from '@/domain/day/state';
import { currentAbsences } from '@/domain/offers/absence';
import { plusDays } from '@/domain/time/civil';
import { absenceText } from '@/i18n/phrases/absence';
import { sessionTitles } from '@/i18n/phrases/dayState';

import { ABSENCE_ICONS, CheckInSheet } from './CheckInSheet';
import type { DayProps } from './DayHero';
import { openAbsence, openDay } from './routes';
import { useSheet } from './useSheet';

/** Tomorrow, the absences in force, and the way to report one. */
export function DayRows({ context, day, units }: DayProps): ReactElement {
  const { t } = useTranslation();
  const [isCheckingIn, setCheckingIn] = useSheet();
  const { records, today } = context;
  const tomorrow = trainingDayOn(context, plusDays(today, 1));
  const planned = tomorrow.sessions.filter(({ cleared }) => !cleared);
  return (
    <Card>
      {/* Once today's work is done, the hero says what comes next. */}
      {nextSession(day) && (
        <ListRow
          icon="calendar-outline"
          hue="grey"
          title={t('common.tomorrow')}
          note={sessionTitles(planned, units) || t('today.state.rest.title')}
          onPress={() => openDay(tomorrow.date)}
        />
      )}
      {currentAbsences(records, today).map((absence) => (
        <ListRow
          key={absence.id}
          icon={ABSENCE_ICONS[absence.reason]}
          hue="amber"
          title={t(`today.absence.row.${absence.reason}`)}
          note={absenceText(absence)}
          onPress={() => openAbsence({ id: absence.id })}
        />
      ))}
      <ListRow
        icon="bandage-outline"
        hue="grey"
        title={t('today.checkIn.title')}
        note={noteOn(records, today)?.soreLegs ? t('today.checkIn.sore') : undefined}
        onPress={() => setCheckingIn(true)}
      />
      {isCheckingIn && (
        <CheckInSheet context={context} units={units} onClose={() => setCheckingIn(false)} />
      )}
    </Card>
  );
}
