import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice, ToggleRow } from '@/components/ui';
import {
  openExactAlarmSettings,
  openNotificationSettings,
  setReminder,
  useReminders,
} from '@/store/reminders';

const REMINDERS = [
  ['restAlert', 'timer-outline'],
  ['morning', 'sunny-outline'],
] as const;

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation();
  const reminders = useReminders();
  const { permission } = reminders;
  return (
    <Card title={t('settings.notifications.title')}>
      {REMINDERS.map(([kind, icon]) => (
        <ToggleRow
          key={kind}
          icon={icon}
          hue="amber"
          title={t(`settings.notifications.${kind}`)}
          note={t(`settings.notifications.${kind}Note`)}
          on={reminders[kind]}
          onChange={(on) => setReminder(kind, on)}
        />
      ))}
      {(permission === 'denied' || permission === 'unavailable') && (
        <Notice message={t(`settings.notifications.${permission}`)}>
          {openNotificationSettings && (
            <Button
              kind="link"
              label={t('settings.notifications.openSystem')}
              onPress={openNotificationSettings}
            />
          )}
        </Notice>
      )}
      {openExactAlarmSettings && reminders.restAlert && (
        <ListRow
          icon="alarm-outline"
          hue="amber"
          title={t('settings.notifications.exact')}
          note={t('settings.notifications.exactNote')}
          onPress={openExactAlarmSettings}
        />
      )}
    </Card>
  );
}
