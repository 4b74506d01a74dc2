import type { LiveSession } from './liveSession';

export function tapTalk(session: LiveSession) {
  session.pressTalk();
  session.releaseTalk();
}

/** Call it before the talk button leaves the screen, or nothing could close the microphone. */
export function stopToggledTalk(session: LiveSession) {
  if (session.store.getState().talkState === 'toggled') tapTalk(session);
}
