import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Blank, Button, Column } from '@/components/ui';
import { t } from '@/i18n';

import { home } from './home';
import { Frame } from './Root';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  async function backToToday(): Promise<void> {
    await retry();
    router.replace(home());
  }
  return (
    <Frame>
      <Column grow style={{ justifyContent: 'center' }}>
        <Blank
          glyph="alert-circle-outline"
          title={t('common.crash.title')}
          message={t('common.crash.body')}
        >
          <Button label={t('common.crash.home')} onPress={backToToday} />
          <Button label={t('common.retry')} kind="link" onPress={retry} />
        </Blank>
      </Column>
    </Frame>
  );
}
