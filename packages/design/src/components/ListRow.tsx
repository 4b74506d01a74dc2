import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../iconNames';
import { space, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'style'
> {
  /** A string, or nested Text elements. */
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** The colour of the title, and by default of the icon. */
  color?: ColorName;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  iconColor = color ?? 'textMuted',
  leading,
  trailing,
  hasChevron,
  isDisabled,
  style,
  ...controlProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!controlProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      {...controlProps}
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // Inside the row, because ListGroup clips its children.
    outlineOffset: -3,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.5 },
});
