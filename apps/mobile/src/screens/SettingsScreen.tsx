import { ListGroup, Screen, ScreenHeader } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/useIsOnline';
import { useUser } from '../api/user';
import { Disclaimer } from '../common/components/Disclaimer';
import { OfflineBanner } from '../common/components/OfflineBanner';
import { QueryFallback } from '../common/components/QueryFallback';
import { AccountSection } from '../settings/components/AccountSection';
import { ListSkeleton } from '../settings/components/ListSkeleton';
import { PreferenceSections } from '../settings/components/PreferenceSections';
import { SignOutRow } from '../settings/components/SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useUser();

  return (
    <Screen hasTabBar header={<ScreenHeader title={t('common.tabs.Settings')} />}>
      <OfflineBanner detail={t('settings.offlineHint')} />
      {user.data ? (
        <>
          <PreferenceSections settings={user.data.settings} isDisabled={!isOnline} />
          <AccountSection user={user.data} isDisabled={!isOnline} />
        </>
      ) : (
        <>
          <QueryFallback
            query={user}
            errorTitle={t('settings.loadFailed')}
            skeleton={<ListSkeleton />}
          />
          <ListGroup>
            <SignOutRow />
          </ListGroup>
        </>
      )}
      <Disclaimer />
    </Screen>
  );
}
