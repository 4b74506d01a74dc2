import type { Attachment } from '@quintet/contracts';
import { layout, SectionLabel, Skeleton, SkeletonGroup, space, Text } from '@quintet/design';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAttachmentText } from '../../api/attachments';
import { QueryFallback } from '../../common/components/QueryFallback';
import { splitTextBlocks } from '../textBlocks';

const SKELETON_WIDTHS = ['45%', '100%', '96%', '100%', '70%'] as const;

/** The extracted text, which is what the panel reads. */
export function TextView({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const query = useAttachmentText(attachment);
  const text = query.data;
  const { pageCount } = attachment;
  const blocks = useMemo(() => splitTextBlocks(text ?? '', pageCount), [text, pageCount]);

  if (text === undefined) {
    const skeleton = (
      <SkeletonGroup label={t('common.loading')} style={[styles.content, styles.skeleton]}>
        {SKELETON_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} />
        ))}
      </SkeletonGroup>
    );
    return (
      <QueryFallback query={query} errorTitle={t('attachments.unavailable')} skeleton={skeleton} />
    );
  }
  return (
    <FlatList
      role="region"
      aria-label={t('attachments.viewer.textLabel')}
      tabIndex={0}
      data={blocks}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={item.pageNumber !== undefined && index > 0 && styles.nextPage}>
          {item.pageNumber !== undefined && (
            <SectionLabel style={styles.pageLabel}>
              {t('attachments.viewer.page', { page: item.pageNumber })}
            </SectionLabel>
          )}
          <Text selectable>{item.text}</Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.contentWidth,
    paddingHorizontal: layout.gutter,
    paddingVertical: space.sm,
  },
  skeleton: { gap: space.md },
  nextPage: { marginTop: space.xl },
  pageLabel: { marginBottom: space.sm },
});
