import type { AudioSessionEvent, Services } from '../../services';
import type { LivePhase } from '../liveState';

export interface AudioFocus {
  /** The huddle is active, or may continue without a touch. */
  isHeld(): boolean;
  isInCall(): boolean;
  update(phase: LivePhase, isListeningForResume: boolean): void;
  dispose(): void;
}

interface AudioFocusOptions {
  services: Pick<Services, 'audioSession' | 'keepAwake'>;
  onPause: () => void;
  onResume: () => void;
}

/**
 * Pauses for a call or a lost headset, and resumes after the call. The subscription itself holds
 * the phone's audio focus, so it lasts only as long as the huddle may make or take sound.
 */
export function createAudioFocus({ services, onPause, onResume }: AudioFocusOptions): AudioFocus {
  let unsubscribe: (() => void) | null = null;
  let isActive = false;
  let isInCall = false;

  function handleEvent(event: AudioSessionEvent) {
    if (event === 'interruptionEnded') {
      if (isInCall) onResume();
    } else if (isActive) {
      // A lost route stays paused: the next reply would come out of the loudspeaker.
      isInCall = event === 'interruptionBegan';
      onPause();
    }
  }

  function setHeld(isHeld: boolean) {
    if (isHeld && !unsubscribe) {
      unsubscribe = services.audioSession.subscribe(handleEvent);
      services.keepAwake.activate();
    } else if (!isHeld && unsubscribe) {
      unsubscribe();
      unsubscribe = null;
      services.keepAwake.deactivate();
    }
  }

  return {
    isHeld: () => unsubscribe !== null,
    isInCall: () => isInCall,
    update(phase, isListeningForResume) {
      isActive = phase.name === 'active';
      const isInterrupted =
        phase.name === 'paused' && phase.reason === 'interruption' && !phase.resumeFailure;
      if (!isInterrupted) isInCall = false;
      // Android cannot take the microphone again from the background, so a resume keeps it.
      if (phase.name !== 'opening') setHeld(isActive || isInCall || isListeningForResume);
    },
    dispose: () => setHeld(false),
  };
}
