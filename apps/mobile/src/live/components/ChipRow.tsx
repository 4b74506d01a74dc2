import { Chip, space, type ChipProps } from '@quintet/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

/** Below this width, a row of chips fits only without its icons. */
const MIN_WIDTH_FOR_ICONS = 360;

export function RowChip({ icon, ...chipProps }: ChipProps) {
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return <Chip {...chipProps} icon={hasRoomForIcon ? icon : undefined} />;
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
