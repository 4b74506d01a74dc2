import { Notice, radius, space, useTheme } from '@quintet/design';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../services';
import { useServices } from '../../services/ServicesContext';

/** Takes dropped and pasted files while its screen is in front. */
export function DropOverlay({ onFiles }: { onFiles: (files: LocalFile[]) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileDrop } = useServices();
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);
  const receiveFiles = useEffectEvent(onFiles);

  useEffect(() => {
    if (!isFocused) return;
    return fileDrop?.subscribe({
      onDragChange: setIsDragging,
      onFiles: files => receiveFiles(files),
    });
  }, [fileDrop, isFocused]);

  if (!isDragging || !isFocused) return null;
  return (
    <Modal transparent aria-label={t('attachments.dropTitle')}>
      <View style={[styles.backdrop, { backgroundColor: colors.background }]}>
        <View style={[styles.target, { borderColor: colors.accent }]}>
          <Notice
            icon="file-upload-outline"
            title={t('attachments.dropTitle')}
            message={t('attachments.dropMessage')}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, padding: space.lg, opacity: 0.96 },
  target: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
  },
});
