import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { Column, Icon, Row, Tappable } from '@/components/ui';
import { morningQuestionOf } from '@/domain/recovery/baselineProgress';
import type { Recovery } from '@/domain/recovery/types';
import { recoveryAccessibilityLabel } from '@/i18n/phrases/recovery';

import { RecoveryDaySheet } from '../recovery/RecoveryDaySheet';
import { MorningFeeling } from './MorningFeeling';
import { MorningHrv } from './MorningHrv';

interface Props {
  recovery: Recovery;
  today: CivilDate;
  /** Whether an answer could still change something today. */
  hasWork: boolean;
}

/** The score at a glance. A tap opens the whole explanation. */
export function HeroRecovery({ recovery, today, hasWork }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const question = morningQuestionOf(recovery);
  return (
    <>
      <Tappable
        aria-label={recoveryAccessibilityLabel(recovery)}
        accessibilityHint={t('today.action.explain')}
        onPress={() => setOpen(true)}
      >
        <Row gap="none">
          <Column grow>
            <RecoverySummary recovery={recovery} />
          </Column>
          <Icon icon="chevron-forward" size={20} ink="ink" />
        </Row>
      </Tappable>
      {question === 'hrv' && <MorningHrv key={today} today={today} />}
      {question === 'feeling' && hasWork && <MorningFeeling />}
      {open && <RecoveryDaySheet date={today} onPick={(date) => setOpen(!!date)} />}
    </>
  );
}
