import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChangeList } from '@/components/day/ChangeList';
import { Button, Column, Notice, Row } from '@/components/ui';
import type { DayContext } from '@/domain/day/types';
import { declineOffer } from '@/domain/offers/offers';
import { previewOf } from '@/domain/offers/preview';
import type { Offer } from '@/domain/offers/types';
import { mondayOf, plusDays } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { t as say } from '@/i18n';
import { offerText, actionDoneText, actionLabel, diffLines } from '@/i18n/phrases/offers';
import { saveEdits, saveWithUndo } from '@/store/records';
import { spacing } from '@/theme';

import { openLog, openSession } from './routes';

interface Props {
  context: DayContext;
  offer: Offer;
  units: Units;
}

/** Often the session was done, and only its log is missing. */
function wayToLog(offer: Offer): { label: string; onPress: () => void } | null {
  if (offer.kind === 'unfinishedLift') {
    return { label: say('today.offer.unfinishedLift.open'), onPress: () => openLog(offer.log) };
  }
  if (offer.kind === 'missed') {
    return { label: say('today.offer.didIt'), onPress: () => openSession(offer.session) };
  }
  const id = offer.kind === 'cap' && offer.unloggedId;
  if (!id) return null;
  return { label: say('today.offer.cap.didIt'), onPress: () => openSession({ id, kind: 'run' }) };
}

/** An offer with its preview in view, so that one tap takes it. */
export function OfferNotice({ context, offer, units }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = context;
  const { actions, kind } = offer;
  const reach = { from: mondayOf(today), to: plusDays(today, 7) };
  const lines = actions
    .flatMap(({ edits }) => previewOf(context, edits, reach))
    .flatMap((diff) => diffLines(diff, today, units));
  const log = wayToLog(offer);
  const isConflict = kind === 'conflict' || kind === 'backToBack';
  const decline = isConflict ? 'conflict.keep' : actions.length ? 'notNow' : 'gotIt';
  return (
    <Notice
      tone={kind === 'rest' || isConflict ? 'warning' : 'info'}
      icon={kind === 'rest' ? 'bed-outline' : undefined}
      {...offerText(offer, today, units)}
    >
      <Column grow gap="none">
        {lines.length > 0 && <ChangeList lines={lines} />}
        <Row wrap gap="none" style={styles.answers}>
          {actions.map((action) => (
            <Button
              key={action.kind}
              kind="link"
              label={actionLabel(action, today)}
              onPress={() => void saveWithUndo(action.edits, actionDoneText(action, today))}
            />
          ))}
          {log && <Button kind="link" {...log} />}
          <Button
            kind="link"
            label={t(`today.offer.${decline}`)}
            onPress={() => void saveEdits(declineOffer(context, offer))}
          />
        </Row>
      </Column>
    </Notice>
  );
}

const styles = StyleSheet.create({
  answers: { columnGap: spacing.xl, marginBottom: -spacing.sm },
});
