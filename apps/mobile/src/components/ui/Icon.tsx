import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme';

import { inkColor, type Ink } from './Txt';

export type Glyph = keyof typeof Ionicons.glyphMap;

interface Props {
  glyph: Glyph;
  size?: number;
  ink?: Ink;
}

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({ glyph, size = 20, ink = 'body' }: Props): ReactElement {
  return <Ionicons aria-hidden name={glyph} size={size} color={inkColor(usePalette(), ink)} />;
}
