import type { Band } from '@rlt/records';

import type { ReadingField } from '@/domain/readings/types';
import type { HueName } from '@/theme';

import type { IconId } from '../ui';

/** Coral is close to red, so a band's colour never appears without its icon and its word. */
export const BAND_STYLE: Record<Band, { hue: HueName; icon: IconId }> = {
  red: { hue: 'red', icon: 'arrow-down-circle' },
  yellow: { hue: 'amber', icon: 'remove-circle' },
  green: { hue: 'green', icon: 'arrow-up-circle' },
};

export const FIELD_ICON: Record<ReadingField, IconId> = {
  hrvMs: 'pulse-outline',
  restingHr: 'heart-outline',
  sleepMin: 'moon-outline',
};
