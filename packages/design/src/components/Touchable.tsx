import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';
import { getKeyProps } from './keyboard';

const PRESSED_OPACITY = 0.14;
const HOVERED_OPACITY = 0.06;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** The colour of the layer that shows hover and press. */
  highlightColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a Pressable with pressed, hover and keyboard focus states. */
export function Touchable({
  role = 'button',
  highlightColor = 'text',
  onPress,
  style,
  children,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  const [isHovered, setIsHovered] = useState(false);
  const { borderRadius } = StyleSheet.flatten<ViewStyle>([styles.base, style]);
  // react-native-web activates only buttons with Space.
  const needsSpaceKey = role !== 'button' && role !== 'link' && !pressableProps.disabled;

  return (
    <Pressable
      {...(needsSpaceKey && onPress && getKeyProps({ ' ': onPress }))}
      {...pressableProps}
      role={role}
      onPress={() => onPress?.()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.base, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !pressableProps.disabled && (
            <View
              style={[
                styles.highlight,
                {
                  borderRadius,
                  backgroundColor: colors[highlightColor],
                  opacity: pressed ? PRESSED_OPACITY : HOVERED_OPACITY,
                },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { outlineOffset: 2 },
  highlight: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
