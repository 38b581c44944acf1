import { useState } from 'react';

import type { Units } from '@/domain/units/units';
import { deviceLocale } from '@/services/device';

/** Everywhere else starts metric. Canadian gyms count pounds. */
const REGION_UNITS: Record<string, Partial<Units>> = {
  US: { distance: 'mi', weight: 'lb' },
  LR: { distance: 'mi', weight: 'lb' },
  CA: { weight: 'lb' },
};

/** The units that people in the device's region train in. */
export function useRegionUnits(): Units {
  const [region] = useState(() => deviceLocale().regionCode ?? '');
  return { distance: 'km', weight: 'kg', ...REGION_UNITS[region] };
}
