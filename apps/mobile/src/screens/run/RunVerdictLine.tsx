import type { ReactElement } from 'react';

import { Txt } from '@/components/ui';
import type { DaySession } from '@/domain/day/types';
import type { RecordSet } from '@/domain/records/recordSet';
import { runVerdict } from '@/domain/running/runVerdict';
import { unitsOf } from '@/domain/units/units';
import { verdictText } from '@/i18n/phrases/runVerdict';

interface Props {
  records: RecordSet;
  session: DaySession;
}

/** A logged run against its plan, in one line. */
export function RunVerdictLine({ records, session }: Props): ReactElement | null {
  const verdict =
    session.kind === 'run' && session.log && runVerdict(records, session.log, session.run);
  return verdict ? <Txt>{verdictText(verdict, unitsOf(records.User[0]).distance)}</Txt> : null;
}
