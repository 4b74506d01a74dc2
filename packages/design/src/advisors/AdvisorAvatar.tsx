import type { AdvisorId } from '@quintet/contracts';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { AdvisorIcon } from './AdvisorIcon';
import { SpeakingRings } from './SpeakingRings';
import { ThinkingRing } from './ThinkingRing';

export type AdvisorState = 'idle' | 'selected' | 'thinking' | 'speaking';

export interface AdvisorAvatarProps {
  advisorId: AdvisorId;
  size?: number;
  state?: AdvisorState;
}

/** Decorative: put the advisor's name next to it. The rings draw outside `size`. */
export function AdvisorAvatar({ advisorId, size = 40, state = 'idle' }: AdvisorAvatarProps) {
  const { colors, getTint } = useTheme();
  const color = colors[advisorId];
  const isSpeaking = state === 'speaking';

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {isSpeaking && <SpeakingRings color={color} size={size} />}
      {state === 'thinking' && <ThinkingRing color={color} />}
      <View
        style={[
          styles.disc,
          { backgroundColor: isSpeaking ? color : getTint(advisorId), borderColor: color },
          state === 'selected' && styles.selected,
        ]}
      >
        <AdvisorIcon
          advisorId={advisorId}
          size={Math.round(size / 4) * 2}
          color={isSpeaking ? colors.onAccent : color}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { pointerEvents: 'none' },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  selected: { borderWidth: 2 },
});
