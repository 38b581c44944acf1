import { Platform, type ViewStyle } from 'react-native';

/** A browser paints a view again on every frame that it moves, unless it has a layer of its own. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });
