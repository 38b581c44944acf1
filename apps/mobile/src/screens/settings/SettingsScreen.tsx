import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui';

import { LiftingCard } from '../exercises/LiftingCard';
import { HealthAccessCard } from '../readings/HealthAccessCard';
import { AccountCard } from './AccountCard';
import { DataCard } from './DataCard';
import { IdentityCard } from './IdentityCard';
import { NotificationsCard } from './NotificationsCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <IdentityCard />
      <ProfileCard />
      <LiftingCard />
      <NotificationsCard />
      <HealthAccessCard />
      <DataCard />
      <AccountCard />
    </Page>
  );
}
