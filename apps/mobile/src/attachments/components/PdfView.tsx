import type { Attachment } from '@quintet/contracts';
import { IconButton, layout, SegmentedControl, space, Text } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PageStrip } from './PageStrip';
import { PreviewPane } from './PreviewPane';
import { TextView } from './TextView';

const VIEWS = ['pages', 'text'] as const;
/** In a lower window, such as a phone in landscape, the page needs the strip's room. */
const MIN_STRIP_WINDOW_HEIGHT = 540;

export function PdfView({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const hasStrip = useWindowDimensions().height >= MIN_STRIP_WINDOW_HEIGHT;
  const [view, setView] = useState<(typeof VIEWS)[number]>('pages');
  const [page, setPage] = useState(1);
  const pageCount = attachment.pageCount ?? 1;
  const position = t('attachments.viewer.pagePosition', { page, pageCount });
  const turnPage = (step: number) => setPage(Math.min(Math.max(page + step, 1), pageCount));

  return (
    <>
      {attachment.hasText && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('attachments.viewer.view')}
            options={VIEWS.map(value => ({ value, label: t(`attachments.viewer.${value}`) }))}
            value={view}
            onValueChange={setView}
          />
        </View>
      )}
      {view === 'text' ? (
        <TextView attachment={attachment} />
      ) : (
        <PreviewPane
          key={page}
          attachment={attachment}
          page={page}
          label={position}
          onSwipe={turnPage}
        />
      )}
      {view === 'pages' && pageCount > 1 && (
        <View>
          {hasStrip && <PageStrip attachment={attachment} page={page} onSelect={setPage} />}
          <View style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t('attachments.viewer.previousPage')}
              isDisabled={page === 1}
              onPress={() => turnPage(-1)}
            />
            <Text
              variant="smallStrong"
              isTabular
              isCentered
              aria-live="polite"
              style={styles.position}
            >
              {position}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('attachments.viewer.nextPage')}
              isDisabled={page === pageCount}
              onPress={() => turnPage(1)}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: layout.gutter },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
  position: { flexShrink: 1, minWidth: 140 },
});
