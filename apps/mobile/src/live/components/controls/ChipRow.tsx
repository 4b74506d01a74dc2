import { Chip, space, useFontScale, type ChipProps } from '@quintet/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../barFontScale';

/** Below this width, a row of chips fits only without its icons. */
const MIN_WIDTH_FOR_ICONS = 360;
const ICON_WIDTH = 24;

/** `minWidth` leaves out the icon. */
export function RowChip({ icon, minWidth = 0, ...chipProps }: ChipProps & { minWidth?: number }) {
  const fontScale = Math.min(useFontScale(), MAX_BAR_FONT_SCALE);
  const hasIcon = useWindowDimensions().width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Chip
      {...chipProps}
      icon={hasIcon ? icon : undefined}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.chip, { minWidth: minWidth * fontScale + (hasIcon ? ICON_WIDTH : 0) }]}
    />
  );
}

/** One centred line of chips, which scrolls sideways when large text makes it too long. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center' },
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
