import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyNotice, Button, Column } from '@/components/ui';
import { t } from '@/i18n';

import { homeRoute } from './homeRoute';
import { Frame } from './Root';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  async function backToToday(): Promise<void> {
    await retry();
    router.replace(homeRoute());
  }
  return (
    <Frame>
      <Column grow style={{ justifyContent: 'center' }}>
        <EmptyNotice
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          message={t('common.crash.body')}
        >
          <Button label={t('common.crash.home')} onPress={backToToday} />
          <Button label={t('common.retry')} kind="link" onPress={retry} />
        </EmptyNotice>
      </Column>
    </Frame>
  );
}
