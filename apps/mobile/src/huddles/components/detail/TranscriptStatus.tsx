import type { Speaker } from '@quintet/contracts';
import { EmptyState, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TranscriptQuery } from '../../../api/turns';
import { QueryFallback } from '../../../common/components/QueryFallback';
import { TranscriptSkeleton } from '../../../transcript/TranscriptSkeleton';

interface TranscriptStatusProps {
  transcript: TranscriptQuery;
  /** The filtered speaker, if the filter leaves no rows. */
  silentSpeaker: Speaker | null;
}

/** Follows the rows: says why some are missing, or why there are none. */
export function TranscriptStatus({ transcript, silentSpeaker }: TranscriptStatusProps) {
  const { t } = useTranslation();
  if (!transcript.data || transcript.hasNextPage) {
    return (
      <QueryFallback
        query={transcript}
        errorTitle={t('detail.transcript.loadFailed')}
        skeleton={<TranscriptSkeleton style={styles.skeleton} />}
      />
    );
  }
  if (!silentSpeaker || silentSpeaker === 'user') return null;
  return (
    <EmptyState
      icon="message-text-outline"
      color={silentSpeaker}
      title={t('detail.transcript.silentTitle', { name: t(`advisors.${silentSpeaker}.name`) })}
      message={t('detail.transcript.silentMessage')}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: space.lg },
});
