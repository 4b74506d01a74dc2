import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Notice, type NoticeProps } from './Notice';

export interface EmptyStateProps extends NoticeProps {
  /** Drawn above the title, in place of `icon`. */
  picture?: ReactNode;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ picture, action, style, ...noticeProps }: EmptyStateProps) {
  return (
    <View style={[styles.state, style]}>
      {picture}
      <Notice {...noticeProps} />
      {action && <Button {...action} />}
    </View>
  );
}

export interface ErrorStateProps extends Omit<EmptyStateProps, 'action' | 'picture'> {
  retryLabel: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ retryLabel, onRetry, isRetrying, ...stateProps }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="warning"
      {...stateProps}
      action={{
        label: retryLabel,
        icon: 'refresh',
        variant: 'secondary',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
});
