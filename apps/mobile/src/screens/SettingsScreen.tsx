import { Banner, ListGroup, Screen, ScreenHeader } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/useIsOnline';
import { useUser } from '../api/user';
import { Disclaimer } from '../auth/components/Disclaimer';
import { AccountSection } from '../settings/components/AccountSection';
import { ListPlaceholder } from '../settings/components/ListPlaceholder';
import { PreferenceSections } from '../settings/components/PreferenceSections';
import { SignOutRow } from '../settings/components/SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useUser();

  return (
    <Screen hasTabBar header={<ScreenHeader title={t('common.tabs.Settings')} />}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('common.offline')}
          detail={t('settings.offlineHint')}
        />
      )}
      {user.data ? (
        <>
          <PreferenceSections settings={user.data.settings} isDisabled={!isOnline} />
          <AccountSection user={user.data} isDisabled={!isOnline} />
        </>
      ) : (
        <>
          <ListPlaceholder query={user} errorTitle={t('settings.loadFailed')} />
          <ListGroup>
            <SignOutRow />
          </ListGroup>
        </>
      )}
      <Disclaimer />
    </Screen>
  );
}
