import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

// This package compiles without the DOM's types.
declare const document: { documentElement: unknown };
declare function getComputedStyle(element: unknown): { fontSize: string };

const DEFAULT_ROOT_FONT_SIZE = 16;

function measureFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

// Cached, because measuring forces a style recalculation and every Text reads the value.
let fontScale = measureFontScale();
Dimensions.addEventListener('change', () => {
  fontScale = measureFontScale();
});

function subscribe(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The browser's font size setting, which react-native-web ignores. 1 is the default. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => fontScale);
}
