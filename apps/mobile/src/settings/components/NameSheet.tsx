import { limits } from '@quintet/contracts';
import { Button, Sheet, TextField } from '@quintet/design';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getFailureCode } from '../../api/apiError';
import { useUpdateUser } from '../../api/user';

interface NameSheetProps {
  isVisible: boolean;
  savedName: string;
  onClose: () => void;
}

export function NameSheet({ isVisible, savedName, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const update = useUpdateUser();
  const nameInput = useRef<TextInput>(null);
  const [editedName, setEditedName] = useState<string | null>(null);
  const name = editedName ?? savedName;

  function saveName() {
    update.mutate(
      { displayName: name.trim() },
      {
        onSuccess: () => {
          setEditedName(null);
          onClose();
        },
      }
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.name')}
      closeLabel={t('common.close')}
      onShown={() => nameInput.current?.focus()}
      onClose={onClose}
    >
      <TextField
        ref={nameInput}
        label={t('settings.nameHint')}
        value={name}
        error={update.error && t(`errors.${getFailureCode(update.error)}`)}
        onChangeText={setEditedName}
        onSubmitEditing={saveName}
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
        maxLength={limits.DisplayName.maxLength}
      />
      <Button label={t('common.save')} isLoading={update.isPending} onPress={saveName} />
    </Sheet>
  );
}
