import { normalizePhrase } from '../voice/words';

export type SpokenCommand = 'pause' | 'skip' | 'end';

const COMMANDS = new Map<string, SpokenCommand>([
  ['pause', 'pause'],
  ['pause huddle', 'pause'],
  ['pause the huddle', 'pause'],
  ['skip', 'skip'],
  ['skip advisor', 'skip'],
  ['end huddle', 'end'],
  ['end the huddle', 'end'],
  // Transcribers often hear "end" as "and".
  ['and huddle', 'end'],
]);

const RESUME_PHRASES = new Set(['resume', 'resume huddle', 'resume the huddle']);

/** Only a whole utterance is a command: "We should pause hiring" is a turn. */
export function parseSpokenCommand(utterance: string): SpokenCommand | null {
  return COMMANDS.get(normalizePhrase(utterance)) ?? null;
}

export function isResumeCommand(utterance: string): boolean {
  return RESUME_PHRASES.has(normalizePhrase(utterance));
}
