import type { CivilDate } from '@rlt/records';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Page } from '@/components/ui';

import { goBack } from '../shell/goBack';
import { leaveLogger } from './route';

interface Props {
  title: string;
  message: string;
  /** The day of a session that is still to come. */
  plannedOn?: CivilDate;
  children?: ReactNode;
}

export function NotLoggable({ title, message, plannedOn, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={title} onBack={goBack}>
      <Notice message={message}>
        <Button
          kind="link"
          label={t(plannedOn ? 'lifting.logger.openDay' : 'common.crash.home')}
          onPress={() => (plannedOn ? router.replace(`/day/${plannedOn}`) : leaveLogger(true))}
        />
      </Notice>
      {children}
    </Page>
  );
}
