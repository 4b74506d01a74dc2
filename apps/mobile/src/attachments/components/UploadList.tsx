import { space } from '@quintet/design';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Attach } from '../hooks/useAttach';
import { LimitBanner } from './LimitBanner';
import { UploadRow } from './UploadRow';

interface UploadListProps {
  attach: Attach;
  style?: StyleProp<ViewStyle>;
}

/** The files that are on their way or have failed. It scrolls, so the transcript stays in view. */
export function UploadList({ attach, style }: UploadListProps) {
  if (attach.uploads.length === 0 && !attach.isLimitExceeded) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, style]}
      contentContainerStyle={styles.content}
    >
      <LimitBanner selection={attach} />
      {attach.uploads.map(upload => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={attach.retry}
          onRemove={attach.remove}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 196 },
  content: { gap: space.sm },
});
