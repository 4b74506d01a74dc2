import { useSyncExternalStore } from 'react';
import { Appearance, type ColorSchemeName } from 'react-native';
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

const selectTheme = (colorScheme?: ColorSchemeName | null) =>
  colorScheme === 'dark' ? darkTheme : lightTheme;

// Read once, then updated by events only. Chromium drops the change event of a media query that a
// render has read in between, which with useColorScheme leaves part of the screen in the old theme.
let systemTheme = selectTheme(Appearance.getColorScheme());
const listeners = new Set<() => void>();
Appearance.addChangeListener(({ colorScheme }) => {
  systemTheme = selectTheme(colorScheme);
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribe, () => systemTheme);
}
