import type { CivilDate } from '@rlt/records';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoverySummary } from '@/components/recovery/RecoverySummary';
import { Button, Column, Icon, Row, Tappable } from '@/components/ui';
import type { Recovery } from '@/domain/recovery/types';
import { recoveryAccessibilityLabel } from '@/i18n/phrases/recovery';

import { RecoveryDaySheet } from '../recovery/RecoveryDaySheet';

interface Props {
  recovery: Recovery;
  today: CivilDate;
  /** Whether a score could still change something today. */
  hasWork: boolean;
}

/** The score at a glance. A tap opens the whole explanation. */
export function HeroRecovery({ recovery, today, hasWork }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Someone who has never had a reading is not asked for one every morning.
  const awaitsHrv = recovery.state === 'building' && recovery.cause.kind === 'noHrvToday';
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
      {awaitsHrv && hasWork && (
        <Button
          kind="outline"
          icon="pulse-outline"
          label={t('today.action.readings')}
          onPress={() => router.navigate('/readings')}
        />
      )}
      {open && <RecoveryDaySheet date={today} onPick={(date) => setOpen(!!date)} />}
    </>
  );
}
