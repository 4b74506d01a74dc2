import { layout, space, useFontScale, useIsLargeText, useIsWide } from '@quintet/design';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TranscriptSkeleton } from '../../transcript/TranscriptSkeleton';
import { useEndHuddle } from '../hooks/useEndHuddle';
import { useLiveSession, useLiveState } from '../hooks/useLiveState';
import { useTalkKey } from '../hooks/useTalkKey';
import { selectPausedPhase } from '../liveSelectors';
import { stopToggledTalk } from '../tapTalk';
import { AdvisorArc } from './AdvisorArc';
import { BannerStack } from './BannerStack';
import { Controls, type Density } from './controls/Controls';
import { LiveHeader } from './LiveHeader';
import { LoadFailure } from './LoadFailure';
import { ModeBanner } from './ModeBanner';
import { PanelColumn } from './PanelColumn';
import { StatusLine } from './StatusLine';
import { Transcript } from './transcript/Transcript';

const MIN_REGULAR_HEIGHT = 660;
const MIN_COMPACT_HEIGHT = 420;
const PANEL_COLUMN_WIDTH = 264;
/** The conversation keeps at least this width beside the panel column and the app's sidebar. */
const MIN_CONVERSATION_WIDTH = 360;

function getDensity(height: number, isLargeText: boolean): Density {
  if (height < MIN_COMPACT_HEIGHT) return 'minimal';
  return height < MIN_REGULAR_HEIGHT || isLargeText ? 'compact' : 'regular';
}

export function LiveRoom() {
  const session = useLiveSession();
  const phase = useLiveState(state => state.phase);
  const isLoading = useLiveState(state => state.phase.name === 'opening' && !state.turns.length);
  const isPaused = useLiveState(selectPausedPhase) !== null;
  const hasDraft = useLiveState(state => state.draft !== null);
  const endCommand = useEndHuddle();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const panelColumnWidth = PANEL_COLUMN_WIDTH * Math.sqrt(useFontScale());
  // Measured, because the keyboard takes its height from this view and not from the window.
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [isDraftOpen, setIsDraftOpen] = useState(false);
  useTalkKey();

  if (isDraftOpen && !hasDraft) setIsDraftOpen(false);
  const density = getDensity(size.height, isLargeText);
  const hasPanelColumn = isWide && size.width >= MIN_CONVERSATION_WIDTH + panelColumnWidth;
  const hasArc = !hasPanelColumn && !isPaused && density !== 'minimal';

  function openDraft() {
    // An edit holds the draft, so that it is not sent while the user reads it.
    session.editDraft(session.store.getState().draft?.text ?? '');
    stopToggledTalk(session);
    setIsDraftOpen(true);
  }

  if (phase.name === 'failed') {
    return (
      <>
        <LiveHeader onEnd={endCommand.endHuddle} />
        <LoadFailure code={phase.code} onRetry={() => void session.load()} />
      </>
    );
  }

  return (
    <View style={styles.room} onLayout={event => setSize(event.nativeEvent.layout)}>
      <View style={[styles.center, isWide && styles.wideCenter]}>
        <View style={styles.conversation}>
          <LiveHeader onEnd={endCommand.endHuddle} />
          {phase.name === 'active' && density !== 'minimal' && (
            <BannerStack>
              <ModeBanner />
            </BannerStack>
          )}
          {hasArc && <AdvisorArc isCompact={density === 'compact'} />}
          {!hasPanelColumn && !isPaused && <StatusLine />}
          {isLoading ? (
            <TranscriptSkeleton style={styles.skeleton} />
          ) : (
            <Transcript isDraftHidden={isDraftOpen} onEditDraft={openDraft} />
          )}
          {hasPanelColumn && !isPaused && <StatusLine />}
          <Controls
            density={density}
            endCommand={endCommand}
            isEditingDraft={isDraftOpen}
            onCloseDraft={() => setIsDraftOpen(false)}
          />
        </View>
      </View>
      {hasPanelColumn && <PanelColumn width={panelColumnWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, flexDirection: 'row' },
  center: { flex: 1, alignItems: 'center' },
  wideCenter: { paddingTop: space.sm },
  conversation: { flex: 1, width: '100%', maxWidth: layout.contentWidth },
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: layout.gutter, overflow: 'hidden' },
});
