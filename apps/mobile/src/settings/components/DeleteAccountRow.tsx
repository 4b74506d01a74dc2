import { ConfirmDialog, ListRow } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/apiError';
import { useDeleteUser } from '../../api/user';
import { useLocalSignOut } from '../../auth/SignOutContext';

interface DeleteAccountRowProps {
  creditBalance: number;
  isDisabled: boolean;
}

export function DeleteAccountRow({ creditBalance, isDisabled }: DeleteAccountRowProps) {
  const { t } = useTranslation();
  const signOutLocally = useLocalSignOut();
  const deleteUser = useDeleteUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    creditBalance > 0
      ? t('settings.deleteMessageWithCredits', { count: creditBalance })
      : t('settings.deleteMessage');

  const deleteAccount = () =>
    deleteUser.mutate(undefined, { onSuccess: () => signOutLocally('accountDeleted') });

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color="danger"
        title={t('settings.deleteAccount')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t('settings.deleteTitle')}
        message={message}
        confirmLabel={t('settings.deleteAccount')}
        cancelLabel={t('common.cancel')}
        isLoading={deleteUser.isPending}
        error={deleteUser.error && t(`errors.${getFailureCode(deleteUser.error)}`)}
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
