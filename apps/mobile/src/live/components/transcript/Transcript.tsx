import { Chip, getKeyProps, layout, scrimColor, space, Spinner, useTheme } from '@quintet/design';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View, type ListRenderItem } from 'react-native';
import { buildTranscriptRows, type TranscriptRow } from '../../../transcript/transcriptRows';
import { TurnRow } from '../../../transcript/TurnRow';
import { useLiveSession, useLiveState } from '../../hooks/useLiveState';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { EdgeFade } from './EdgeFade';
import { PendingTurns, type PendingTurnsProps } from './PendingTurns';

/** Within this distance of the newest line, the transcript still follows it. */
const FOLLOW_DISTANCE = 48;
const ARROW_KEY_DISTANCE = 60;
const PAGE_KEY_DISTANCE = 400;

/** Holds the reader's position while newer rows grow. Browsers do this by scroll anchoring. */
const READING_POSITION = Platform.OS === 'web' ? undefined : { minIndexForVisible: 1 };

const renderRow: ListRenderItem<TranscriptRow> = ({ item }) => <TurnRow {...item} />;
const getRowKey = (row: TranscriptRow) => row.turn.id;

/** Without voices, a screen reader reads each reply once it is complete. */
function useReplyAnnouncement() {
  const { t } = useTranslation();
  useScreenAnnouncement(
    useLiveState(({ phase, turns, isVoiceAudible }) => {
      const turn = turns.at(-1);
      if (isVoiceAudible || phase.name !== 'active') return null;
      if (!turn?.isComplete || turn.speaker === 'user') return null;
      const name = t(`advisors.${turn.speaker}.name`);
      return t('live.transcript.announcement', { name, text: turn.segments.join(' ') });
    })
  );
}

/** The list is inverted: offset 0 is the newest line, so following it takes no scrolling. */
export function Transcript(pendingTurnsProps: PendingTurnsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const session = useLiveSession();
  const turns = useLiveState(state => state.turns);
  const hasOlderTurns = useLiveState(state => state.hasOlderTurns);
  const isVoiceAudible = useLiveState(state => state.isVoiceAudible);
  const rows = useMemo(() => buildTranscriptRows(turns).reverse(), [turns]);
  const list = useRef<FlatList<TranscriptRow>>(null);
  const scrollOffset = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const hasUserInput = useLiveState(
    state => state.talkState !== 'idle' || state.queuedTurns.length > 0
  );
  useReplyAnnouncement();

  // A user who talks or sends a message wants to see it, wherever they had scrolled to.
  useEffect(() => {
    if (hasUserInput) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hasUserInput]);

  const scrollTo = (offset: number) => list.current?.scrollToOffset({ offset, animated: false });
  const scrollUp = (distance: number) => scrollTo(Math.max(0, scrollOffset.current + distance));

  return (
    <View style={styles.transcript}>
      <FlatList
        // A browser's own scroll keys would move an inverted list the wrong way.
        {...getKeyProps({
          ArrowUp: () => scrollUp(ARROW_KEY_DISTANCE),
          ArrowDown: () => scrollUp(-ARROW_KEY_DISTANCE),
          PageUp: () => scrollUp(PAGE_KEY_DISTANCE),
          PageDown: () => scrollUp(-PAGE_KEY_DISTANCE),
          End: () => scrollTo(0),
        })}
        ref={list}
        inverted
        role="log"
        aria-label={t('live.transcript.label')}
        aria-live={isFollowing && !isVoiceAudible ? 'polite' : 'off'}
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        ListHeaderComponent={<PendingTurns {...pendingTurnsProps} />}
        ListFooterComponent={hasOlderTurns ? <Spinner label={t('common.loading')} /> : null}
        ListFooterComponentStyle={styles.olderTurns}
        maintainVisibleContentPosition={isFollowing ? undefined : READING_POSITION}
        onEndReached={() => hasOlderTurns && void session.loadOlderTurns()}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
          setIsFollowing(scrollOffset.current <= FOLLOW_DISTANCE);
        }}
        onContentSizeChange={() => isFollowing && scrollOffset.current > 0 && scrollTo(0)}
        scrollEventThrottle={32}
        // The composer's return key breaks the line, so dragging is what closes a phone's keyboard.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.list}
      />
      <EdgeFade color={colors.background} />
      {!isFollowing && (
        <Chip
          label={t('live.transcript.jumpToLatest')}
          icon="arrow-down"
          color="accent"
          onPress={() => scrollTo(0)}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { flex: 1, minHeight: 64 },
  list: { outlineOffset: -2 },
  content: { paddingHorizontal: layout.gutter, paddingVertical: space.md },
  olderTurns: { paddingVertical: space.lg },
  jump: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    boxShadow: `0 4px 16px ${scrimColor}33`,
  },
});
