import { useWindowDimensions, type ViewStyle } from 'react-native';

import { size, space } from '@/theme';

/** Seven touch targets, inside a card's padding and border, inside the page's margins. */
const ROOMY_WIDTH = 7 * size.touch + 2 * (space.hair + 1 + space.page);

const EDGE_TO_EDGE: ViewStyle = { marginHorizontal: -space.page };

/** On a narrow phone a grid takes the page's margins, so that each day stays wide enough to tap. */
export const useGridRoom = (): ViewStyle | undefined =>
  useWindowDimensions().width < ROOMY_WIDTH ? EDGE_TO_EDGE : undefined;
