import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName, TextVariant } from '../theme/tokens';
import { useTextStyle } from '../theme/useTextStyle';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for timers and balances. */
  isTabular?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  headingLevel,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, maxFontSizeMultiplier ?? undefined);
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <NativeText
      {...headingProps}
      {...textProps}
      maxFontSizeMultiplier={textStyle.maxFontSizeMultiplier}
      style={[
        textStyle.style,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
