import { useWindowDimensions } from 'react-native';

/** On a narrow phone or with large text, a row has room for fewer words. */
export function useIsTight(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340;
}
