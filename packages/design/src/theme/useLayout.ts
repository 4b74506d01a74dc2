import { useWindowDimensions } from 'react-native';
import { layout } from './tokens';
import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.4;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}

/** True when text is so large that the parts of a row should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
