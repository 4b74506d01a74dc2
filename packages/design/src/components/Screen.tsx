import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { layout, space } from '../theme/tokens';

export interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** If false, the children fill the screen with no padding, as a list or a canvas needs. */
  isScrollable?: boolean;
  /** The tab bar below the screen already clears the home indicator. */
  hasTabBar?: boolean;
  maxWidth?: ViewStyle['maxWidth'];
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and a readable width. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  maxWidth = layout.contentWidth,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const columnStyle = [styles.column, { maxWidth }];

  return (
    <View
      role="main"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      {/* Edge-to-edge Android does not resize the window, so it needs padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={columnStyle}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[columnStyle, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%' },
  scrollContent: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: layout.gutter,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: { gap: space.sm, paddingHorizontal: layout.gutter, paddingVertical: space.md },
});
