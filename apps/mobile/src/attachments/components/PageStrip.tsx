import type { Attachment } from '@quintet/contracts';
import { layout, radius, space, Text, Touchable, useTheme } from '@quintet/design';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet } from 'react-native';
import { useAttachmentPreview } from '../../api/attachments';

const TILE_SIZE = 64;
const TILE_PITCH = TILE_SIZE + space.sm;

interface PageTileProps {
  attachment: Attachment;
  page: number;
  isSelected: boolean;
  onSelect: (page: number) => void;
}

function PageTile({ attachment, page, isSelected, onSelect }: PageTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const thumbnail = useAttachmentPreview(attachment, page, 'thumbnail');
  return (
    <Touchable
      role="radio"
      aria-label={t('attachments.viewer.page', { page })}
      aria-checked={isSelected}
      onPress={() => onSelect(page)}
      style={[
        styles.tile,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: isSelected ? colors.accent : colors.surfaceRaised,
        },
      ]}
    >
      {thumbnail.data && (
        <Image
          aria-hidden
          source={{ uri: thumbnail.data }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Text
        variant="caption"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={[styles.number, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
      >
        {page}
      </Text>
    </Touchable>
  );
}

export function PageStrip({ attachment, page, onSelect }: Omit<PageTileProps, 'isSelected'>) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<number>>(null);
  const pages = useMemo(
    () => Array.from({ length: attachment.pageCount ?? 1 }, (_, index) => index + 1),
    [attachment.pageCount]
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, page - 3) * TILE_PITCH });
  }, [page]);

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      aria-label={t('attachments.viewer.pages')}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={pages}
      keyExtractor={String}
      // The server renders each thumbnail on request, so few are loaded ahead.
      initialNumToRender={6}
      windowSize={2}
      getItemLayout={(_, index) => ({
        index,
        length: TILE_PITCH,
        offset: layout.gutter + index * TILE_PITCH,
      })}
      renderItem={({ item }) => (
        <PageTile
          attachment={attachment}
          page={item}
          isSelected={item === page}
          onSelect={onSelect}
        />
      )}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: layout.gutter },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginRight: space.sm,
    borderWidth: 2,
    borderRadius: radius.sm,
    overflow: 'hidden',
    outlineOffset: -3,
  },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    borderTopLeftRadius: 6,
  },
});
