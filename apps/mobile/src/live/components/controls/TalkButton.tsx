import { Icon, radius, Touchable, useTheme } from '@quintet/design';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLiveState } from '../../hooks/useLiveState';
import { useMicrophoneLevel } from '../../hooks/useMicrophoneLevel';
import { useTalkPress } from '../../hooks/useTalkPress';

function LevelHalo({ restingScale }: { restingScale: number }) {
  const { colors } = useTheme();
  const level = useMicrophoneLevel();
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: restingScale + 0.2 * level.get() }],
  }));
  return <Animated.View style={[styles.halo, { backgroundColor: colors.accent }, levelStyle]} />;
}

export function TalkButton({ size }: { size: number }) {
  const { colors } = useTheme();
  const talkPress = useTalkPress();
  const talkState = useLiveState(state => state.talkState);
  const isOpenMic = useLiveState(state => state.isOpenMic);
  const isTalking = talkState !== 'idle';

  return (
    <View style={{ width: size, height: size }}>
      {(isTalking || isOpenMic) && <LevelHalo restingScale={isTalking ? 1.14 : 1.06} />}
      <Touchable
        {...talkPress}
        highlightColor="onAccent"
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        <Icon
          name={talkState === 'toggled' ? 'arrow-up' : 'microphone'}
          color="onAccent"
          size={Math.round(size / 2.1)}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.full,
    opacity: 0.28,
  },
});
