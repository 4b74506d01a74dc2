import type { Turn } from '@quintet/contracts';
import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { setUpDevices } from './setUpDevices';
import type { TestDevice } from './testDevice';

const { server, createDevice, stopDevices } = setUpDevices();

const SEED = 20_261_011;
const RUN_COUNT = 20;

/** Each action returns the text that must reach the transcript, if it produces one. */
const ACTIONS = {
  async talk(device, text) {
    if (device.state.phase.name !== 'active') return;
    await device.sayWithButton(text);
    return text;
  },
  async type(device, text) {
    device.session.sendText(text);
    return text;
  },
  async interrupt(device) {
    device.session.pressTalk();
    await device.advance(400);
    device.session.releaseTalk();
  },
  skip: async device => device.session.skipAdvisor(),
  keepGoing: async device => device.session.continueRound(),
  listen: device => device.advance(3500),
  pause: async device => void device.session.pause(),
  resume: async device => void device.session.resume(),
  disconnect: device => device.disconnect(),
  reconnect: device => device.reconnect(),
  loseResponse: () =>
    server.setFaults([{ method: 'POST', path: '^/huddles', count: 1, dropResponse: true }]),
  async missHeartbeats(device) {
    await device.disconnect();
    await server.advanceClock(20_000);
  },
} satisfies Record<string, (device: TestDevice, text: string) => Promise<string | void>>;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  // Without a delay the next action races this one's requests.
  delayMs: fc.constantFrom(0, 50, 500),
});

const summarize = (turns: readonly Turn[]) =>
  turns.map(({ id, speaker, text }) => ({ id, speaker, text }));

async function recover(device: TestDevice) {
  await server.setFaults([]);
  await device.reconnect();
  await device.advanceUntil(async () => {
    if (device.state.phase.name === 'paused') await device.session.resume();
    if (device.state.draft?.isHeld) device.session.submitDraft();
    return device.isConnected && !device.state.draft && device.state.queuedTurns.length === 0;
  });
}

test("random actions end with a usable talk button and the server's transcript", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    fc.boolean(),
    async (steps, openMic) => {
      const device = await createDevice({ openMic });
      await device.startHuddle();
      const expectedWords: string[] = [];
      for (const [index, { action, delayMs }] of steps.entries()) {
        const text = await ACTIONS[action](device, `word${index}`);
        if (text) expectedWords.push(text);
        await device.advance(delayMs);
      }

      await recover(device);
      await device.sayWithButton('finally');
      await device.advanceUntil(() => device.userTexts.at(-1) === 'finally');
      await device.waitUntilPlaying();
      await device.finishRound();

      const userWords = (await device.listServerUserTexts()).slice(1).join(' ').split(' ');
      expect(userWords.sort()).toEqual([...expectedWords, 'finally'].sort());
      await device.waitUntil(async () =>
        isDeepStrictEqual(summarize(device.state.turns), summarize(await device.listServerTurns()))
      );
    }
  );

  await fc.assert(property.afterEach(stopDevices), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 180_000);
