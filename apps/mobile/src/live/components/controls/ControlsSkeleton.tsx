import { layout, radius, Skeleton, space, useIsWide } from '@quintet/design';
import { StyleSheet, View } from 'react-native';

const CHIP_WIDTHS = [104, 104, 72];
const BUTTON_SIZES = [44, 44, 78, 44, 44];

/** Holds the controls' space while the huddle opens. The status line says what is happening. */
export function ControlsSkeleton() {
  const isWide = useIsWide();
  return (
    <View style={styles.skeleton}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton
            key={index}
            width={width}
            height={layout.touchTarget}
            borderRadius={radius.full}
          />
        ))}
      </View>
      {isWide ? (
        <Skeleton height={45} borderRadius={radius.md} />
      ) : (
        <View style={styles.buttons}>
          {BUTTON_SIZES.map((size, index) => (
            <Skeleton key={index} width={size} height={size} borderRadius={radius.full} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md, paddingTop: space.xs, paddingHorizontal: space.md, opacity: 0.5 },
  chips: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingBottom: space.xl,
  },
});
