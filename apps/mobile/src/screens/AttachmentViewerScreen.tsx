import {
  Banner,
  ConfirmDialog,
  EmptyState,
  IconButton,
  layout,
  radius,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  space,
} from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFailureCode } from '../api/apiError';
import { useDeleteAttachment, useExportAttachment } from '../api/attachments';
import { AttachmentContent } from '../attachments/components/AttachmentContent';
import { useAttachment } from '../attachments/hooks/useAttachment';
import { QueryFallback } from '../common/components/QueryFallback';
import type { ScreenProps } from '../navigation/routes';

const MAX_WIDTH = 1000;

export function AttachmentViewerScreen({ navigation, route }: ScreenProps<'AttachmentViewer'>) {
  const { t } = useTranslation();
  const state = useAttachment(route.params.huddleId, route.params.attachmentId);
  const exporting = useExportAttachment();
  const deletion = useDeleteAttachment();
  const [isConfirming, setIsConfirming] = useState(false);
  const attachment = state.status === 'found' ? state.attachment : null;
  // The name stays while the screen closes after a removal.
  const fileName = (attachment ?? deletion.variables)?.fileName;

  const header = (
    <ScreenHeader
      title={fileName ?? t('attachments.viewer.title')}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      trailing={
        attachment && (
          <View style={styles.actions}>
            <IconButton
              icon="export-variant"
              label={t('attachments.viewer.share')}
              isLoading={exporting.isPending}
              onPress={() => exporting.mutate(attachment)}
            />
            <IconButton
              icon="trash-can-outline"
              label={t('attachments.viewer.remove')}
              onPress={() => {
                deletion.reset();
                setIsConfirming(true);
              }}
            />
          </View>
        )
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false} maxWidth={MAX_WIDTH} contentStyle={styles.content}>
      {exporting.isError && (
        <Banner tone="danger" message={t('attachments.viewer.shareFailed')} style={styles.inset} />
      )}
      {attachment && <AttachmentContent attachment={attachment} />}
      {state.status === 'loading' && (
        <SkeletonGroup label={t('common.loading')} style={styles.inset}>
          <Skeleton height={360} borderRadius={radius.md} />
        </SkeletonGroup>
      )}
      {state.status === 'unavailable' && (
        <QueryFallback query={state.query} errorTitle={t('attachments.unavailable')} />
      )}
      {state.status === 'removed' && (
        <EmptyState
          icon="paperclip"
          color="textSecondary"
          title={t('attachments.removed')}
          message={t('attachments.viewer.removedMessage')}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming && !deletion.isSuccess}
        icon="trash-can-outline"
        title={t('attachments.viewer.removeTitle')}
        message={t('attachments.viewer.removeMessage', { name: fileName ?? '' })}
        confirmLabel={t('attachments.viewer.confirmRemove')}
        cancelLabel={t('common.cancel')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && t(`errors.${getFailureCode(deletion.error)}`)}
        onConfirm={() => attachment && deletion.mutate(attachment)}
        onCancel={() => setIsConfirming(false)}
        onHidden={() => deletion.isSuccess && navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  inset: { marginHorizontal: layout.gutter },
});
