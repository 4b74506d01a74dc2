import { radius, space, useIsWide, useTheme } from '@quintet/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The surface under the controls: a sheet at the bottom of a phone, a card in the wide layout. */
export function Dock({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.dock, colorStyle, isWide && styles.wideDock]}>
      {children}
      {!isWide && (
        <View
          style={[
            styles.safeAreaFill,
            colorStyle,
            { height: insets.bottom, bottom: -insets.bottom },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexShrink: 1,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  wideDock: {
    marginHorizontal: space.md,
    marginBottom: space.lg,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  safeAreaFill: { position: 'absolute', right: 0, left: 0 },
});
