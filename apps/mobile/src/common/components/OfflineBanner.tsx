import { Banner } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';

/** Renders nothing while online. `detail` says what being offline means on this screen. */
export function OfflineBanner({ detail }: { detail: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="wifi-off" message={t('common.offline')} detail={detail} />;
}
