import { Icon, Text, radius, space, useTheme } from '@quintet/design';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useServices } from '../../../services/ServicesContext';

const THRESHOLD_PT = 72;

interface SwipeToDeleteProps {
  /** The user released a swipe to the left past the threshold. The row then springs back. */
  onDelete: () => void;
  /** A swipe lasts until the events of its release have been handled. */
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onSwipingChange, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { getTint } = useTheme();
  const { clock, haptics } = useServices();
  const swipeable = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={THRESHOLD_PT}
      containerStyle={[styles.container, { backgroundColor: getTint('danger') }]}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color="danger" />
          <Text variant="caption" color="danger">
            {t('common.delete')}
          </Text>
        </View>
      )}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillClose={() => clock.schedule(() => onSwipingChange(false), 0)}
      onSwipeableWillOpen={() => {
        haptics?.tick();
        swipeable.current?.close();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.md },
  action: { alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingHorizontal: 28 },
});
