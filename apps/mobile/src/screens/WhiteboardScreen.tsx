import {
  Banner,
  Button,
  IconButton,
  layout,
  Screen,
  ScreenHeader,
  space,
  useIsWide,
} from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getFailureCode } from '../api/apiError';
import { useHasVision } from '../attachments/hooks/useHasVision';
import { useSessionHolder } from '../live/hooks/useSessionHolder';
import type { ScreenProps } from '../navigation/routes';
import { Canvas } from '../whiteboard/components/Canvas';
import { HuddleStatus } from '../whiteboard/components/HuddleStatus';
import { Toolbar, type Tool } from '../whiteboard/components/Toolbar';
import { hasInk, type DrawingAction } from '../whiteboard/drawing';
import { useDrawing } from '../whiteboard/hooks/useDrawing';
import { useShareDrawing } from '../whiteboard/hooks/useShareDrawing';

const MAX_WIDTH = 1200;

export function WhiteboardScreen({ navigation, route }: ScreenProps<'Whiteboard'>) {
  const { huddleId } = route.params;
  const { t } = useTranslation();
  const hasVision = useHasVision();
  const { width, height } = useWindowDimensions();
  const isFooterInline = useIsWide() || width > height;
  const currentSession = useSessionHolder().getSession();
  const session = currentSession?.huddleId === huddleId ? currentSession : null;
  const { strokes, canUndo, canRedo, hasSaveFailed, dispatch } = useDrawing(huddleId);
  const { paperRef, share } = useShareDrawing(huddleId);
  const [tool, setTool] = useState<Tool>({ name: 'pen', color: 'black' });

  const returnToHuddle = () => navigation.popTo('LiveHuddle', { huddleId });
  const changeDrawing = (action: DrawingAction) => {
    session?.recordInteraction();
    share.reset();
    dispatch(action);
  };

  const header = (
    <ScreenHeader
      title={t('attachments.whiteboard.title')}
      back={{ icon: 'close', label: t('common.close'), onPress: returnToHuddle }}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="undo"
            label={t('attachments.whiteboard.undo')}
            isDisabled={!canUndo || share.isPending}
            onPress={() => changeDrawing({ type: 'undo' })}
          />
          <IconButton
            icon="redo"
            label={t('attachments.whiteboard.redo')}
            isDisabled={!canRedo || share.isPending}
            onPress={() => changeDrawing({ type: 'redo' })}
          />
        </View>
      }
    />
  );
  const footer = (
    <View style={[styles.footer, isFooterInline && styles.inlineFooter]}>
      <View style={isFooterInline && styles.inlineToolbar}>
        <Toolbar tool={tool} onChange={setTool} />
      </View>
      <Button
        label={t('attachments.whiteboard.share')}
        isDisabled={!hasInk(strokes ?? [])}
        isLoading={share.isPending}
        onPress={() => share.mutate(strokes ?? [], { onSuccess: returnToHuddle })}
      />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isScrollable={false}
      maxWidth={MAX_WIDTH}
      contentStyle={styles.content}
    >
      <View style={styles.statusRow}>
        {session && <HuddleStatus session={session} />}
        <Button
          label={t('attachments.whiteboard.clear')}
          variant="text"
          isCompact
          isDisabled={!strokes?.length || share.isPending}
          onPress={() => changeDrawing({ type: 'edit', edit: 'clear' })}
          style={styles.clearButton}
        />
      </View>
      {!hasVision && (
        <Banner icon="eye-off-outline" message={t('attachments.whiteboard.noVision')} />
      )}
      <Canvas
        strokes={strokes ?? []}
        ink={tool.name === 'pen' ? tool.color : 'paper'}
        isEnabled={strokes !== null && !share.isPending}
        paperRef={paperRef}
        onStroke={stroke => changeDrawing({ type: 'edit', edit: stroke })}
      />
      {hasSaveFailed && <Banner tone="warning" message={t('attachments.whiteboard.saveFailed')} />}
      {share.isError && (
        <Banner tone="danger" message={t(`errors.${getFailureCode(share.error)}`)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  statusRow: { flexDirection: 'row', justifyContent: 'flex-end', marginVertical: -space.xs },
  clearButton: { marginRight: -space.md },
  content: { gap: space.sm, paddingHorizontal: layout.gutter },
  footer: { gap: space.md },
  inlineFooter: { flexDirection: 'row', justifyContent: 'space-between' },
  inlineToolbar: { flexBasis: 360, flexShrink: 1 },
});
