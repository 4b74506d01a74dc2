import type { Attachment } from '@quintet/contracts';
import {
  Card,
  Icon,
  space,
  Text,
  useIsLargeText,
  useTheme,
  whiteboardColors,
} from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAttachmentPreview } from '../../api/attachments';
import { describeAttachment, getCaveat, getFileType } from '../fileTypes';
import { useHasVision } from '../hooks/useHasVision';
import { AttachmentTile } from './FileTile';

const COVER_HEIGHT = 150;

function Cover({ attachment }: { attachment: Attachment }) {
  const { colors } = useTheme();
  const preview = useAttachmentPreview(attachment, 1, 'thumbnail');
  const { kind } = attachment;
  const isLineArt = kind === 'whiteboard' || kind === 'diagram';
  const backgroundColor = isLineArt && preview.data ? whiteboardColors.paper : colors.surfaceRaised;
  return (
    <View
      aria-hidden
      style={[styles.cover, kind !== 'image' && styles.margin, { backgroundColor }]}
    >
      {preview.data ? (
        <Image
          source={{ uri: preview.data }}
          resizeMode={kind === 'image' ? 'cover' : 'contain'}
          style={styles.coverImage}
        />
      ) : (
        <Icon name="image-outline" color="textMuted" size={32} />
      )}
    </View>
  );
}

interface AttachmentCardProps {
  attachment: Attachment;
  /** Shows an image, or a PDF's first page, above the name. */
  hasCover?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the viewer. */
export function AttachmentCard({ attachment, hasCover, style }: AttachmentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const caveat = getCaveat(attachment, useHasVision());
  const fileType = getFileType(attachment);
  const isCoverShown = hasCover && (fileType === 'image' || fileType === 'pdf');
  const { huddleId, id: attachmentId } = attachment;

  return (
    <Card
      onPress={() => navigation.navigate('AttachmentViewer', { huddleId, attachmentId })}
      style={[styles.card, style]}
    >
      {isCoverShown && <Cover attachment={attachment} />}
      <View style={styles.row}>
        {!isCoverShown && <AttachmentTile attachment={attachment} />}
        <View style={styles.texts}>
          <Text variant="smallStrong" numberOfLines={isLargeText ? 2 : 1} ellipsizeMode="middle">
            {attachment.fileName}
          </Text>
          <Text variant="meta" color="textMuted">
            {describeAttachment(t, attachment)}
          </Text>
          {caveat && (
            <Text variant="meta" color={caveat === 'scan' ? 'textSecondary' : 'warning'}>
              {t(`attachments.caveats.${caveat}`)}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { height: COVER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  margin: { padding: space.sm },
  coverImage: { width: '100%', height: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1 },
});
