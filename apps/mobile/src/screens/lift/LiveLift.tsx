import type { CivilDate, LiftLog } from '@rlt/records';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { EmptyNotice, Button, Card, ConfirmSheet, Page } from '@/components/ui';
import type { DayContext, DayLift } from '@/domain/day/types';
import type { Saved } from '@/domain/records/recordSet';
import {
  asLoadable,
  isLiveAt,
  completeRemainingSets,
  type LiftSets,
} from '@/domain/logging/liftLog';
import { setLinesOf } from '@/domain/logging/setLines';
import type { LogTarget } from '@/domain/logging/logTarget';
import { useUnits } from '@/hooks/useAthlete';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useWorkoutDevice } from '@/hooks/useWorkout';
import { dateText } from '@/i18n/phrases/dates';
import { exerciseName, liftTitle, setText } from '@/i18n/phrases/lifting';
import { changeLift, endLift } from '@/store/liftSession';
import { showToast } from '@/store/toast';

import { leaveLogger } from '../logging/route';
import { goBack } from '../shell/goBack';
import { CurrentSet } from './CurrentSet';
import { EditableSets } from './EditableSets';
import { ExerciseMenu } from './ExerciseMenu';
import { LiftBottomBar } from './LiftBottomBar';
import { LiftStats } from './LiftStats';
import { LiftProgressBar } from './LiftProgressBar';
import { MissedLifts } from './MissedLifts';
import { NewRecords } from './NewRecords';
import { PlanNotices } from './PlanNotices';
import { SetEntryCard } from './SetEntryCard';
import { useSetEntry } from './useSetEntry';

/** Below this height the live figures give way, so that the steppers stay in view. */
const SHORT_SCREEN = 700;

interface Props {
  context: DayContext;
  target: LogTarget;
  /** Given until there is a log. */
  session?: DayLift;
  log?: Saved<LiftLog>;
  date: CivilDate;
}

/** A lift that is under way, or about to be. */
export function LiveLift({ context, target, session, log, date }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const { today } = context;
  const [openedAt] = useState(() => new Date());
  const isLive = log ? isLiveAt(log, openedAt) : date === today;
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  useWorkoutDevice(isLive);

  const loadable = log && asLoadable(log, context.records);
  const liftSets: LiftSets = loadable ?? { prescribed: session?.sets, sets: [] };
  const lines = setLinesOf(liftSets);
  const scroller = useRef<ScrollView>(null);
  const entry = useSetEntry(target, liftSets, unit, () =>
    scroller.current?.scrollTo({ y: 0, animated: false }),
  );
  const current = lines[entry.index ?? -1];
  const left = lines.filter(
    (line) => !line.done && !line.skipped && !line.planned?.optional,
  ).length;
  const skipped = lines.filter((line) => line.skipped && !line.planned?.optional).length;
  const [asking, setAsking] = useState(false);
  const [optionsFor, setOptionsFor] = useState<string>();
  const next =
    entry.set &&
    t('gym.set.next', {
      exercise: exerciseName(entry.set.exercise),
      set: setText(entry.set, unit),
    });

  const finish = useStableCallback(async (): Promise<void> => {
    setAsking(false);
    if (!(await endLift(target))) return;
    if (log?.sets.length) {
      const run = (): void => router.navigate({ pathname: '/lift', params: { log: log.id } });
      showToast({
        message: t('lifting.logger.finished'),
        action: { label: t('gym.records.summary'), run },
      });
    }
    leaveLogger(isLive);
  });
  const finishOrAsk = useStableCallback(() =>
    left > 0 && liftSets.sets.length > 0 ? setAsking(true) : void finish(),
  );

  const figures = (
    <LiftStats sets={liftSets.sets} startedAt={log?.startedAt} running={isLive} unit={unit} />
  );
  const hasLog = !!log;
  const finishLink = hasLog && (
    <Button kind="link" label={t('lifting.logger.finish')} onPress={finishOrAsk} />
  );
  return (
    <Page
      title={liftTitle(lines)}
      subtitle={date === today ? undefined : dateText(date, 'long')}
      onBack={goBack}
      scrollRef={scroller}
      aside={current && finishLink}
      bottomBar={
        <>
          <LiftProgressBar lines={lines} storage={entry.storage} />
          <LiftBottomBar entry={entry} next={next} onFinish={() => void finish()} />
        </>
      }
    >
      {!isShort && figures}
      {current ? (
        <>
          <CurrentSet
            context={context}
            target={target}
            line={current}
            date={date}
            adjustment={(log ?? session)?.adjustment}
            onOptions={setOptionsFor}
          />
          <SetEntryCard target={target} entry={entry} line={current} log={log} />
        </>
      ) : (
        <Card>
          <EmptyNotice
            icon="checkmark-done"
            title={
              skipped ? t('lifting.logger.noneLeft', { skipped }) : t('lifting.logger.allDone')
            }
            message={t('lifting.logger.allDoneNote')}
          />
        </Card>
      )}
      {log && !current && <NewRecords log={log} />}
      {loadable && <MissedLifts log={loadable} />}
      {session && <PlanNotices context={context} session={session} />}
      {isShort && figures}
      {!isLive && left > 0 && (
        <Button
          kind="outline"
          label={t('lifting.logger.asPlanned')}
          onPress={() => void changeLift(target, completeRemainingSets)}
        />
      )}
      <EditableSets
        target={target}
        liftSets={liftSets}
        currentIndex={entry.index}
        onChoose={entry.choose}
        onOptions={setOptionsFor}
      />
      {optionsFor && (
        <ExerciseMenu
          target={target}
          liftSets={liftSets}
          exercise={optionsFor}
          onClose={() => setOptionsFor(undefined)}
        />
      )}
      {asking && (
        <ConfirmSheet
          title={t('lifting.logger.finishTitle')}
          message={t(
            log?.neutral ? 'lifting.logger.finishLeftNeutral' : 'lifting.logger.finishLeft',
            { count: left },
          )}
          confirmLabel={t('lifting.logger.finishLift')}
          onConfirm={() => void finish()}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
