import { Platform, useWindowDimensions } from 'react-native';
import { layout } from './tokens';
import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.4;
const MIN_TABLET_HEIGHT = 500;

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  const isPhoneInLandscape = Platform.OS !== 'web' && height < MIN_TABLET_HEIGHT;
  return width >= layout.wideBreakpoint && !isPhoneInLandscape;
}

/** True when text is so large that the parts of a row should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
