import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconBadge, Hero, Pill, Row, Txt } from '@/components/ui';
import { civilDateOf } from '@/domain/time/civil';
import { dateText } from '@/i18n/phrases/dates';
import { useEntitled } from '@/store/entitlement';
import { useRecordStore } from '@/store/records';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const email = useRecordStore((state) => state.records.User[0]?.email);
  const entitlement = useRecordStore((state) => state.records.Entitlement[0]);
  const entitled = useEntitled();
  const subscription =
    entitlement && entitled
      ? t(`settings.subscription.${entitlement.status === 'trial' ? 'trial' : 'active'}`, {
          date: dateText(civilDateOf(new Date(entitlement.expiresAt)), 'full'),
        })
      : t('settings.subscription.none');
  return (
    <Hero label={t('settings.account')}>
      <Row gap="md">
        <IconBadge icon="person-outline" />
        <Column grow>
          <Txt as="lead">{email}</Txt>
        </Column>
      </Row>
      {(entitlement || !entitled) && (
        <Row>
          <Pill label={subscription} hue={entitled ? 'green' : 'amber'} />
        </Row>
      )}
    </Hero>
  );
}
