import { Banner, Button, Notice, space } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EndCommand } from '../../hooks/useEndHuddle';
import { useLiveSession } from '../../hooks/useLiveState';
import { usePauseNotice, type PausedPhase } from '../../hooks/usePauseNotice';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';

interface PausePanelProps {
  phase: PausedPhase;
  endCommand: EndCommand;
  isCompact: boolean;
}

/** Takes the place of the controls. It is not modal, so the transcript stays readable. */
export function PausePanel({ phase, endCommand, isCompact }: PausePanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useLiveSession();
  const notice = usePauseNotice(phase);
  useScreenAnnouncement(notice.title);

  function resumeHuddle() {
    endCommand.clearFailure();
    void session.resume();
  }

  function renderObstacle() {
    if (endCommand.hasFailed)
      return <Banner tone="warning" icon="wifi-off" message={t('live.endPending')} />;
    if (notice.failure) return <Banner tone="danger" message={t(`errors.${notice.failure}`)} />;
    return (
      !notice.isOnline && <Banner tone="warning" icon="wifi-off" message={t('common.offline')} />
    );
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
      <View role="alert">
        <Notice
          icon={isCompact ? undefined : notice.icon}
          color={notice.color}
          title={notice.title}
          message={notice.message}
        />
      </View>
      {renderObstacle()}
      {notice.needsCredits ? (
        <Button label={t('live.getCredits')} onPress={() => navigation.navigate('GetCredits')} />
      ) : (
        <Button
          icon="play"
          label={notice.resumeLabel}
          isDisabled={!notice.isOnline}
          onPress={resumeHuddle}
        />
      )}
      {/* Ending it here would cut off the conversation on the other device. */}
      {phase.reason === 'other_device' ? (
        <Button
          variant="secondary"
          label={t('live.backToHuddles')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('live.endAndReview')}
          isDisabled={!notice.isOnline}
          onPress={endCommand.endHuddle}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: space.xl - space.xs,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
