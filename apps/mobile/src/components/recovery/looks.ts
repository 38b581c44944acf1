import type { Band } from '@rlt/records';

import type { ReadingField } from '@/domain/readings/types';
import type { HueName } from '@/theme';

import type { Glyph } from '../ui';

/** Coral is close to red, so a band's colour never appears without its icon and its word. */
export const BAND_LOOK: Record<Band, { hue: HueName; glyph: Glyph }> = {
  red: { hue: 'red', glyph: 'arrow-down-circle' },
  yellow: { hue: 'amber', glyph: 'remove-circle' },
  green: { hue: 'green', glyph: 'arrow-up-circle' },
};

export const FIELD_GLYPH: Record<ReadingField, Glyph> = {
  hrvMs: 'pulse-outline',
  restingHr: 'heart-outline',
  sleepMin: 'moon-outline',
};
