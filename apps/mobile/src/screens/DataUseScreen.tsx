import { ListGroup, ListRow, Screen, ScreenHeader, type IconName } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../common/components/Disclaimer';
import type { ScreenProps } from '../navigation/routes';

const STORED_DATA = [
  { key: 'voice', icon: 'microphone-outline' },
  { key: 'huddles', icon: 'forum-outline' },
  { key: 'account', icon: 'account-outline' },
  { key: 'credits', icon: 'receipt-text-outline' },
  { key: 'device', icon: 'cellphone' },
] as const satisfies { key: string; icon: IconName }[];

export function DataUseScreen({ navigation }: ScreenProps<'DataUse'>) {
  const { t } = useTranslation();
  const back = { label: t('common.back'), onPress: () => navigation.goBack() };

  return (
    <Screen header={<ScreenHeader title={t('settings.dataUse')} back={back} />}>
      <ListGroup tabIndex={0}>
        {STORED_DATA.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor="accent"
            title={t(`settings.storedData.${key}.title`)}
            subtitle={t(`settings.storedData.${key}.detail`)}
          />
        ))}
      </ListGroup>
      <Disclaimer />
    </Screen>
  );
}
