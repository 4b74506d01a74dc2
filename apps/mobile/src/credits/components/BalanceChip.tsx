import { Chip, Skeleton, layout, radius } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../api/user';

export function BalanceChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser().data;
  if (!user) return <Skeleton width={120} height={layout.touchTarget} borderRadius={radius.full} />;
  return (
    <Chip
      icon="timer-sand"
      iconColor="accent"
      label={t('common.creditCount', { count: user.creditBalance })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Credits' })}
    />
  );
}
