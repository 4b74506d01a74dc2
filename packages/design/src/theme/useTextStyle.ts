import { Platform, type TextStyle } from 'react-native';
import { typography, type TextVariant } from './tokens';
import { useFontScale } from './useFontScale';

const DEFAULT_MAX_SCALE = 2;

// Large type grows less than body text, as it does in the systems' own text styles.
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};

/** Returns the `style` and `maxFontSizeMultiplier` for a Text or TextInput of `variant`. */
export function useTextStyle(variant: TextVariant, maxScale?: number) {
  const maxFontSizeMultiplier = maxScale ?? MAX_SCALES[variant] ?? DEFAULT_MAX_SCALE;
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier);
  // iOS and Android apply the scale themselves.
  const styleScale = Platform.OS === 'web' ? fontScale : 1;
  const { fontSize, lineHeight } = typography[variant];
  const style: TextStyle = {
    ...typography[variant],
    fontSize: fontSize * styleScale,
    lineHeight: lineHeight * styleScale,
  };
  return { style, maxFontSizeMultiplier, scaledLineHeight: lineHeight * fontScale };
}
