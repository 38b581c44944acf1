import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Pill, Row } from '@/components/ui';
import { adjustableSessions, setAdjustmentUndone } from '@/domain/day/choices';
import type { DaySession } from '@/domain/day/types';
import { dayContext } from '@/store/day';
import { saveEdits } from '@/store/records';
import { spacing } from '@/theme';

export const saveUndone = (sessions: readonly DaySession[], undone: boolean): void =>
  void saveEdits(setAdjustmentUndone(dayContext().records, sessions, undone));

function AppliedTag({ session }: { session: DaySession | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!session) return <Pill label={t('today.adjustment.undone')} />;
  if (session.adjustment === 'eased') {
    return (
      <Pill
        hue="red"
        icon="arrow-down"
        label={t(`today.adjustment.${session.byFeel ? 'easedByFeel' : 'eased'}`)}
      />
    );
  }
  const skip = session.kind === 'lift' && session.skipAdvised;
  const label = t(skip ? 'today.adjustment.pushedSkip' : 'today.adjustment.pushed');
  return <Pill hue={skip ? 'amber' : 'green'} icon="arrow-up" label={label} />;
}

/** What the score did to the day, with a button to undo or reapply it. */
export function AdjustmentBar({ sessions }: { sessions: DaySession[] }): ReactElement | null {
  const { t } = useTranslation();
  const open = adjustableSessions(sessions);
  if (open.length === 0) return null;
  const applied = open.find(({ adjustment }) => adjustment !== 'none');
  return (
    <Row spread aria-live="polite" style={styles.bar}>
      <AppliedTag session={applied} />
      <Button
        kind="link"
        icon={applied ? 'arrow-undo-outline' : 'arrow-redo-outline'}
        label={t(applied ? 'common.undo' : 'today.action.reapply')}
        onPress={() => saveUndone(open, !!applied)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.sm },
});
