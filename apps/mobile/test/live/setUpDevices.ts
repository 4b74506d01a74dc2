import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '../../../../test/testServer';
import { startLoopbackProxy } from '../loopbackProxy';
import { createPreferences, type DeviceOptions } from './preferences';
import { TestDevice } from './testDevice';

/** Starts one server for the tests of a file, and shuts down each test's devices after it. */
export function setUpDevices() {
  const server = {} as TestServer;
  const devices: TestDevice[] = [];

  async function stopDevices() {
    await server.reset();
    for (const device of devices.splice(0)) {
      device.proxy.setMode('refuse');
      await device.quit();
      await device.proxy.stop();
    }
  }

  async function launchDevice(token: string, huddleId: string, options?: DeviceOptions) {
    const proxy = await startLoopbackProxy(server.url);
    const device = new TestDevice(server, proxy, token, huddleId, createPreferences(options));
    devices.push(device);
    await device.launch();
    return device;
  }

  /** A new user with 30 credits, who has not started the huddle yet. */
  async function createDevice(options?: DeviceOptions) {
    const token = await server.signIn(`${randomUUID()}@example.com`);
    await server.buyCredits(token);
    return launchDevice(token, randomUUID(), options);
  }

  /** The first segment of the opening round is playing. */
  async function startPlaying(options?: DeviceOptions) {
    const device = await createDevice(options);
    await device.startHuddle();
    await device.waitUntilPlaying();
    return device;
  }

  /** The opening round is over, and the user has the floor. */
  async function startListening(options?: DeviceOptions) {
    const device = await createDevice(options);
    await device.startHuddle();
    await device.finishRound();
    return device;
  }

  beforeAll(async () => Object.assign(server, await startTestServer()));
  afterEach(stopDevices);
  afterAll(() => server.stop());

  return {
    server,
    createDevice,
    startPlaying,
    startListening,
    stopDevices,
    createSecondDevice: (first: TestDevice) => launchDevice(first.token, first.huddleId),
  };
}
