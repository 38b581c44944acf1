import type { CivilDate, LiftLog } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetTable } from '@/components/lifting/SetTable';
import { EmptyNotice, Notice, Page } from '@/components/ui';
import type { Saved } from '@/domain/records/recordSet';
import { setLinesOf } from '@/domain/logging/setLines';
import type { LogTarget } from '@/domain/logging/logTarget';
import { useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { liftTitle } from '@/i18n/phrases/lifting';
import { useEntitled } from '@/store/entitlement';

import { DeleteLog } from '../logging/DeleteLog';
import { goBack } from '../shell/goBack';
import { EditableSets } from './EditableSets';
import { ExerciseMenu } from './ExerciseMenu';
import { LiftStats } from './LiftStats';
import { MissedLifts } from './MissedLifts';
import { NewRecords } from './NewRecords';

interface Props {
  target: LogTarget;
  /** Absent for an unplanned lift that has no set yet. */
  log?: Saved<LiftLog>;
  date: CivilDate;
}

/** A finished lift. It can be edited with a subscription, and read without one. */
export function FinishedLift({ target, log, date }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const entitled = useEntitled();
  const [optionsFor, setOptionsFor] = useState<string>();
  const liftSets = log ?? { sets: [] };
  return (
    <Page
      title={liftTitle(log?.prescribed?.length ? log.prescribed : liftSets.sets)}
      subtitle={dateText(date, 'long')}
      onBack={goBack}
    >
      {log ? (
        <LiftStats sets={log.sets} startedAt={log.startedAt} running={false} unit={unit} />
      ) : (
        <EmptyNotice icon="barbell-outline" message={t('lifting.logger.empty')} />
      )}
      {log && <NewRecords log={log} />}
      {log?.neutral && <Notice message={t('lifting.logger.neutral')} />}
      {log && <MissedLifts log={log} />}
      {entitled ? (
        <EditableSets target={target} liftSets={liftSets} onOptions={setOptionsFor} />
      ) : (
        <SetTable lines={setLinesOf(liftSets).filter((line) => line.done)} unit={unit} />
      )}
      {entitled && log && <DeleteLog log={log} onDeleted={goBack} />}
      {optionsFor && (
        <ExerciseMenu
          target={target}
          liftSets={{ sets: liftSets.sets }}
          exercise={optionsFor}
          onClose={() => setOptionsFor(undefined)}
        />
      )}
    </Page>
  );
}
