import { limits } from '@quintet/contracts';
import { IconButton, space, TextField, type TextFieldProps } from '@quintet/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

export const FIELD_BUTTON_SIZE = 49;

interface MessageFieldProps extends TextFieldProps {
  value: string;
  /** Absent while nothing can be sent. */
  onSend?: () => void;
  leading?: ReactNode;
  /** Drawn in place of the send button. */
  button?: ReactNode;
}

/** A growing text field with a send button. In a browser Enter sends, and Shift+Enter breaks. */
export function MessageField({ onSend, leading, button, ...fieldProps }: MessageFieldProps) {
  const { t } = useTranslation();
  const excessLength = [...fieldProps.value].length - limits.TurnText.maxLength;
  const canSend = Boolean(onSend) && fieldProps.value.trim() !== '' && excessLength <= 0;

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const keyEvent: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (keyEvent.key !== 'Enter' || keyEvent.shiftKey || keyEvent.isComposing) return;
    event.preventDefault();
    if (canSend) onSend?.();
  }

  return (
    <View style={styles.row}>
      {leading}
      <TextField
        {...(Platform.OS === 'web' && { rows: 1, onKeyPress: sendOnEnter })}
        {...fieldProps}
        isLabelHidden
        multiline
        isAutoSized
        error={excessLength > 0 ? t('live.composer.tooLong', { count: excessLength }) : null}
        containerStyle={styles.field}
      />
      {button || (
        <IconButton
          icon="arrow-up"
          label={t('live.composer.send')}
          variant="primary"
          size={FIELD_BUTTON_SIZE}
          isDisabled={!canSend}
          onPress={() => onSend?.()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingTop: space.xs,
    paddingHorizontal: space.md,
  },
  field: { flex: 1 },
});
