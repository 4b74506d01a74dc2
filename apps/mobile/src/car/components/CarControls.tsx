import { layout, space, useTheme } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLiveSession, useLiveState } from '../../live/hooks/useLiveState';
import { useMicrophoneLevel } from '../../live/hooks/useMicrophoneLevel';
import { useTalkPress } from '../../live/hooks/useTalkPress';
import { selectIsPanelBusy } from '../../live/liveSelectors';
import { CarButton } from './CarButton';

/** Fills the talk button from its bottom edge as the voice gets louder. */
function LevelFill() {
  const { colors } = useTheme();
  const level = useMicrophoneLevel();
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.level,
        { backgroundColor: colors.onAccent },
        levelStyle,
      ]}
    />
  );
}

function CarTalkButton() {
  const { t } = useTranslation();
  const talkPress = useTalkPress();
  const talkState = useLiveState(state => state.talkState);
  const canTalk = useLiveState(state => !state.textOnlyReason);
  const talkIcon = talkState === 'toggled' ? 'arrow-up' : 'microphone';

  return (
    <CarButton
      {...talkPress}
      isPrimary
      icon={canTalk ? talkIcon : 'microphone-off'}
      label={t(talkState === 'idle' ? 'car.talk' : `live.talk.${talkState}`)}
      disabled={!canTalk}
      style={styles.talk}
    >
      <LevelFill />
    </CarButton>
  );
}

/** The four controls of an active huddle. None of them moves while the huddle runs. */
export function CarControls({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation();
  const session = useLiveSession();
  const isPanelBusy = useLiveState(selectIsPanelBusy);

  return (
    <>
      <CarTalkButton />
      <View style={styles.row}>
        <CarButton icon="pause" label={t('live.pause')} onPress={() => void session.pause()} />
        <CarButton
          icon="skip-next"
          label={t('car.skipAdvisor')}
          disabled={!isPanelBusy}
          onPress={() => session.skipAdvisor()}
        />
      </View>
      <CarButton isInline icon="stop" color="danger" label={t('live.end')} onPress={onEnd} />
    </>
  );
}

const styles = StyleSheet.create({
  talk: { flex: 1.9 },
  level: { opacity: 0.12, transformOrigin: 'bottom' },
  row: { flex: 1.4, flexDirection: 'row', gap: space.md, minHeight: layout.carTouchTarget },
});
