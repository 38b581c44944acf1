import { Platform, type ViewStyle } from 'react-native';

/** A browser paints a view again on every frame that it moves, unless it has a layer of its own. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

/**
 * react-native-web makes each view a layer, and a browser sorts through all of them on every frame.
 * A view without one cannot hold absolute children, and is painted under absolute siblings.
 */
export const NO_LAYER = Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } });
