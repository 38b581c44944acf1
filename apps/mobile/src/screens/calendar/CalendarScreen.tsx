import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IconButton, Page, Row, SegmentedButtons } from '@/components/ui';
import { planSpan } from '@/domain/schedule/overview';
import { BY_MONTH, BY_WEEK } from '@/domain/schedule/pages';
import { isWithin } from '@/domain/time/civil';
import { useUnits } from '@/hooks/useAthlete';
import { useDayContext } from '@/hooks/useDay';
import { useLoadSpan } from '@/hooks/useLoadSpan';
import { exportCalendar } from '@/store/calendarExport';
import { requestMove, type MovePrompt } from '@/store/moves';

import { MoveConflictSheet } from '../move/MoveConflictSheet';
import { MoveSheet } from '../move/MoveSheet';
import { openDay } from '../today/routes';
import { OnceArrived } from '../welcome/OnceArrived';
import { DragLayer } from './drag/DragLayer';
import { createSessionDrag } from './drag/sessionDrag';
import { MonthView } from './MonthView';
import { PlanView } from './PlanView';
import { WeekView } from './WeekView';

const VIEWS = ['week', 'month', 'plan'] as const;

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useDayContext();
  const units = useUnits();
  const { records, today } = context;

  const [view, setView] = useState<(typeof VIEWS)[number]>('week');
  // Null follows today, also over midnight.
  const [focus, setFocus] = useState<CivilDate | null>(null);
  const [moving, setMoving] = useState<string | null>(null);
  const [question, setQuestion] = useState<MovePrompt | null>(null);
  const [drag] = useState(() =>
    createSessionDrag((sessionId, to) => void requestMove(sessionId, to).then(setQuestion)),
  );

  const paging = view === 'month' ? BY_MONTH : BY_WEEK;
  const page = paging.pageOf(focus ?? today);
  const wholePlan = planSpan(records, today) ?? { from: today, to: today };
  // Two pages back: the one that a swipe shows, and the week that it shares with the one before.
  const nearby = { from: paging.spanOf(page - 2).from, to: paging.spanOf(page + 2).to };
  useLoadSpan(view === 'plan' ? wholePlan : nearby);

  function turnTo(next: number): void {
    const span = paging.spanOf(next);
    setFocus(isWithin(today, span) ? null : span.from);
  }
  function openWeek(monday: CivilDate): void {
    setFocus(monday);
    setView('week');
  }
  const onOpenDay = (date: CivilDate): void => drag.unlessDragged(() => openDay(date));
  const parts = { context, units, drag, onOpenDay };
  const paged = { page, onPage: turnTo };

  const actions = (
    <Row>
      {view !== 'plan' && page !== paging.pageOf(today) && (
        <IconButton
          filled
          icon="today-outline"
          label={t('calendar.toToday')}
          onPress={() => setFocus(null)}
        />
      )}
      <IconButton
        filled
        icon="share-outline"
        label={t('calendar.export.action')}
        onPress={() => void exportCalendar()}
      />
    </Row>
  );

  return (
    // Here and not at the root, so that start-up loads neither gestures nor Reanimated.
    <GestureHandlerRootView>
      <View ref={drag.viewRef('stage')} collapsable={false} style={styles.stage}>
        <Page fixed title={t('common.tabs.calendar')} aside={actions}>
          <SegmentedButtons
            label={t('calendar.view.label')}
            options={VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'week' && <WeekView {...parts} {...paged} onMove={setMoving} />}
          {view === 'month' && <MonthView {...parts} {...paged} />}
          {view === 'plan' && (
            <OnceArrived from={wholePlan.from}>
              <PlanView {...parts} span={wholePlan} onOpenWeek={openWeek} />
            </OnceArrived>
          )}
        </Page>
        <DragLayer drag={drag} />
        {moving && <MoveSheet sessionId={moving} onClose={() => setMoving(null)} />}
        {question && <MoveConflictSheet question={question} onClose={() => setQuestion(null)} />}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
