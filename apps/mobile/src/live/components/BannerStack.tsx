import { space } from '@quintet/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Scrolls rather than push the transcript and the controls off a small screen. */
export function BannerStack({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.stack}
    >
      <View style={styles.content}>
        {children}
        {/* Adds the gap below the last banner, and no height when there is none. */}
        <View />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0, flexShrink: 1, maxHeight: '34%' },
  content: { gap: space.sm, paddingHorizontal: space.md },
});
