import { HRV_METHODS, type HrvMethod } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labelled, SegmentedButtons } from '../ui';

interface Props {
  /** Undefined joins the baseline that the athlete already has. */
  method: HrvMethod | undefined;
  onChange: (method: HrvMethod | undefined) => void;
}

export function HrvMethodChoice({ method, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('recovery.form.method');
  const options = [
    { value: undefined, label: t('recovery.form.usualMethod') },
    ...HRV_METHODS.map((value) => ({ value, label: t(`recovery.method.${value}`) })),
  ];
  return (
    <Labelled label={label} hint={t('recovery.form.methodHint')}>
      <SegmentedButtons label={label} options={options} value={method} onChange={onChange} />
    </Labelled>
  );
}
