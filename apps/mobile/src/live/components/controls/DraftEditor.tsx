import { Button, SectionLabel, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveSession, useLiveState } from '../../hooks/useLiveState';
import { selectIsActive } from '../../liveSelectors';
import { MAX_BAR_FONT_SCALE } from '../barFontScale';
import { MessageField } from './MessageField';

/** Takes the place of the controls, so that it stays above the keyboard. */
export function DraftEditor({ lineCount, onClose }: { lineCount: number; onClose: () => void }) {
  const { t } = useTranslation();
  const session = useLiveSession();
  const text = useLiveState(state => state.draft?.text ?? '');
  const isActive = useLiveState(selectIsActive);

  function submitDraft() {
    session.submitDraft();
    onClose();
  }

  function discardDraft() {
    session.discardDraft();
    onClose();
  }

  return (
    <>
      <View style={styles.header}>
        <SectionLabel maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
          {t('live.draft.label')}
        </SectionLabel>
        <Button
          variant="text"
          color="danger"
          isCompact
          label={t('live.draft.discard')}
          onPress={discardDraft}
        />
        <Button variant="text" isCompact label={t('common.close')} onPress={onClose} />
      </View>
      <MessageField
        autoFocus
        label={t('live.draft.label')}
        lineCount={lineCount}
        value={text}
        onChangeText={newText => session.editDraft(newText)}
        onSend={isActive ? submitDraft : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flexGrow: 1 },
});
