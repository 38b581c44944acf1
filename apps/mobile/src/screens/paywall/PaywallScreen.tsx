import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceCard,
  Column,
  Hero,
  Icon,
  Notice,
  Page,
  Pill,
  Row,
  Txt,
} from '@/components/ui';
import { useRecords } from '@/hooks/useAthlete';
import {
  billing,
  restorePurchase,
  subscribeTo,
  useBillingMode,
  type BillingOutcome,
  type SubscriptionOffer,
} from '@/store/entitlement';

import { goBack } from '../shell/goBack';
import { BillingSwitch } from './BillingSwitch';

const BENEFITS = [
  ['plan', 'calendar-outline'],
  ['recovery', 'pulse-outline'],
  ['fuel', 'restaurant-outline'],
] as const;

function Pitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Hero label={t('paywall.promise')}>
      <Txt as="heading">{t('paywall.promise')}</Txt>
      {BENEFITS.map(([benefit, icon]) => (
        <Row key={benefit} gap="md">
          <Icon icon={icon} ink="coral" />
          <Column grow>
            <Txt>{t(`paywall.benefit.${benefit}`)}</Txt>
          </Column>
        </Row>
      ))}
    </Hero>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const inTabs = (useSegments() as string[]).includes('(tabs)');
  const lapsed = useRecords().Entitlement.length > 0;
  const mode = useBillingMode((state) => state.mode);
  const [offers, setOffers] = useState<SubscriptionOffer[]>([]);
  const [attempt, setAttempt] = useState(0);
  const [productId, setProductId] = useState<string>();
  const [outcome, setOutcome] = useState<BillingOutcome | 'waiting'>();
  const chosen = offers.find((offer) => offer.productId === productId) ?? offers[0];

  useEffect(() => {
    billing.getOffers().then(
      (loaded) => {
        setOffers(loaded);
        setOutcome(undefined);
      },
      () => setOutcome('unreachable'),
    );
  }, [attempt, mode]);

  async function ask(request: Promise<BillingOutcome>): Promise<void> {
    setOutcome('waiting');
    setOutcome(await request);
  }

  return (
    <Page
      title={t(lapsed ? 'paywall.lapsedTitle' : 'paywall.title')}
      onBack={inTabs ? undefined : goBack}
    >
      {lapsed && <Txt ink="muted">{t('paywall.lapsed')}</Txt>}
      <Pitch />
      <Column role="radiogroup" aria-label={t('paywall.offers')}>
        {offers.map((offer) => (
          <ChoiceCard
            key={offer.productId}
            label={t(`paywall.period.${offer.period}`)}
            note={t(`paywall.price.${offer.period}`, {
              price: offer.price,
              perMonth: offer.pricePerMonth,
            })}
            aside={offer.period === 'year' && <Pill label={t('paywall.bestValue')} hue="green" />}
            chosen={offer === chosen}
            onPress={() => setProductId(offer.productId)}
          />
        ))}
      </Column>
      {outcome && outcome !== 'waiting' && outcome !== 'entitled' && (
        <Notice tone="warning" message={t(`paywall.outcome.${outcome}`)} />
      )}
      {chosen ? (
        <Button
          label={t(chosen.trialNotice ? 'paywall.startTrial' : 'paywall.subscribe')}
          busy={outcome === 'waiting'}
          onPress={() => ask(subscribeTo(chosen.productId))}
        />
      ) : (
        outcome && <Button label={t('common.retry')} onPress={() => setAttempt(attempt + 1)} />
      )}
      <Txt as="note" center>
        {[chosen?.trialNotice, t('paywall.cancelAnyTime'), t('paywall.noMoney')].join(' ').trim()}
      </Txt>
      <Button kind="link" label={t('paywall.restore')} onPress={() => ask(restorePurchase())} />
      <BillingSwitch />
    </Page>
  );
}
