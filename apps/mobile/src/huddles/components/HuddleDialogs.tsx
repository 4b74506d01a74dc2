import { limits, type Huddle } from '@quintet/contracts';
import {
  Banner,
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Sheet,
  TextField,
} from '@quintet/design';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getFailureCode } from '../../api/apiError';
import { useDeleteHuddle, useRenameHuddle } from '../../api/huddles';
import type { HuddleDialog } from '../hooks/useHuddleDialog';
import { validateLength } from '../textLength';

interface DialogProps {
  huddle: Huddle;
  /** Called after the closing animation, with the dialog that follows. */
  onHidden: (nextDialog: HuddleDialog | null) => void;
}

function OptionsSheet({ huddle, onHidden }: DialogProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<'rename' | 'delete' | 'close' | null>(null);
  return (
    <Sheet
      isVisible={choice === null}
      title={huddle.title}
      closeLabel={t('common.close')}
      onClose={() => setChoice('close')}
      onHidden={() => onHidden(choice && choice !== 'close' ? { huddle, name: choice } : null)}
    >
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t('huddles.rename.action')}
          onPress={() => setChoice('rename')}
        />
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title={t('common.delete')}
          onPress={() => setChoice('delete')}
        />
      </ListGroup>
    </Sheet>
  );
}

function RenameSheet({ huddle, onHidden }: DialogProps) {
  const { t } = useTranslation();
  const rename = useRenameHuddle(huddle.id);
  const titleInput = useRef<TextInput>(null);
  const [title, setTitle] = useState(huddle.title);
  const [isCancelled, setIsCancelled] = useState(false);
  const lengthError = validateLength(title, limits.Title);

  function saveTitle() {
    if (!lengthError) rename.mutate(title.trim());
  }

  return (
    <Sheet
      isVisible={!isCancelled && !rename.isSuccess}
      title={t('huddles.rename.title')}
      onShown={() => titleInput.current?.focus()}
      closeLabel={t('common.cancel')}
      onClose={() => setIsCancelled(true)}
      onHidden={() => onHidden(null)}
    >
      <TextField
        label={t('huddles.rename.label')}
        value={title}
        error={lengthError && t(`huddles.rename.${lengthError}`, limits.Title)}
        ref={titleInput}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
      />
      {rename.error && (
        <Banner tone="danger" message={t(`errors.${getFailureCode(rename.error)}`)} />
      )}
      <Button
        label={t('common.save')}
        isDisabled={lengthError !== null}
        isLoading={rename.isPending}
        onPress={saveTitle}
      />
    </Sheet>
  );
}

function DeleteDialog({ huddle, onHidden, onDeleted }: DialogProps & { onDeleted?: () => void }) {
  const { t } = useTranslation();
  const deletion = useDeleteHuddle();
  const [isCancelled, setIsCancelled] = useState(false);

  return (
    <ConfirmDialog
      isVisible={!isCancelled && !deletion.isSuccess}
      icon="trash-can-outline"
      title={t('huddles.delete.title')}
      message={t('huddles.delete.message', { title: huddle.title })}
      confirmLabel={t('common.delete')}
      cancelLabel={t('common.cancel')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && t(`errors.${getFailureCode(deletion.error)}`)}
      onConfirm={() => deletion.mutate(huddle.id)}
      onCancel={() => setIsCancelled(true)}
      onHidden={() => {
        onHidden(null);
        if (deletion.isSuccess) onDeleted?.();
      }}
    />
  );
}

interface HuddleDialogsProps {
  dialog: HuddleDialog | null;
  onDialogChange: (dialog: HuddleDialog | null) => void;
  onDeleted?: () => void;
}

/** Shows one dialog at a time: iOS cannot present a modal while another one closes. */
export function HuddleDialogs({ dialog, onDialogChange, onDeleted }: HuddleDialogsProps) {
  if (!dialog) return null;
  const props = { huddle: dialog.huddle, onHidden: onDialogChange };
  switch (dialog.name) {
    case 'options':
      return <OptionsSheet {...props} />;
    case 'rename':
      return <RenameSheet {...props} />;
    case 'delete':
      return <DeleteDialog {...props} onDeleted={onDeleted} />;
  }
}
