import type { Goal, Huddle } from '@quintet/contracts';
import { v4 as createUuid } from 'uuid';
import type { HuddleRequests } from '../api/huddles';

export interface StartRequest {
  topic: string;
  goal: Goal | undefined;
  /** Null without attachments. Resolves to false if an upload failed. */
  uploadFiles: ((huddleId: string) => Promise<boolean>) | null;
}

export interface HuddleStarter {
  /** Resolves to the active huddle, or to null if an upload failed. Call it again to retry. */
  startHuddle(request: StartRequest): Promise<Huddle | null>;
}

interface Attempt {
  id: string;
  topic: string;
  goal: Goal | undefined;
}

/** Retries reuse the huddle's id, so a lost response creates no second huddle. */
export function createHuddleStarter(
  requests: Omit<HuddleRequests, 'pauseHuddle'>,
  waitForForeground: () => Promise<void>
): HuddleStarter {
  let lastAttempt: Attempt | null = null;

  async function prepareAttempt({ topic, goal }: StartRequest): Promise<Attempt> {
    if (lastAttempt?.topic === topic && lastAttempt.goal === goal) return lastAttempt;
    // The topic and goal of a stored huddle cannot change, so an edited draft needs a new one.
    // The old one is kept if it was ever active, because it may hold a discussion by now.
    const oldHuddle = lastAttempt && (await requests.findHuddle(lastAttempt.id));
    if (oldHuddle?.epoch === 0) await requests.deleteHuddle(oldHuddle.id);
    lastAttempt = { id: createUuid(), topic, goal };
    return lastAttempt;
  }

  return {
    async startHuddle(request) {
      const { uploadFiles } = request;
      const attempt = await prepareAttempt(request);
      // A paused huddle is not charged, so the upload time is free.
      const initialStatus = uploadFiles ? 'paused' : 'active';
      const huddle = await requests.createHuddle({ ...attempt, initialStatus });
      if (uploadFiles && !(await uploadFiles(huddle.id))) return null;
      if (huddle.status === 'active') return huddle;
      // A user who switched apps during the upload would pay for a panel that nobody hears.
      await waitForForeground();
      return requests.resumeHuddle(huddle.id);
    },
  };
}
