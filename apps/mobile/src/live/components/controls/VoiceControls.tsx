import {
  fonts,
  Icon,
  layout,
  radius,
  space,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveState } from '../../hooks/useLiveState';
import { HuddleChips } from './HuddleChips';
import { TalkButton } from './TalkButton';

export interface ToolActions {
  onAttach: () => void;
  onOpenWhiteboard: () => void;
  onAsk: () => void;
}

function Caption({ text }: { text: string }) {
  // Five captions share the width of a phone, which leaves them no room to grow.
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={1}
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
      <View style={[styles.toolDisc, { backgroundColor: colors.surfaceRaised }]}>
        <Icon name={icon} color="textSecondary" />
      </View>
      <Caption text={label} />
    </Touchable>
  );
}

interface VoiceControlsProps extends ToolActions {
  isCompact: boolean;
  onType: () => void;
}

export function VoiceControls({ isCompact, ...actions }: VoiceControlsProps) {
  const { t } = useTranslation();
  const caption = useLiveState(({ talkState, isOpenMic }) =>
    t(talkState === 'idle' && isOpenMic ? 'live.talk.openMic' : `live.talk.${talkState}`)
  );

  return (
    <>
      <HuddleChips />
      <View style={styles.row}>
        <View style={styles.side}>
          <Tool icon="paperclip" label={t('live.controls.attach')} onPress={actions.onAttach} />
          <Tool
            icon="draw"
            label={t('live.controls.whiteboard')}
            onPress={actions.onOpenWhiteboard}
          />
        </View>
        <View style={styles.talk}>
          <TalkButton size={isCompact ? 64 : 78} />
          <Caption text={caption} />
        </View>
        <View style={styles.side}>
          <Tool
            icon="account-question-outline"
            label={t('live.controls.ask')}
            onPress={actions.onAsk}
          />
          <Tool icon="keyboard-outline" label={t('live.controls.type')} onPress={actions.onType} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
  },
  side: { flex: 1, flexDirection: 'row' },
  talk: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  tool: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 6, borderRadius: radius.md },
  // On a small phone a long caption borrows room from its neighbours instead of wrapping.
  caption: { marginHorizontal: -space.lg, fontFamily: fonts.medium, fontSize: 11.5 },
  toolDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: radius.full,
  },
});
