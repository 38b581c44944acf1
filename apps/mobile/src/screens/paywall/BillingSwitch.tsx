import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labelled, SegmentedButtons } from '@/components/ui';
import { BILLING_MODES, useBillingMode } from '@/store/entitlement';

export function BillingSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const chosen = useBillingMode((state) => state.mode);
  if (!__DEV__) return null;
  return (
    <Labelled label={t('paywall.mode.label')}>
      <SegmentedButtons
        label={t('paywall.mode.label')}
        options={BILLING_MODES.map((value) => ({ value, label: t(`paywall.mode.${value}`) }))}
        value={chosen}
        onChange={(mode) => useBillingMode.setState({ mode })}
      />
    </Labelled>
  );
}
