import type { Huddle } from '@quintet/contracts';
import { buildHuddle } from '../../test/huddleRecords';
import { ApiError } from '../api/apiError';
import type { HuddleRequests } from '../api/huddles';
import { createHuddleStarter, type StartRequest } from './huddleStarter';

const REQUEST: StartRequest = { topic: 'Pricing', goal: 'solve', uploadFiles: null };

/** Stores huddles by id, as the server does. */
class FakeRequests {
  readonly huddles = new Map<string, Huddle>();
  dropsNextResponse = false;

  createHuddle: HuddleRequests['createHuddle'] = async ({ id, topic, initialStatus }) => {
    const epoch = initialStatus === 'paused' ? 0 : 1;
    const huddle = this.huddles.get(id) ?? buildHuddle({ id, topic, epoch, status: initialStatus });
    this.huddles.set(id, huddle);
    if (!this.dropsNextResponse) return { ...huddle };
    this.dropsNextResponse = false;
    throw new ApiError('network', 'timeout');
  };

  async resumeHuddle(huddleId: string) {
    return Object.assign(this.huddles.get(huddleId)!, { status: 'active' });
  }

  async findHuddle(huddleId: string) {
    return this.huddles.get(huddleId) ?? null;
  }

  async deleteHuddle(huddleId: string) {
    this.huddles.delete(huddleId);
  }
}

function createSubject() {
  const requests = new FakeRequests();
  return { requests, starter: createHuddleStarter(requests, async () => {}) };
}

async function createSubjectAfterLostResponse() {
  const subject = createSubject();
  subject.requests.dropsNextResponse = true;
  await expect(subject.starter.startHuddle(REQUEST)).rejects.toThrow('timeout');
  return subject;
}

test('files upload while the huddle is paused, and it is active afterwards', async () => {
  const { requests, starter } = createSubject();
  let statusDuringUpload;
  const huddle = await starter.startHuddle({
    ...REQUEST,
    uploadFiles: async huddleId => {
      statusDuringUpload = requests.huddles.get(huddleId)?.status;
      return true;
    },
  });
  expect([statusDuringUpload, huddle?.status]).toEqual(['paused', 'active']);
});

test('a failed upload leaves the huddle paused', async () => {
  const { requests, starter } = createSubject();
  expect(await starter.startHuddle({ ...REQUEST, uploadFiles: async () => false })).toBeNull();
  expect([...requests.huddles.values()]).toMatchObject([{ status: 'paused' }]);
});

test('a retry after a lost response creates no second huddle', async () => {
  const { requests, starter } = await createSubjectAfterLostResponse();
  await starter.startHuddle(REQUEST);
  expect(requests.huddles.size).toBe(1);
});

test('a retry resumes a huddle that the server paused meanwhile', async () => {
  const { requests, starter } = await createSubjectAfterLostResponse();
  requests.huddles.forEach(huddle => (huddle.status = 'paused'));
  expect(await starter.startHuddle(REQUEST)).toMatchObject({ status: 'active' });
});

test('a retry with an edited topic replaces a huddle that never started', async () => {
  const { requests, starter } = createSubject();
  await starter.startHuddle({ ...REQUEST, uploadFiles: async () => false });
  await starter.startHuddle({ ...REQUEST, topic: 'Hiring' });
  expect([...requests.huddles.values()]).toMatchObject([{ topic: 'Hiring' }]);
});

test('a retry with an edited topic keeps a huddle that was active', async () => {
  const { requests, starter } = await createSubjectAfterLostResponse();
  await starter.startHuddle({ ...REQUEST, topic: 'Hiring' });
  expect([...requests.huddles.values()]).toMatchObject([{ topic: 'Pricing' }, { topic: 'Hiring' }]);
});

test('a huddle with files stays paused until the app is in the foreground', async () => {
  const requests = new FakeRequests();
  let statusesInBackground;
  const starter = createHuddleStarter(requests, async () => {
    statusesInBackground = [...requests.huddles.values()].map(huddle => huddle.status);
  });

  await starter.startHuddle({ ...REQUEST, uploadFiles: async () => true });

  expect(statusesInBackground).toEqual(['paused']);
});
