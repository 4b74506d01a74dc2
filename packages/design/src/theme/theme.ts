import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { mixColors } from './color';
import { darkColors, lightColors, type ColorName, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** An opaque background on which text in the colour `name` stays readable. */
  getTint: (name: ColorName) => string;
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  getTint: name => mixColors(darkColors[name], darkColors.surface, 0.16),
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  getTint: name => mixColors(lightColors[name], lightColors.surface, 0.125),
};

function subscribe(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const getSystemTheme = () => (Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme);

export function useTheme(): Theme {
  // react-native-web's useColorScheme resubscribes on every render, and so can miss a change.
  return useSyncExternalStore(subscribe, getSystemTheme);
}
