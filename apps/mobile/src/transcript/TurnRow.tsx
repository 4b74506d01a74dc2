import type { AdvisorId, Turn } from '@quintet/contracts';
import { AdvisorAvatar, IconButton, space, Text, useIsLargeText } from '@quintet/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TurnAttachment } from '../attachments/components/TurnAttachment';
import type { TranscriptRow } from './transcriptRows';
import { TurnMeta } from './TurnMeta';
import { UserBubble } from './UserBubble';

export interface TurnRowProps extends TranscriptRow {
  /** Adds a replay button to an advisor's turn. Keep its identity stable. */
  onToggleReplay?: (turn: Turn) => void;
  /** Highlights the advisor, and turns the replay button into a stop button. */
  isReplaying?: boolean;
}

function UserTurn({ turn, text }: TurnRowProps) {
  const { t } = useTranslation();
  if (turn.attachmentId)
    return <TurnAttachment huddleId={turn.huddleId} attachmentId={turn.attachmentId} />;
  return (
    <UserBubble>
      {turn.askedAdvisorId && (
        <TurnMeta
          icon="account-question-outline"
          text={t('live.turn.askedAdvisor', { name: t(`advisors.${turn.askedAdvisorId}.name`) })}
        />
      )}
      <Text selectable>{text}</Text>
    </UserBubble>
  );
}

function AdvisorTurn(props: TurnRowProps & { advisorId: AdvisorId }) {
  const { advisorId, turn, text, unspokenText, replyToSpeaker, isReplaying, onToggleReplay } =
    props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = t(`advisors.${advisorId}.name`);

  return (
    <View style={styles.advisorTurn}>
      {!isLargeText && (
        <AdvisorAvatar advisorId={advisorId} size={32} state={isReplaying ? 'speaking' : 'idle'} />
      )}
      <View style={styles.advisorContent}>
        <View style={[styles.byline, onToggleReplay && styles.bylineWithReplay]}>
          <Text variant="smallStrong" color={advisorId}>
            {name}
          </Text>
          {replyToSpeaker && replyToSpeaker !== 'user' ? (
            <TurnMeta
              icon="reply"
              text={t('live.turn.replyingTo', { name: t(`advisors.${replyToSpeaker}.name`) })}
            />
          ) : (
            <TurnMeta text={t(`advisors.${advisorId}.role`)} />
          )}
        </View>
        <Text selectable>
          {text}
          {text && unspokenText ? ' ' : null}
          {unspokenText ? <Text color="textMuted">{unspokenText}</Text> : null}
        </Text>
      </View>
      {onToggleReplay && (
        <IconButton
          icon={isReplaying ? 'stop' : 'play-circle-outline'}
          label={t(isReplaying ? 'live.turn.stopReplay' : 'live.turn.replay', { name })}
          color={isReplaying ? advisorId : 'textMuted'}
          onPress={() => onToggleReplay(turn)}
          style={styles.replay}
        />
      )}
    </View>
  );
}

/** One row of `buildTranscriptRows`, with its own vertical spacing and no horizontal padding. */
export const TurnRow = memo(function TurnRow(props: TurnRowProps) {
  const { speaker } = props.turn;
  return (
    <View
      testID={`turn-${speaker}`}
      style={props.isContinuation ? styles.continuation : styles.row}
    >
      {speaker === 'user' ? (
        <UserTurn {...props} />
      ) : (
        <AdvisorTurn {...props} advisorId={speaker} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: space.lg },
  continuation: { paddingTop: space.sm },
  advisorTurn: { flexDirection: 'row', gap: space.md },
  advisorContent: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  bylineWithReplay: { minHeight: 28, paddingRight: space.xxxl },
  replay: { position: 'absolute', top: -space.sm, right: -space.sm },
});
