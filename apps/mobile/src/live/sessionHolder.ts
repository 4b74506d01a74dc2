import type { LiveSession } from './liveSession';

/** Holds at most one session, because sessions share the microphone and the player. */
export interface SessionHolder {
  getSession(): LiveSession | null;
  /** Makes `huddleId` the current session, and runs `command` once the previous one has closed. */
  openSession(huddleId: string, command: (session: LiveSession) => Promise<void>): LiveSession;
  closeSession(): void;
}

export function createSessionHolder(
  createSession: (huddleId: string) => LiveSession
): SessionHolder {
  let currentSession: LiveSession | null = null;
  let previousSessionsClosed: Promise<unknown> = Promise.resolve();

  function closeSession() {
    previousSessionsClosed = Promise.all([previousSessionsClosed, currentSession?.close()]);
    currentSession = null;
  }

  return {
    getSession: () => currentSession,
    openSession(huddleId, command) {
      if (currentSession?.huddleId !== huddleId) closeSession();
      const session = (currentSession ??= createSession(huddleId));
      void previousSessionsClosed.then(() =>
        session === currentSession ? command(session) : null
      );
      return session;
    },
    closeSession,
  };
}
