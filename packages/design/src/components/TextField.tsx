import { useId, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../iconNames';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { useTextStyle } from '../theme/useTextStyle';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const PADDING = space.md;

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, also drawn above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  /** Drawn in the field's lower corner, such as "48 / 500". */
  counter?: string;
  icon?: IconName;
  /** A control at the end of the field, such as a clear button. */
  trailing?: ReactNode;
  /** The height of a `multiline` field, in lines of text. */
  lineCount?: number;
  /** A `multiline` field starts at one line and grows with its text up to `lineCount`. */
  isAutoSized?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  counter,
  icon,
  trailing,
  lineCount = 3,
  isAutoSized,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const text = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const errorId = useId();
  useAnnouncement(error);
  const restingBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : restingBorderColor;
  const height = lineCount * text.scaledLineHeight + 2 * PADDING;
  const heightStyle = isAutoSized ? [styles.autoSized, { maxHeight: height }] : { height };
  const errorProps = error ? { 'aria-invalid': true, 'aria-describedby': errorId } : {};

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color="textMuted" />
            </View>
          )}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? undefined}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={text.maxFontSizeMultiplier}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            {...errorProps}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              text.style,
              styles.input,
              { color: colors.text },
              inputProps.multiline ? [styles.multiline, heightStyle] : styles.singleLine,
              style,
            ]}
          />
          {trailing}
        </View>
        {counter ? (
          <Text variant="meta" color="textMuted" isTabular style={styles.counter}>
            {counter}
          </Text>
        ) : null}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" color="danger" size={18} />
          <Text id={errorId} role="alert" variant="meta" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
  box: { borderWidth: 1, borderRadius: radius.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: space.lg, marginRight: -space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: PADDING,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // With a line height, iOS draws single-line text off centre.
  singleLine: { minHeight: 50, lineHeight: undefined },
  multiline: { textAlignVertical: 'top' },
  // A phone's input grows by itself; a browser's needs this CSS property.
  autoSized: Platform.select<object>({ web: { fieldSizing: 'content' }, default: {} }),
  counter: { alignSelf: 'flex-end', paddingHorizontal: space.lg, paddingBottom: space.md },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
