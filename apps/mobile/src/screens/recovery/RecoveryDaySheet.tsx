import type { CivilDate } from '@rlt/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { RemarkList } from '@/components/recovery/RemarkList';
import { ScoreBreakdown } from '@/components/recovery/ScoreBreakdown';
import { Button, Card, IconButton, Row, Sheet } from '@/components/ui';
import { plusDays, type DateSpan } from '@/domain/time/civil';
import { useToday } from '@/hooks/useAthlete';
import { useRecovery } from '@/hooks/useRecovery';
import { dateText } from '@/i18n/phrases/dates';

import { DayTraining } from './DayTraining';

interface Props {
  date: CivilDate;
  /** The days that it can step through. */
  span: DateSpan;
  onPick: (date: CivilDate | null) => void;
}

export function RecoveryDaySheet({ date, span, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const isPast = date < useToday();
  const { recovery, readings, remarks } = useRecovery(date);

  function leaveFor(pathname: '/readings' | '/day/[date]'): void {
    onPick(null);
    router.push({ pathname, params: { date } });
  }

  const actions = (
    <Row spread>
      <IconButton
        filled
        glyph="chevron-back"
        label={t('recovery.history.dayBefore')}
        disabled={date <= span.from}
        onPress={() => onPick(plusDays(date, -1))}
      />
      {recovery.state !== 'denied' && (
        <Button
          grow
          kind="outline"
          label={t(`recovery.add.${readings ? 'edit' : 'type'}`)}
          onPress={() => leaveFor('/readings')}
        />
      )}
      <IconButton
        filled
        glyph="chevron-forward"
        label={t('recovery.history.dayAfter')}
        disabled={date >= span.to}
        onPress={() => onPick(plusDays(date, 1))}
      />
    </Row>
  );

  return (
    <Sheet title={dateText(date, 'long')} onClose={() => onPick(null)} actions={actions}>
      <Card>
        <RecoverySummary recovery={recovery} isPast={isPast} />
        {readings && <ScoreBreakdown recovery={recovery} readings={readings} showSources />}
      </Card>
      {!isPast && <RemarkList remarks={remarks} />}
      <DayTraining date={date} onOpen={() => leaveFor('/day/[date]')} />
    </Sheet>
  );
}
