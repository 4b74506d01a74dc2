import { IconButton } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { useLiveState } from '../../hooks/useLiveState';
import { ChipRow, RowChip } from './ChipRow';
import { Composer } from './Composer';
import { HuddleChips, RoundChip } from './HuddleChips';
import { FIELD_BUTTON_SIZE } from './MessageField';
import { TalkButton } from './TalkButton';
import type { ToolActions } from './VoiceControls';

function ShareButtons({ onAttach, onOpenWhiteboard, size }: ToolActions & { size?: number }) {
  const { t } = useTranslation();
  const buttonProps = { variant: 'raised', color: 'textSecondary', size } as const;
  return (
    <>
      <IconButton
        {...buttonProps}
        icon="paperclip"
        label={t('live.controls.attach')}
        onPress={onAttach}
      />
      <IconButton
        {...buttonProps}
        icon="draw"
        label={t('live.controls.whiteboard')}
        onPress={onOpenWhiteboard}
      />
    </>
  );
}

interface TypingControlsProps extends ToolActions {
  /** The keyboard leaves room for the field only. */
  isMinimal: boolean;
  onUseVoice: () => void;
}

/** The phone's controls in text-only mode, and after "Type". */
export function TypingControls({ isMinimal, onUseVoice, ...actions }: TypingControlsProps) {
  const { t } = useTranslation();
  const canTalk = useLiveState(state => !state.textOnlyReason);

  return (
    <>
      {!isMinimal && (
        <ChipRow>
          <ShareButtons {...actions} />
          <RowChip
            icon="account-question-outline"
            label={t('live.controls.ask')}
            onPress={actions.onAsk}
          />
          <RoundChip />
        </ChipRow>
      )}
      <Composer
        autoFocus={canTalk}
        lineCount={isMinimal ? 2 : 4}
        emptyButton={
          canTalk && (
            <IconButton
              icon="microphone"
              label={t('live.controls.useVoice')}
              variant="primary"
              size={FIELD_BUTTON_SIZE}
              onPress={onUseVoice}
            />
          )
        }
      />
    </>
  );
}

/** The wide layout has room for typing and talking at once. */
export function WideControls(actions: ToolActions) {
  const { t } = useTranslation();
  const { talkKey } = useServices();
  const canTalk = useLiveState(state => !state.textOnlyReason);

  return (
    <>
      <HuddleChips />
      <Composer
        lineCount={6}
        placeholder={canTalk && talkKey ? t('live.composer.talkKeyPlaceholder') : undefined}
        leading={<ShareButtons {...actions} size={FIELD_BUTTON_SIZE} />}
        emptyButton={canTalk && <TalkButton size={FIELD_BUTTON_SIZE} />}
      />
    </>
  );
}
