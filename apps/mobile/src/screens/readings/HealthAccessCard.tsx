import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Pill, Txt } from '@/components/ui';
import { openHealthSettings, refreshHealth, requestHealthAccess, useHealth } from '@/store/health';
import type { HueName } from '@/theme';

const HUES = {
  notAsked: 'grey',
  unavailable: 'grey',
  checking: 'grey',
  hrv: 'green',
  noHrv: 'amber',
  nothing: 'amber',
  denied: 'red',
  failed: 'red',
} as const satisfies Record<string, HueName>;

/** The state of this device's health store, and the next step towards a score. */
export function HealthAccessCard(): ReactElement {
  const { t } = useTranslation();
  const { access, platform, found } = useHealth();
  const [busy, setBusy] = useState(false);
  useEffect(() => void refreshHealth(), []);

  const status = access === 'granted' ? (found ?? 'checking') : access;
  const store = platform ? t(`recovery.store.${platform}`) : '';
  const withoutStore = platform ? 'missingStore' : 'browser';
  const message =
    status === 'unavailable' ? withoutStore : status === 'notAsked' ? 'pitch' : status;
  const lacksData = status === 'denied' || status === 'nothing' || status === 'noHrv';

  function start(work: () => Promise<void>): void {
    setBusy(true);
    void work().then(() => setBusy(false));
  }

  return (
    <Card
      title={t('recovery.access.title')}
      aside={<Pill label={t(`recovery.access.status.${status}`)} hue={HUES[status]} />}
    >
      <Txt>{t(`recovery.access.${message}`, { store })}</Txt>
      {platform && lacksData && <Txt as="note">{t(`recovery.access.directions.${platform}`)}</Txt>}
      {(status === 'notAsked' || status === 'denied') && (
        <Button
          label={t(`recovery.access.${status === 'denied' ? 'askAgain' : 'connect'}`, { store })}
          icon="heart-outline"
          busy={busy}
          onPress={() => start(requestHealthAccess)}
        />
      )}
      {status === 'failed' && (
        <Button label={t('common.retry')} busy={busy} onPress={() => start(refreshHealth)} />
      )}
      {(access === 'granted' || access === 'denied') && (
        <Button
          kind="outline"
          label={t('recovery.access.open', { store })}
          onPress={() => void openHealthSettings()}
        />
      )}
    </Card>
  );
}
