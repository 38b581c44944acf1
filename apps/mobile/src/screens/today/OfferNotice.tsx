import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeList } from '@/components/day/ChangeList';
import { Button, Column, IconButton, Row, Txt, useTints } from '@/components/ui';
import type { DayContext } from '@/domain/day/types';
import { declineOffer, type Offer } from '@/domain/offers/offers';
import { previewOf } from '@/domain/offers/preview';
import { mondayOf, plusDays } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { diffLines } from '@/i18n/phrases/offers';
import { actionText, offerText } from '@/i18n/phrases/offerTexts';
import { saveEdits } from '@/store/records';
import { radius, size, spacing } from '@/theme';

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
  const tint = useTints()[offer.warns ? 'amber' : 'blue'];
  const { today } = context;
  const { actions, link } = offer;
  const text = offerText(offer, today, units);
  const reach = { from: mondayOf(today), to: plusDays(mondayOf(today), 13) };
  const lines =
    text.lines ??
    actions
      .flatMap(({ edits }) => previewOf(context, edits, reach))
      .flatMap((diff) => diffLines(diff, today, units));
  const decline = (): void => void saveEdits(declineOffer(context, offer));
  const answers = [
    ...actions.map((action) => {
      const { label, done } = actionText(text, action, today);
      return { label, onPress: () => void takeAction(context, action, done) };
    }),
    ...(link && text.link ? [{ label: text.link, onPress: () => openLink(link) }] : []),
    ...(text.decline ? [{ label: text.decline, onPress: decline }] : []),
  ];
  return (
    <Column role="status" gap="xs" style={[styles.offer, tint]}>
      <Txt as="lead" style={styles.title}>
        {text.title}
      </Txt>
      <Txt>{text.message}</Txt>
      {lines.length > 0 && <ChangeList lines={lines} />}
      {answers.length > 0 && (
        <Row wrap gap="none" style={styles.answers}>
          {answers.map((answer) => (
            <Button key={answer.label} kind="link" {...answer} />
          ))}
        </Row>
      )}
      {!text.decline && (
        <View style={styles.corner}>
          <IconButton
            icon="close"
            label={t(actions.length ? 'today.offer.notNow' : 'today.offer.gotIt')}
            onPress={decline}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  title: { marginRight: size.touch - spacing.lg },
  answers: { columnGap: spacing.xl, marginBottom: -spacing.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
});
