import { useWindowDimensions } from 'react-native';

/** Below this height, full-size artwork would push a screen's main action out of view. */
const MIN_REGULAR_HEIGHT_PT = 660;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PT;
}
