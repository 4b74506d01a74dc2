import type { IconName } from '../iconNames';
import { Banner } from './Banner';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last confirmation failed. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, icon, isDestructive, error, onCancel } = props;
  return (
    <Sheet
      isVisible={props.isVisible}
      title={title}
      isTitleHidden
      onClose={onCancel}
      onHidden={props.onHidden}
    >
      <Notice
        icon={icon}
        color={isDestructive ? 'danger' : 'accent'}
        title={title}
        message={message}
      />
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={props.confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
      <Button label={props.cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
