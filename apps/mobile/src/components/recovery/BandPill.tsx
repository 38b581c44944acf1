import type { Band } from '@rlt/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../ui';
import { BAND_STYLE } from './recoveryStyle';

export function BandPill({ band }: { band: Band }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.band.${band}`)} {...BAND_STYLE[band]} />;
}
