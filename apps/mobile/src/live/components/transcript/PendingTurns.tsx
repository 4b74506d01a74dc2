import { radius, space, Text, Touchable, Waveform } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TurnMeta } from '../../../transcript/TurnMeta';
import { UserBubble } from '../../../transcript/UserBubble';
import { useLiveState } from '../../hooks/useLiveState';
import { selectIsPanelBusy } from '../../liveSelectors';
import type { Draft, LiveState } from '../../liveState';

/** Audio without text may be a cough or an echo, so it shows only while the user has the floor. */
function selectVisibleDraft(state: LiveState): Draft | null {
  const { draft } = state;
  if (!draft) return null;
  const isAwaitingText = draft.pendingAudioMs > 0 && !selectIsPanelBusy(state);
  return draft.text || draft.isWaitingToSend || isAwaitingText ? draft : null;
}

function DraftBubble({ draft, onEdit }: { draft: Draft; onEdit: () => void }) {
  const { t } = useTranslation();
  const savedSeconds = Math.ceil(draft.pendingAudioMs / 1000);

  if (!draft.text && !draft.isWaitingToSend) {
    return (
      <UserBubble isDraft style={styles.pendingTurn}>
        <Waveform height={23} />
      </UserBubble>
    );
  }
  return (
    <Touchable
      testID="draft"
      accessibilityHint={t('live.draft.editHint')}
      onPress={onEdit}
      style={styles.draftButton}
    >
      <UserBubble isDraft style={styles.draft}>
        {draft.text ? <Text>{draft.text}</Text> : null}
        {draft.isWaitingToSend ? (
          <TurnMeta
            icon="cloud-upload-outline"
            text={t('live.draft.waitingToSend', { count: savedSeconds })}
          />
        ) : (
          <TurnMeta
            icon="pencil-outline"
            text={t(draft.isHeld ? 'live.draft.notSent' : 'live.draft.tapToEdit')}
          />
        )}
      </UserBubble>
    </Touchable>
  );
}

export interface PendingTurnsProps {
  isDraftHidden: boolean;
  onEditDraft: () => void;
}

/** The user's words that the server does not have yet, below the transcript. */
export function PendingTurns({ isDraftHidden, onEditDraft }: PendingTurnsProps) {
  const { t } = useTranslation();
  const queuedTurns = useLiveState(state => state.queuedTurns);
  const draft = useLiveState(selectVisibleDraft);
  // On a working connection a turn is queued for a moment only, and a note would flicker.
  const isDelayed = useLiveState(
    ({ phase, isConnectionSlow }) =>
      phase.name !== 'active' || !phase.isConnected || isConnectionSlow
  );

  return (
    <View>
      {queuedTurns.map(turn => (
        <UserBubble key={turn.id} style={styles.pendingTurn}>
          <Text>{turn.text}</Text>
          {isDelayed && <TurnMeta icon="clock-outline" text={t('live.transcript.waitingToSend')} />}
        </UserBubble>
      ))}
      {draft && !isDraftHidden && <DraftBubble draft={draft} onEdit={onEditDraft} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pendingTurn: { marginTop: space.lg },
  draftButton: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    marginTop: space.lg,
    borderRadius: radius.md + space.xs,
  },
  draft: { maxWidth: '100%' },
});
