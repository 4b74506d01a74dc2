import { limits, type AdvisorId } from '@quintet/contracts';
import { AdvisorAvatar, Chip, SectionLabel, space, Text, useTheme } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAttachments } from '../../api/attachments';
import { AttachmentList } from '../../attachments/components/AttachmentList';
import { useAskToggle } from '../hooks/useAskToggle';
import { useLiveSession, useLiveState } from '../hooks/useLiveState';
import { selectAdvisorState, selectIsActive } from '../liveSelectors';
import type { LiveState } from '../liveState';

function selectActivityKey(state: LiveState, advisorId: AdvisorId) {
  const { activity, isVoiceAudible } = state;
  const advisorState = selectAdvisorState(state, advisorId);
  if (advisorState === 'speaking') return isVoiceAudible ? 'speaking' : 'writing';
  if (advisorState === 'thinking') return 'thinking';
  return activity.name === 'speaking' && activity.nextAdvisorId === advisorId ? 'next' : null;
}

function AdvisorRow({ advisorId }: { advisorId: AdvisorId }) {
  const { t } = useTranslation();
  const advisorState = useLiveState(state => selectAdvisorState(state, advisorId));
  const activityKey = useLiveState(state => selectActivityKey(state, advisorId));
  const isActive = useLiveState(selectIsActive);
  const { isAsked, toggleAsk } = useAskToggle(advisorId);
  const name = t(`advisors.${advisorId}.name`);

  return (
    <View style={styles.advisor}>
      <AdvisorAvatar advisorId={advisorId} size={44} state={advisorState} />
      <View style={styles.names}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="meta" color={activityKey ? advisorId : 'textMuted'}>
          {t(activityKey ? `live.panel.${activityKey}` : `advisors.${advisorId}.role`)}
        </Text>
      </View>
      <Chip
        role="button"
        label={t('live.ask.short')}
        accessibilityLabel={t('live.ask.advisor', { name })}
        color={isAsked ? advisorId : 'text'}
        isSelected={isAsked}
        isDisabled={!isActive}
        onPress={toggleAsk}
      />
    </View>
  );
}

/** The wide layout's right column: the advisors and the huddle's files. */
export function PanelColumn({ width }: { width: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { huddleId } = useLiveSession();
  const fileCount = useAttachments(huddleId).data?.length ?? 0;

  return (
    <View style={[styles.column, { width, borderColor: colors.border }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <SectionLabel>{t('live.panel.title')}</SectionLabel>
        {limits.AdvisorId.enum.map(advisorId => (
          <AdvisorRow key={advisorId} advisorId={advisorId} />
        ))}
        <SectionLabel style={styles.filesLabel}>
          {t('live.panel.files', { fileCount, maxCount: limits.Attachments.maxItems })}
        </SectionLabel>
        <AttachmentList huddleId={huddleId} isCompact />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1 },
  content: { gap: space.lg, padding: space.xl - space.xs },
  advisor: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1 },
  filesLabel: { marginTop: space.md },
});
