import type { Attachment } from '@quintet/contracts';
import { Icon, radius, useTheme, type ColorName, type IconName } from '@quintet/design';
import { Image, StyleSheet, View } from 'react-native';
import { useAttachmentPreview } from '../../api/attachments';
import type { LocalFile } from '../../services';
import { getFileType, type FileType } from '../fileTypes';

const SYMBOLS: Record<FileType, { name: IconName; color: ColorName }> = {
  image: { name: 'image-outline', color: 'success' },
  pdf: { name: 'file-pdf-box', color: 'danger' },
  word: { name: 'file-word-box', color: 'accent' },
  text: { name: 'text-box-outline', color: 'textSecondary' },
  other: { name: 'file-outline', color: 'textSecondary' },
};

interface FileTileProps {
  fileType: FileType;
  imageUri?: string;
  size?: number;
}

/** A square thumbnail. The type's icon shows until an image covers it. */
function FileTile({ fileType, imageUri, size = 44 }: FileTileProps) {
  const { getTint } = useTheme();
  const symbol = SYMBOLS[fileType];
  const shape = { width: size, height: size, borderRadius: Math.min(radius.sm, size / 4) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: getTint(symbol.color) }]}>
      <Icon {...symbol} size={Math.max(18, size / 2)} />
      {imageUri && <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

export function LocalFileTile({ file, size }: { file: LocalFile; size?: number }) {
  const fileType = getFileType(file);
  const imageUri = fileType === 'image' ? file.uri : undefined;
  return <FileTile fileType={fileType} imageUri={imageUri} size={size} />;
}

function ImageTile({ attachment }: { attachment: Attachment }) {
  const preview = useAttachmentPreview(attachment, 1, 'thumbnail');
  return <FileTile fileType="image" imageUri={preview.data} />;
}

export function AttachmentTile({ attachment }: { attachment: Attachment }) {
  const fileType = getFileType(attachment);
  return fileType === 'image' ? (
    <ImageTile attachment={attachment} />
  ) : (
    <FileTile fileType={fileType} />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
