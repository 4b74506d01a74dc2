import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useComposerText } from '../../hooks/useComposerText';
import { useLiveSession, useLiveState } from '../../hooks/useLiveState';
import { MessageField } from './MessageField';

interface ComposerProps {
  lineCount: number;
  placeholder?: string;
  autoFocus?: boolean;
  leading?: ReactNode;
  /** Drawn in place of the send button while the field is empty or the user talks. */
  emptyButton?: ReactNode;
}

export function Composer({ placeholder, emptyButton, ...fieldProps }: ComposerProps) {
  const { t } = useTranslation();
  const session = useLiveSession();
  const askedAdvisorId = useLiveState(state => state.askedAdvisorId);
  const isTalking = useLiveState(state => state.talkState !== 'idle');
  const { text, updateText } = useComposerText(session.huddleId);

  function changeText(newText: string) {
    updateText(newText);
    session.recordInteraction();
  }

  function sendText() {
    session.sendText(text.trim());
    changeText('');
  }

  return (
    <MessageField
      {...fieldProps}
      label={t('live.composer.label')}
      placeholder={
        askedAdvisorId
          ? t('live.composer.advisorPlaceholder', { name: t(`advisors.${askedAdvisorId}.name`) })
          : (placeholder ?? t('live.composer.label'))
      }
      value={text}
      onChangeText={changeText}
      onSend={sendText}
      button={(text === '' || isTalking) && emptyButton}
    />
  );
}
