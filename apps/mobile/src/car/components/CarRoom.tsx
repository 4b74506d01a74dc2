import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { useEndHuddle, type EndCommand } from '../../live/hooks/useEndHuddle';
import { useLiveSession, useLiveState } from '../../live/hooks/useLiveState';
import { usePauseNotice, type PausedPhase } from '../../live/hooks/usePauseNotice';
import { useTalkKey } from '../../live/hooks/useTalkKey';
import { selectPausedPhase } from '../../live/liveSelectors';
import { CarButton } from './CarButton';
import { CarControls } from './CarControls';
import { CarLayout, type CarLayoutProps } from './CarLayout';
import { CarLoadFailure } from './CarLoadFailure';
import { CarMeter } from './CarMeter';

function HuddleLayout(props: CarLayoutProps) {
  const title = useLiveState(state => state.huddle?.title);
  return <CarLayout {...props} title={title} meter={title !== undefined && <CarMeter />} />;
}

function PausedHuddle({ phase, endCommand }: { phase: PausedPhase; endCommand: EndCommand }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useLiveSession();
  const { icon, color, title, ...notice } = usePauseNotice(phase);
  const isListeningForResume = useLiveState(state => state.isListeningForResume);
  const failure = notice.isOnline ? notice.failure : 'network';

  function getMessage() {
    if (endCommand.hasFailed) return t('live.endPending');
    if (failure) return t(`errors.${failure}`);
    if (notice.needsCredits) return t('car.outOfCredits');
    return isListeningForResume ? t('car.sayResume') : undefined;
  }

  function resumeHuddle() {
    endCommand.clearFailure();
    void session.resume();
  }

  return (
    <HuddleLayout notice={{ icon, color, title, message: getMessage() }}>
      {notice.needsCredits ? (
        <CarButton
          icon="timer-sand"
          label={t('live.getCredits')}
          onPress={() => navigation.navigate('GetCredits')}
        />
      ) : (
        <CarButton
          isPrimary
          icon="play"
          label={notice.resumeLabel}
          disabled={!notice.isOnline}
          onPress={resumeHuddle}
        />
      )}
    </HuddleLayout>
  );
}

/** Stays in Car Audio, because a driver should not be handed a page of text. */
function EndedHuddle() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useLiveSession();
  const isOnline = useIsOnline();
  const { huddleId } = session;

  function showPerspectives() {
    // Live Huddle, if it is below this screen, moves on to Huddle Detail by itself.
    const isAboveLiveHuddle = navigation.getState()?.routes.at(-2)?.name === 'LiveHuddle';
    if (isAboveLiveHuddle) navigation.goBack();
    else navigation.dispatch(StackActions.replace('HuddleDetail', { huddleId }));
  }

  return (
    <HuddleLayout
      notice={{
        icon: 'check',
        color: 'success',
        title: t('live.status.ended'),
        message: t('car.ended'),
      }}
    >
      <CarButton
        isPrimary
        icon="play"
        label={t('live.resume')}
        disabled={!isOnline}
        onPress={() => void session.resume()}
        style={styles.resume}
      />
      <CarButton
        isInline
        icon="text-box-outline"
        label={t('car.perspectives')}
        onPress={showPerspectives}
      />
    </HuddleLayout>
  );
}

export function CarRoom() {
  const { t } = useTranslation();
  const session = useLiveSession();
  const phase = useLiveState(state => state.phase);
  const pausedPhase = useLiveState(selectPausedPhase);
  const isPlaybackBlocked = useLiveState(state => state.isPlaybackBlocked);
  const endCommand = useEndHuddle();
  useTalkKey();

  if (phase.name === 'failed')
    return <CarLoadFailure code={phase.code} onRetry={() => void session.load()} />;
  if (pausedPhase) return <PausedHuddle phase={pausedPhase} endCommand={endCommand} />;
  if (phase.name === 'ended') return <EndedHuddle />;

  function renderControls() {
    if (phase.name !== 'active')
      return <CarButton icon="play" label={t('common.loading')} isLoading disabled />;
    if (!isPlaybackBlocked) return <CarControls onEnd={endCommand.endHuddle} />;
    return (
      <CarButton
        isPrimary
        icon="volume-high"
        label={t('live.banners.enableSound')}
        onPress={() => session.unblockPlayback()}
      />
    );
  }

  return <HuddleLayout>{renderControls()}</HuddleLayout>;
}

const styles = StyleSheet.create({
  resume: { flex: 3 },
});
