import { Chip } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../api/user';

export function BalanceChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser().data;
  return (
    <Chip
      icon="timer-sand"
      iconColor="accent"
      label={user ? t('common.creditCount', { count: user.creditBalance }) : t('credits.title')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Credits' })}
    />
  );
}
