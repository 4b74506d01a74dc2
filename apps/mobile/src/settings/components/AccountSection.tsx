import type { User } from '@quintet/contracts';
import { ListGroup, ListRow, SectionLabel } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from './DeleteAccountRow';
import { NameSheet } from './NameSheet';
import { SignOutRow } from './SignOutRow';

export function AccountSection({ user, isDisabled }: { user: User; isDisabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <SectionLabel>{t('settings.account')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="account-outline"
          title={t('settings.name')}
          subtitle={user.displayName || t('settings.nameHint')}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('settings.dataUse')}
          subtitle={t('settings.dataUseHint')}
          hasChevron
          onPress={() => navigation.navigate('DataUse')}
        />
        <SignOutRow email={user.authSubject} />
        <DeleteAccountRow creditBalance={user.creditBalance} isDisabled={isDisabled} />
      </ListGroup>
      <NameSheet
        isVisible={isEditingName}
        savedName={user.displayName ?? ''}
        onClose={() => setIsEditingName(false)}
      />
    </>
  );
}
