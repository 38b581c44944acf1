import type { CivilDate } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { Column, Icon, Row, Tappable } from '@/components/ui';
import { morningQuestionOf } from '@/domain/recovery/baselineProgress';
import { isHiddenByScore } from '@/domain/recovery/insights';
import { useRecovery } from '@/hooks/useRecovery';
import { insightText, recoveryAccessibilityLabel } from '@/i18n/phrases/recovery';

import { RecoveryDaySheet } from '../recovery/RecoveryDaySheet';
import { HeroAside } from './HeroAside';
import { MorningFeeling } from './MorningFeeling';
import { MorningHrv } from './MorningHrv';
import { useSheet } from './useSheet';

interface Props {
  today: CivilDate;
  /** Whether an answer could still change something today. */
  hasWork: boolean;
}

/** The score at a glance. A tap opens the whole explanation. */
export function HeroRecovery({ today, hasWork }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useSheet();
  const { recovery, insights } = useRecovery(today);
  const warning = insights.find(isHiddenByScore);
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
      {warning && <HeroAside warns icon="warning-outline" text={insightText(warning).title} />}
      {question === 'hrv' && <MorningHrv key={today} today={today} />}
      {question === 'feeling' && hasWork && <MorningFeeling />}
      {open && <RecoveryDaySheet date={today} onPick={(date) => setOpen(!!date)} />}
    </>
  );
}
