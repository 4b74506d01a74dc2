import type { DeviceKind, DeviceSession } from '@quintet/contracts';
import { IconButton, ListRow, type IconName } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../common/relativeTime';
import { useServices } from '../../services/ServicesContext';

const DEVICE_ICONS: Record<DeviceKind, IconName> = {
  phone: 'cellphone',
  web: 'laptop',
  car: 'car-outline',
  glasses: 'glasses',
};

interface DeviceRowProps {
  device: DeviceSession;
  isDisabled: boolean;
  isRevoking: boolean;
  onRevoke: () => void;
}

export function DeviceRow({ device, isDisabled, isRevoking, onRevoke }: DeviceRowProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const kind = t(`settings.deviceKinds.${device.kind}`);
  const name = device.name || kind;
  const icon = DEVICE_ICONS[device.kind];

  if (device.isCurrent) {
    return (
      <ListRow icon={icon} iconColor="accent" title={name} subtitle={t('settings.thisDevice')} />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={t('settings.lastSeen', {
        kind,
        time: formatRelativeTime(device.lastSeenAt, clock.now()),
      })}
      trailing={
        <IconButton
          icon="logout"
          variant="raised"
          color="danger"
          label={t('settings.signOutDevice', { name })}
          isDisabled={isDisabled}
          isLoading={isRevoking}
          onPress={onRevoke}
        />
      }
    />
  );
}
