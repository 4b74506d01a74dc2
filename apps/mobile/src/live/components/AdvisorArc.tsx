import { limits, type AdvisorId } from '@quintet/contracts';
import { AdvisorAvatar, layout, radius, space, Text, Touchable } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAskToggle } from '../hooks/useAskToggle';
import { useLiveState } from '../hooks/useLiveState';
import { selectAdvisorState, selectIsActive } from '../liveSelectors';
import { MAX_BAR_FONT_SCALE } from './barFontScale';

/** How far each advisor sits below the top of the arc. */
const ARC_OFFSETS = [32, 9, 0, 9, 32];

interface AdvisorButtonProps {
  advisorId: AdvisorId;
  isCompact: boolean;
  offset?: number;
}

function AdvisorButton({ advisorId, isCompact, offset }: AdvisorButtonProps) {
  const { t } = useTranslation();
  const advisorState = useLiveState(state => selectAdvisorState(state, advisorId));
  const isActive = useLiveState(selectIsActive);
  const { toggleAsk } = useAskToggle(advisorId);
  const name = t(`advisors.${advisorId}.name`);

  return (
    <Touchable
      aria-label={t('live.ask.advisor', { name })}
      accessibilityHint={t(`advisors.${advisorId}.stance`)}
      disabled={!isActive}
      onPress={toggleAsk}
      style={[styles.advisor, { marginTop: offset }]}
    >
      <View style={!isActive && styles.inactive}>
        <AdvisorAvatar advisorId={advisorId} size={isCompact ? 36 : 52} state={advisorState} />
      </View>
      {!isCompact && (
        <Text
          variant="caption"
          color={advisorState === 'idle' ? 'textMuted' : advisorId}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {name}
        </Text>
      )}
    </Touchable>
  );
}

/** The five advisors. Compact, they form a flat row without names. */
export function AdvisorArc({ isCompact }: { isCompact: boolean }) {
  return (
    <View style={[styles.arc, isCompact && styles.compactArc]}>
      {limits.AdvisorId.enum.map((advisorId, index) => (
        <AdvisorButton
          key={advisorId}
          advisorId={advisorId}
          isCompact={isCompact}
          offset={isCompact ? 0 : ARC_OFFSETS[index]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  arc: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
  compactArc: { maxWidth: 300, paddingTop: space.xs },
  advisor: {
    flex: 1,
    alignItems: 'center',
    gap: 10,
    minHeight: layout.touchTarget,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  inactive: { opacity: 0.45 },
});
