import { limits, type AdvisorId } from '@quintet/contracts';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { AdvisorAvatar, type AdvisorState } from './AdvisorAvatar';
import { Waveform } from './Waveform';

const ADVISOR_IDS = limits.AdvisorId.enum;

interface AdvisorRingProps {
  size?: number;
  /** The advisor who is drawn in `activeState`. */
  activeAdvisorId?: AdvisorId | null;
  activeState?: AdvisorState;
  isAnimated?: boolean;
}

/** The five advisors on a circle around a waveform. Decorative. */
export function AdvisorRing({
  size = 240,
  activeAdvisorId,
  activeState = 'speaking',
  isAnimated = Boolean(activeAdvisorId),
}: AdvisorRingProps) {
  const { colors } = useTheme();
  const avatarSize = Math.round(size / 4);
  const diameter = size - avatarSize;

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View
        style={[styles.circle, { width: diameter, height: diameter, borderColor: colors.border }]}
      />
      <Waveform height={size / 7} isAnimated={isAnimated} />
      {ADVISOR_IDS.map((advisorId, index) => {
        const angle = (2 * Math.PI * index) / ADVISOR_IDS.length;
        const left = (diameter / 2) * (1 + Math.sin(angle));
        const top = (diameter / 2) * (1 - Math.cos(angle));
        return (
          <View key={advisorId} style={[styles.avatar, { left, top }]}>
            <AdvisorAvatar
              advisorId={advisorId}
              size={avatarSize}
              state={advisorId === activeAdvisorId ? activeState : 'idle'}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderWidth: 1, borderRadius: radius.full },
  avatar: { position: 'absolute' },
});
