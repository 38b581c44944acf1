import { useWindowDimensions, type ViewStyle } from 'react-native';

import { size, spacing } from '@/theme';

/** Seven touch targets, inside a card's padding and border, inside the page's margins. */
const MIN_WIDTH_WITH_MARGINS = 7 * size.touch + 2 * (spacing.xs + 1 + spacing.lg);

const EDGE_TO_EDGE: ViewStyle = { marginHorizontal: -spacing.lg };

/** On a narrow phone a grid takes the page's margins, so that each day stays wide enough to tap. */
export const useGridMargins = (): ViewStyle | undefined =>
  useWindowDimensions().width < MIN_WIDTH_WITH_MARGINS ? EDGE_TO_EDGE : undefined;
