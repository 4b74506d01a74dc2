import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { durationMs, radius, scrimColor, space } from '../theme/tokens';
import { useIsWide } from '../theme/useLayout';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  /** The accessible name, also drawn as the heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  /** Adds a close button. Omit it only if the content has its own way out. */
  closeLabel?: string;
  /** The user tapped outside, or pressed Back, Escape or the close button. */
  onClose: () => void;
  /** Focus a field from here: `autoFocus` is unreliable inside a modal. */
  onShown?: () => void;
  /** The sheet is gone. iOS cannot present another modal or a picker before this. */
  onHidden?: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog in the wide layout. Its content scrolls. */
export function Sheet(props: SheetProps) {
  const { isVisible, title, isTitleHidden, closeLabel, onClose, onHidden, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // In a browser, the modal does not notice that the window was resized.
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const isSliding = !useReducedMotion() && !isWide;

  return (
    <Modal
      // On iOS, onModalHide precedes the native dismissal.
      {...(onHidden && { [Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide']: onHidden })}
      onModalShow={() => props.onShown?.()}
      isVisible={isVisible}
      aria-label={title}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={isSliding ? durationMs.slow : durationMs.fast}
      animationOutTiming={isSliding ? durationMs.normal : durationMs.fast}
      {...(Platform.OS === 'web' && { deviceWidth: width, deviceHeight: height })}
      backdropOpacity={0.64}
      backdropTransitionOutTiming={durationMs.fast}
      // The default backdrop is an unnamed tab stop in a browser.
      customBackdrop={
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      }
      onBackButtonPress={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      useNativeDriver={Platform.OS !== 'web'}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + space.lg }, isWide && styles.wideFrame]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isWide && styles.widePanel,
          ]}
        >
          {!isTitleHidden && (
            <View style={styles.header}>
              <Text variant="heading" headingLevel={2} numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {closeLabel && <IconButton icon="close" label={closeLabel} onPress={onClose} />}
            </View>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              isTitleHidden && styles.untitledContent,
              !isWide && { paddingBottom: insets.bottom + space.lg },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: scrimColor },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  widePanel: { maxWidth: 460, marginBottom: space.lg, borderWidth: 1, borderRadius: radius.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingTop: space.md,
    paddingLeft: PADDING,
    paddingRight: space.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.md, padding: PADDING, paddingTop: space.sm },
  untitledContent: { paddingTop: space.xl },
});
