import { createURL } from 'expo-linking';

import { DARK, LIGHT } from '@/theme/palette';

type Hex = `#${string}`;

/** Widgets use the navy of Today's hero, in both light and dark mode. */
export const COLOURS = {
  ground: LIGHT.hero as Hex,
  ink: DARK.ink as Hex,
  muted: DARK.muted as Hex,
  run: DARK.blue.mark as Hex,
  lift: DARK.coral.mark as Hex,
};

export const todayLink = (): string => createURL('/');
