import type { Huddle } from '@quintet/contracts';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useOpenHuddle } from '../../../live/hooks/useOpenHuddle';
import type { OpenHuddleDialog } from '../../hooks/useHuddleDialog';
import { HuddleCard, type HuddleAction } from './HuddleCard';
import { SwipeToDelete } from './SwipeToDelete';

interface HuddleRowProps {
  huddle: Huddle;
  now: number;
  openDialog: OpenHuddleDialog;
}

export const HuddleRow = memo(function HuddleRow({ huddle, now, openDialog }: HuddleRowProps) {
  const navigation = useNavigation();
  const { resumeHuddle } = useOpenHuddle();
  const isSwiping = useRef(false);

  function runAction(action: HuddleAction) {
    // A browser ends a mouse swipe with a click on the control where it began.
    if (isSwiping.current) return;
    if (action === 'open') navigation.navigate('HuddleDetail', { huddleId: huddle.id });
    else if (action === 'resume') resumeHuddle(huddle.id);
    else openDialog(huddle, action);
  }

  return (
    <SwipeToDelete
      onSwipingChange={value => (isSwiping.current = value)}
      onDelete={() => openDialog(huddle, 'delete')}
    >
      <HuddleCard huddle={huddle} now={now} onAction={runAction} />
    </SwipeToDelete>
  );
});
