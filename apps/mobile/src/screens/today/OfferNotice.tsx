import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChangeList } from '@/components/day/ChangeList';
import { Button, Column, Notice, Row } from '@/components/ui';
import type { DayContext } from '@/domain/day/types';
import { declineOffer, type Offer } from '@/domain/offers/offers';
import { previewOf } from '@/domain/offers/preview';
import { mondayOf, plusDays } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { diffLines } from '@/i18n/phrases/offers';
import { actionText, offerText } from '@/i18n/phrases/offerTexts';
import { saveEdits } from '@/store/records';
import { spacing } from '@/theme';

import { openLink } from './routes';
import { takeAction } from './takeAction';

interface Props {
  context: DayContext;
  offer: Offer;
  units: Units;
}

/** An offer with its preview in view, so that one tap takes it. */
export function OfferNotice({ context, offer, units }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = context;
  const { actions, link } = offer;
  const text = offerText(offer, today, units);
  const reach = { from: mondayOf(today), to: plusDays(mondayOf(today), 13) };
  const lines =
    text.lines ??
    actions
      .flatMap(({ edits }) => previewOf(context, edits, reach))
      .flatMap((diff) => diffLines(diff, today, units));
  return (
    <Notice tone={offer.warns ? 'warning' : 'info'} title={text.title} message={text.message}>
      <Column grow gap="none">
        {lines.length > 0 && <ChangeList lines={lines} />}
        <Row wrap gap="none" style={styles.answers}>
          {actions.map((action) => {
            const { label, done } = actionText(text, action, today);
            const take = (): void => void takeAction(context, action, done);
            return <Button key={action.kind} kind="link" label={label} onPress={take} />;
          })}
          {link && text.link && (
            <Button kind="link" label={text.link} onPress={() => openLink(link)} />
          )}
          <Button
            kind="link"
            label={text.decline ?? t(actions.length ? 'today.offer.notNow' : 'today.offer.gotIt')}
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
