import { Banner, ListGroup, Screen, ScreenHeader, Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../api/apiError';
import { useDevices, useRevokeDevice } from '../api/devices';
import { useIsOnline } from '../api/useIsOnline';
import { OfflineBanner } from '../common/components/OfflineBanner';
import { QueryFallback } from '../common/components/QueryFallback';
import type { ScreenProps } from '../navigation/routes';
import { DeviceRow } from '../settings/components/DeviceRow';
import { ListSkeleton } from '../settings/components/ListSkeleton';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const devices = useDevices();
  const revoke = useRevokeDevice();
  const back = { label: t('common.back'), onPress: () => navigation.goBack() };

  return (
    <Screen header={<ScreenHeader title={t('settings.devices')} back={back} />}>
      <OfflineBanner detail={t('settings.offlineHint')} />
      {revoke.error && (
        <Banner tone="danger" message={t(`errors.${getFailureCode(revoke.error)}`)} />
      )}
      <Text color="textSecondary">{t('settings.devicesIntro')}</Text>
      {devices.data ? (
        <ListGroup>
          {devices.data.map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              isDisabled={!isOnline}
              isRevoking={revoke.isPending && revoke.variables === device.id}
              onRevoke={() => revoke.mutate(device.id)}
            />
          ))}
        </ListGroup>
      ) : (
        <QueryFallback
          query={devices}
          errorTitle={t('settings.devicesFailed')}
          skeleton={<ListSkeleton />}
        />
      )}
    </Screen>
  );
}
