import type { CivilDate, LiftLog } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetTable } from '@/components/lifting/SetTable';
import { Blank, Notice, Page } from '@/components/ui';
import type { Saved } from '@/domain/journal/journal';
import { linesOf } from '@/domain/logging/lines';
import type { LogTarget } from '@/domain/logging/target';
import { useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { liftTitle } from '@/i18n/phrases/lifting';
import { useEntitled } from '@/store/entitlement';

import { DeleteLog } from '../logging/DeleteLog';
import { goBack } from '../shell/goBack';
import { EditableSets } from './EditableSets';
import { LiftFigures } from './LiftFigures';
import { MissedLifts } from './MissedLifts';

interface Props {
  target: LogTarget;
  /** Absent for an unplanned lift that has no set yet. */
  log?: Saved<LiftLog>;
  date: CivilDate;
}

/** A finished lift. It can be mended with a subscription, and read without one. */
export function LiftRecord({ target, log, date }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits().weight;
  const entitled = useEntitled();
  const sheet = log ?? { sets: [] };
  return (
    <Page title={liftTitle(sheet.sets)} subtitle={dateText(date, 'long')} onBack={goBack}>
      {log ? (
        <LiftFigures sets={log.sets} startedAt={log.startedAt} running={false} unit={unit} />
      ) : (
        <Blank glyph="barbell-outline" message={t('lifting.logger.empty')} />
      )}
      {log?.neutral && <Notice message={t('lifting.logger.neutral')} />}
      {log && <MissedLifts log={log} />}
      {entitled ? (
        <EditableSets target={target} sheet={sheet} />
      ) : (
        <SetTable lines={linesOf(sheet).filter((line) => line.done)} unit={unit} />
      )}
      {entitled && log && <DeleteLog log={log} onDeleted={goBack} />}
    </Page>
  );
}
