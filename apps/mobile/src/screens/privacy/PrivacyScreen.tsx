import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Page, Txt } from '@/components/ui';

import { goBack } from '../shell/goBack';

const TOPICS = ['health', 'kept', 'shared', 'control'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.privacy.title')} onBack={goBack}>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`settings.privacy.${topic}.title`)}>
          <Txt>{t(`settings.privacy.${topic}.body`)}</Txt>
        </Card>
      ))}
    </Page>
  );
}
