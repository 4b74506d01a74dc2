import { AdvisorAvatar, Banner, Chip, space } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCredits } from '../../hooks/useCredits';
import { useLiveSession, useLiveState } from '../../hooks/useLiveState';
import { selectIsPanelBusy, selectIsReconnecting } from '../../liveSelectors';
import { MAX_BAR_FONT_SCALE } from '../barFontScale';

/** `onType` is absent where the text field is already on screen. */
function ConnectionBanner({ onType }: { onType?: () => void }) {
  const { t } = useTranslation();
  const isConnectionSlow = useLiveState(state => state.isConnectionSlow);
  const isReconnecting = useLiveState(selectIsReconnecting);

  if (isConnectionSlow) {
    return (
      <Banner
        tone="warning"
        icon="wifi-alert"
        message={t('live.banners.slow')}
        action={onType && { label: t('live.controls.type'), onPress: onType }}
      />
    );
  }
  return (
    isReconnecting && <Banner tone="warning" icon="wifi-off" message={t('live.banners.offline')} />
  );
}

/** Who answers next and when: a pending "Ask …", and "Let me finish" for the open microphone. */
function TurnOptions() {
  const { t } = useTranslation();
  const session = useLiveSession();
  const askedAdvisorId = useLiveState(state => state.askedAdvisorId);
  const canHoldPanel = useLiveState(
    state => state.isOpenMic && !state.isManualEndOfTurn && !selectIsPanelBusy(state)
  );
  if (!askedAdvisorId && !canHoldPanel) return null;
  const name = askedAdvisorId ? t(`advisors.${askedAdvisorId}.name`) : '';

  return (
    <View style={styles.turnOptions}>
      {askedAdvisorId && (
        <Chip
          role="button"
          isSelected
          color={askedAdvisorId}
          leading={<AdvisorAvatar advisorId={askedAdvisorId} size={28} />}
          label={t('live.ask.pending', { name })}
          accessibilityLabel={t('live.ask.cancel', { name })}
          trailingIcon="close"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => session.askAdvisor(null)}
        />
      )}
      {canHoldPanel && (
        <Chip
          icon="hand-back-right-outline"
          color="accent"
          label={t('live.controls.letMeFinish')}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => session.setManualEndOfTurn(true)}
        />
      )}
    </View>
  );
}

/** What needs the user's attention during an active huddle, directly above the controls. */
export function Prompts({ onType }: { onType?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useLiveSession();
  const { isLow } = useCredits();
  const isPlaybackBlocked = useLiveState(state => state.isPlaybackBlocked);
  const isManualEndOfTurn = useLiveState(state => state.isManualEndOfTurn);

  return (
    <>
      {isPlaybackBlocked && (
        <Banner
          icon="volume-off"
          message={t('live.banners.playbackBlocked')}
          action={{
            label: t('live.banners.enableSound'),
            onPress: () => session.unblockPlayback(),
          }}
        />
      )}
      <ConnectionBanner onType={onType} />
      {isLow && (
        <Banner
          tone="warning"
          icon="timer-sand"
          message={t('live.banners.lowCredit')}
          action={{ label: t('live.getCredits'), onPress: () => navigation.navigate('GetCredits') }}
        />
      )}
      {isManualEndOfTurn && (
        <Banner
          icon="hand-back-right-outline"
          message={t('live.controls.finishing')}
          action={{
            label: t('live.controls.finished'),
            onPress: () => session.setManualEndOfTurn(false),
          }}
        />
      )}
      <TurnOptions />
    </>
  );
}

const styles = StyleSheet.create({
  turnOptions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
