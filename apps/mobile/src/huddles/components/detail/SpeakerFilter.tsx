import { limits, type Speaker } from '@quintet/contracts';
import { AdvisorAvatar, Chip, layout, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

interface SpeakerFilterProps {
  /** Null selects everyone. */
  speaker: Speaker | null;
  onSpeakerChange: (speaker: Speaker | null) => void;
}

export function SpeakerFilter({ speaker, onSpeakerChange }: SpeakerFilterProps) {
  const { t } = useTranslation();
  const getChipProps = (option: Speaker | null) => ({
    role: 'radio' as const,
    isSelected: option === speaker,
    onPress: () => onSpeakerChange(option),
  });

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('detail.transcript.filterLabel')} style={styles.chips}>
        <Chip {...getChipProps(null)} label={t('detail.transcript.everyone')} />
        <Chip {...getChipProps('user')} label={t('common.you')} />
        {limits.AdvisorId.enum.map(advisorId => (
          <Chip
            {...getChipProps(advisorId)}
            key={advisorId}
            label={t(`advisors.${advisorId}.name`)}
            color={advisorId === speaker ? advisorId : 'text'}
            leading={advisorId !== speaker && <AdvisorAvatar advisorId={advisorId} size={24} />}
            style={styles.advisorChip}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, with room for the focus ring.
  scroller: { marginHorizontal: -layout.gutter, marginVertical: -space.xs },
  advisorChip: { paddingLeft: 10, paddingRight: space.md },
  chips: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: layout.gutter,
    paddingVertical: space.xs,
  },
});
