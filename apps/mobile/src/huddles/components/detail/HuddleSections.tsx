import type { Huddle } from '@quintet/contracts';
import {
  Banner,
  Button,
  SegmentedControl,
  layout,
  space,
  useIsLargeText,
  useTheme,
} from '@quintet/design';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useAttachments } from '../../../api/attachments';
import type { TranscriptQuery } from '../../../api/turns';
import { AttachmentList } from '../../../attachments/components/AttachmentList';
import { listStyles } from '../../../common/components/listStyles';
import type { TranscriptRow } from '../../../transcript/transcriptRows';
import { TurnRow } from '../../../transcript/TurnRow';
import { useHeadingScroll } from '../../hooks/useHeadingScroll';
import { useTurnReplay } from '../../hooks/useTurnReplay';
import { selectVisibleRows, type TranscriptView } from '../../transcriptView';
import { HuddleHeading } from './HuddleHeading';
import { LinkedTurnFrame } from './LinkedTurnFrame';
import { PerspectivesSection } from './PerspectivesSection';
import { SpeakerFilter } from './SpeakerFilter';
import { TranscriptStatus } from './TranscriptStatus';

type Tab = 'perspectives' | 'transcript' | 'files';

const EARLIER_ROW_STEP = 10;
/** Enough rows to fill a phone's screen. */
const ROW_BATCH_SIZE = 8;
const RENDERED_SCREEN_COUNT = 7;
const SCROLL_INTERVAL_MS = 50;

interface HuddleSectionsProps {
  huddle: Huddle;
  transcript: TranscriptQuery;
  onHeadingHiddenChange: (isHidden: boolean) => void;
}

/** One list serves all three tabs, so that the heading scrolls away and the tabs keep their focus. */
export function HuddleSections({ huddle, transcript, onHeadingHiddenChange }: HuddleSectionsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const list = useRef<SectionList<TranscriptRow>>(null);
  const scroll = useHeadingScroll(onHeadingHiddenChange);
  const fileCount = useAttachments(huddle.id).data?.length;
  const hasEnded = huddle.status === 'ended' || huddle.summaryStatus !== 'none';
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  // Derived, because right after End the cached huddle may still be active.
  const tab = chosenTab ?? (hasEnded ? 'perspectives' : 'transcript');
  const [view, setView] = useState<TranscriptView>({ name: 'all' });
  const replay = useTurnReplay(tab === 'transcript');
  const { rows, linkedRow, hasEarlierRows } = useMemo(
    () => selectVisibleRows(transcript.data ?? [], view),
    [transcript.data, view]
  );
  const speaker = view.name === 'speaker' ? view.speaker : null;

  function showTab(nextTab: Tab, nextView: TranscriptView = { name: 'all' }) {
    setChosenTab(nextTab);
    setView(nextView);
    list.current?.getScrollResponder()?.scrollTo({ y: scroll.getContentStart(), animated: false });
  }

  const filesLabel = fileCount
    ? t('detail.tabs.filesWithCount', { count: fileCount })
    : t('detail.tabs.files');
  const controls = (
    <View style={[styles.controls, { backgroundColor: colors.background }]}>
      <SegmentedControl
        label={t('detail.tabs.label')}
        value={tab}
        onValueChange={showTab}
        options={[
          { value: 'perspectives', label: t('detail.tabs.perspectives') },
          { value: 'transcript', label: t('detail.tabs.transcript') },
          { value: 'files', label: filesLabel },
        ]}
      />
      {tab === 'transcript' && (
        <SpeakerFilter
          speaker={speaker}
          onSpeakerChange={nextSpeaker =>
            showTab(tab, nextSpeaker ? { name: 'speaker', speaker: nextSpeaker } : undefined)
          }
        />
      )}
      {replay.hasFailed && <Banner tone="warning" message={t('detail.transcript.replayFailed')} />}
    </View>
  );

  function renderRow({ item, index }: { item: TranscriptRow; index: number }) {
    const row = (
      <TurnRow
        {...item}
        isReplaying={item.turn.id === replay.turnId}
        onToggleReplay={replay.toggleReplay}
      />
    );
    if (view.name !== 'linkedTurn') return row;
    const earlierRowCount = view.earlierRowCount + EARLIER_ROW_STEP;
    return (
      <>
        {index === 0 && hasEarlierRows && (
          <Button
            label={t('detail.transcript.showEarlier')}
            icon="arrow-up"
            variant="text"
            isCompact
            onPress={() => setView({ ...view, earlierRowCount })}
          />
        )}
        {item === linkedRow ? <LinkedTurnFrame>{row}</LinkedTurnFrame> : row}
      </>
    );
  }

  return (
    <SectionList
      ref={list}
      sections={[{ data: tab === 'transcript' ? rows : [] }]}
      keyExtractor={row => row.turn.id}
      renderItem={renderRow}
      renderSectionHeader={() => controls}
      stickySectionHeadersEnabled={!isLargeText}
      initialNumToRender={ROW_BATCH_SIZE}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      windowSize={RENDERED_SCREEN_COUNT}
      onScroll={scroll.onScroll}
      scrollEventThrottle={SCROLL_INTERVAL_MS}
      ListHeaderComponent={<HuddleHeading huddle={huddle} onLayout={scroll.onHeadingLayout} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {tab === 'perspectives' && (
            <PerspectivesSection
              huddle={huddle}
              onTurnPress={turnId =>
                showTab('transcript', { name: 'linkedTurn', turnId, earlierRowCount: 0 })
              }
            />
          )}
          {tab === 'transcript' && (
            <TranscriptStatus
              transcript={transcript}
              silentSpeaker={rows.length === 0 ? speaker : null}
            />
          )}
          {tab === 'files' && <AttachmentList huddleId={huddle.id} />}
        </View>
      }
      contentContainerStyle={listStyles.column}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    marginHorizontal: -layout.gutter,
    paddingHorizontal: layout.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  footer: { gap: space.md, paddingTop: space.xs },
});
