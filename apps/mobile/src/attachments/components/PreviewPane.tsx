import type { Attachment } from '@quintet/contracts';
import { IconButton, layout, radius, space, Spinner, useTheme } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAttachmentPreview } from '../../api/attachments';
import { QueryFallback } from '../../common/components/QueryFallback';
import { useZoom } from '../hooks/useZoom';

interface PreviewPaneProps {
  attachment: Attachment;
  page: number;
  label: string;
  onSwipe?: (direction: number) => void;
}

/** An image or a PDF page that zooms. Its thumbnail shows until the large preview arrives. */
export function PreviewPane({ attachment, page, label, onSwipe }: PreviewPaneProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const thumbnail = useAttachmentPreview(attachment, page, 'thumbnail');
  const preview = useAttachmentPreview(attachment, page, 'large');
  const zoom = useZoom(direction => onSwipe?.(direction));
  const paneStyle = [styles.pane, { backgroundColor: colors.surfaceRaised }];

  if (!preview.data && (preview.error || preview.isPaused)) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <QueryFallback query={preview} errorTitle={t('attachments.unavailable')} />
      </ScrollView>
    );
  }
  const uris = [thumbnail.data, preview.data].filter(uri => uri !== undefined);
  if (uris.length === 0) {
    return (
      <View style={paneStyle}>
        <Spinner label={t('common.loading')} />
      </View>
    );
  }
  return (
    <View style={paneStyle}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          onLayout={zoom.onLayout}
          style={styles.viewport}
        >
          <Animated.View aria-hidden style={[styles.picture, zoom.zoomStyle]}>
            {uris.map(uri => (
              <Image
                key={uri}
                source={{ uri }}
                resizeMode="contain"
                // Android would otherwise decode at the view's size, which blurs when zoomed.
                resizeMethod="scale"
                style={StyleSheet.absoluteFill}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(zoom.isZoomed ? 'attachments.viewer.zoomOut' : 'attachments.viewer.zoomIn')}
        onPress={zoom.toggleZoom}
        style={[styles.zoomButton, { backgroundColor: colors.surface, borderColor: colors.border }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: layout.gutter,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  failure: { flexGrow: 1 },
  viewport: { flex: 1 },
  picture: { flex: 1, margin: space.sm, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: space.md, bottom: space.md, borderWidth: 1 },
});
