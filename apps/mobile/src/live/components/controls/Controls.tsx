import { useIsWide } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AttachSheet } from '../../../attachments/components/AttachSheet';
import { UploadList } from '../../../attachments/components/UploadList';
import { useAttach } from '../../../attachments/hooks/useAttach';
import type { EndCommand } from '../../hooks/useEndHuddle';
import { useLiveSession, useLiveState } from '../../hooks/useLiveState';
import { selectIsActive, selectPausedPhase } from '../../liveSelectors';
import { stopToggledTalk } from '../../tapTalk';
import { BannerStack } from '../BannerStack';
import { AskSheet } from './AskSheet';
import { ControlsSkeleton } from './ControlsSkeleton';
import { Dock } from './Dock';
import { DraftEditor } from './DraftEditor';
import { PausePanel } from './PausePanel';
import { Prompts } from './Prompts';
import { TypingControls, WideControls } from './TypingControls';
import { VoiceControls, type ToolActions } from './VoiceControls';

/** How much height the screen has: all it needs, a small phone's, or what a keyboard leaves. */
export type Density = 'regular' | 'compact' | 'minimal';

interface ControlsProps {
  density: Density;
  endCommand: EndCommand;
  isEditingDraft: boolean;
  onCloseDraft: () => void;
}

/** Everything below the transcript: prompts, uploads, and the controls of the current phase. */
export function Controls({ density, endCommand, isEditingDraft, onCloseDraft }: ControlsProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const session = useLiveSession();
  const { huddleId } = session;
  const isActive = useLiveState(selectIsActive);
  const pausedPhase = useLiveState(selectPausedPhase);
  const isTextOnly = useLiveState(state => state.textOnlyReason !== null);
  const attach = useAttach(huddleId);
  const [isTyping, setIsTyping] = useState(false);
  const [isAskVisible, setIsAskVisible] = useState(false);

  const isCompact = density !== 'regular';
  const isMinimal = density === 'minimal';
  const hasTextField = isWide || isTextOnly || isTyping;
  const actions: ToolActions = {
    onAttach: () => attach.open(),
    onOpenWhiteboard: () => navigation.navigate('Whiteboard', { huddleId }),
    onAsk: () => setIsAskVisible(true),
  };

  function startTyping() {
    stopToggledTalk(session);
    setIsTyping(true);
  }

  function renderControls() {
    if (isEditingDraft) return <DraftEditor lineCount={isMinimal ? 2 : 5} onClose={onCloseDraft} />;
    if (pausedPhase) {
      return <PausePanel phase={pausedPhase} endCommand={endCommand} isCompact={isCompact} />;
    }
    if (!isActive) return <ControlsSkeleton />;
    if (isWide) return <WideControls {...actions} />;
    if (hasTextField) {
      return (
        <TypingControls {...actions} isMinimal={isMinimal} onUseVoice={() => setIsTyping(false)} />
      );
    }
    return <VoiceControls {...actions} isCompact={isCompact} onType={startTyping} />;
  }

  return (
    <>
      <BannerStack>
        {isActive && <Prompts onType={hasTextField || isEditingDraft ? undefined : startTyping} />}
        <UploadList attach={attach} />
      </BannerStack>
      <Dock>{renderControls()}</Dock>
      <AttachSheet attach={attach} />
      <AskSheet isVisible={isAskVisible && isActive} onClose={() => setIsAskVisible(false)} />
    </>
  );
}
