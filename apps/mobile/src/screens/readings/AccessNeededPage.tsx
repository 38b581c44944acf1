import type { ReactElement } from 'react';

import { Page } from '@/components/ui';

import { goBack } from '../shell/goBack';
import { HealthAccessCard } from './HealthAccessCard';

/** With access refused there is no score, so readings would be entered for nothing. */
export function AccessNeededPage({ title }: { title: string }): ReactElement {
  return (
    <Page title={title} onBack={goBack}>
      <HealthAccessCard />
    </Page>
  );
}
