import { ConfirmDialog, ListRow } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeToken } from '../../api/user';
import { useLocalSignOut } from '../../auth/SignOutContext';

export function SignOutRow({ email }: { email?: string }) {
  const { t } = useTranslation();
  const signOutLocally = useLocalSignOut();
  const revokeToken = useRevokeToken();
  const [isConfirming, setIsConfirming] = useState(false);

  // The device forgets the token even if the server cannot be reached.
  const signOut = () =>
    revokeToken.mutate(undefined, { onSettled: () => signOutLocally('requested') });

  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut')}
        subtitle={email}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="logout"
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        cancelLabel={t('common.cancel')}
        isLoading={revokeToken.isPending}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
