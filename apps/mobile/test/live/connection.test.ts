import { watchPendingStops } from '../../src/live/connection/pendingStops';
import { getElapsedSeconds } from '../../src/live/elapsedTime';
import { setUpDevices } from './setUpDevices';
import { TOPIC, type TestDevice } from './testDevice';

const { server, createDevice, createSecondDevice, startListening, startPlaying } = setUpDevices();

function waitForServerStatus(device: TestDevice, status: string) {
  return device.advanceUntil(async () => (await device.getServerHuddle()).status === status);
}

async function stayOfflineUntilPaused(device: TestDevice) {
  await device.disconnect();
  await device.waitUntil(async () => {
    await server.advanceClock(5000);
    return (await device.getServerHuddle()).status === 'paused';
  });
}

describe('a lost connection', () => {
  test('leaves the huddle active, and the round goes on afterwards', async () => {
    const device = await startPlaying();

    await device.disconnect();
    await device.advance(5000);
    expect(device.state.phase).toEqual({ name: 'active', isConnected: false });

    await device.reconnect();
    await device.finishRound();
    expect(device.advisorTurns.length).toBeGreaterThanOrEqual(2);
    expect(new Set(device.services.player.startedUrls).size).toBe(
      device.services.player.startedUrls.length
    );
  });

  test('in mid-round shows no advisor as speaking', async () => {
    const device = await startPlaying();

    await device.disconnect();

    expect(device.state.activity.name).not.toBe('speaking');
  });

  test('that the server paused for is resumed without a touch', async () => {
    const device = await startListening();
    await stayOfflineUntilPaused(device);
    device.session.sendText('Still here');

    await device.reconnect();
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'Still here']);
  });

  test('never takes the huddle back from another device', async () => {
    const phone = await startListening();
    await stayOfflineUntilPaused(phone);
    const web = await createSecondDevice(phone);
    await web.session.resume();

    await phone.reconnect();
    await phone.waitUntil(() => phone.state.phase.name === 'paused');

    expect(phone.state.phase).toMatchObject({ reason: 'other_device' });
    expect((await web.getServerHuddle()).clientId).toBe(web.api.clientId);
  });

  test('shows as soon as the device reports that it is offline', async () => {
    const device = await startListening();

    device.services.network.emit(false);
    expect(device.isConnected).toBe(false);

    device.services.network.emit(true);
    await device.waitUntil(() => device.isConnected);
  });
});

describe('a stop made offline', () => {
  test('a pause reaches the server when the connection returns', async () => {
    const device = await startListening();
    await device.disconnect();
    await device.session.pause();

    await device.reconnect();
    await waitForServerStatus(device, 'paused');

    expect(await device.getServerHuddle()).toMatchObject({ pauseReason: 'user' });
  });

  test('the elapsed time stops where it was', async () => {
    const device = await startListening();
    await device.disconnect();
    await device.clock.advance(40_000);
    const elapsedSeconds = getElapsedSeconds(device.state, device.clock.now());

    await device.session.pause();

    expect(getElapsedSeconds(device.state, device.clock.now() + 5000)).toBe(elapsedSeconds);
  });

  test('End reports failure, and reaches the server after a restart', async () => {
    const device = await startListening();
    await device.disconnect();
    expect(await device.session.end()).toBe(false);
    await device.quit();

    device.proxy.setMode('forward');
    await device.launch();
    const unwatch = watchPendingStops(device.api, device.services.storage);
    await waitForServerStatus(device, 'ended');
    unwatch();
  });

  test('a pause does not undo the next resume', async () => {
    const device = await startListening();
    await device.disconnect();
    await device.session.pause();
    await device.reconnect();

    await device.session.resume();
    await device.advance(10_000);

    expect(device.isConnected).toBe(true);
    expect(await device.getServerHuddle()).toMatchObject({ status: 'active' });
  });
});

describe('the handoff', () => {
  test('stops recording and playback on the first device', async () => {
    const phone = await startPlaying({ openMic: true });

    await (await createSecondDevice(phone)).session.resume();
    await phone.waitUntil(() => phone.state.phase.name === 'paused');
    await phone.advance(50);

    expect(phone.state.phase).toMatchObject({ reason: 'other_device' });
    expect(phone.services.player.isPlaying).toBe(false);
    expect(phone.services.recorder.isRecording).toBe(false);
  });

  test('loads the transcript on the second device', async () => {
    const phone = await startListening();
    await phone.waitUntil(() => phone.advisorTurns.every(turn => turn.isComplete));
    const web = await createSecondDevice(phone);

    await web.session.resume();

    expect(web.state.turns.map(turn => turn.id)).toEqual(phone.state.turns.map(turn => turn.id));
  });

  test('can be taken back', async () => {
    const phone = await startListening();
    const web = await createSecondDevice(phone);
    await web.session.resume();
    await phone.waitUntil(() => phone.state.phase.name === 'paused');

    await phone.session.resume();
    await web.waitUntil(() => web.state.phase.name === 'paused');

    expect(phone.isConnected).toBe(true);
  });

  test('leaves one audio device after two simultaneous resumes', async () => {
    const phone = await startListening();
    await phone.session.pause();
    const devices = [phone, await createSecondDevice(phone)];

    await Promise.all(devices.map(device => device.session.resume()));
    await phone.waitUntil(() => devices.some(device => device.state.phase.name === 'paused'));

    const { clientId } = await phone.getServerHuddle();
    const activeDevices = devices.filter(device => device.isConnected);
    expect(activeDevices.map(device => device.api.clientId)).toEqual([clientId]);
  });

  test('loading a huddle does not take it from its audio device', async () => {
    const phone = await startListening();
    const web = await createSecondDevice(phone);

    await web.session.load();
    await web.session.close();

    expect(await phone.getServerHuddle()).toMatchObject({
      status: 'active',
      clientId: phone.api.clientId,
    });
  });
});

describe('the server stops the huddle', () => {
  test('when the credits run out, and Resume then says why it fails', async () => {
    const device = await startListening();

    await device.waitUntil(async () => {
      await server.advanceClock(10_000);
      return device.state.phase.name === 'paused';
    });
    await device.session.resume();

    expect(device.state.phase).toEqual({
      name: 'paused',
      reason: 'out_of_credits',
      resumeFailure: 'out_of_credits',
    });
  });

  test('when the model is unavailable', async () => {
    await server.setFailures({ model: true });
    const device = await createDevice();

    await device.startHuddle();
    await device.waitUntil(() => device.state.phase.name === 'paused');

    expect(device.state.phase).toMatchObject({ reason: 'panel_unavailable' });
  });

  test('when another device deletes it', async () => {
    const device = await startListening();

    await server.request('DELETE', `/huddles/${device.huddleId}`, { token: device.token });
    await device.waitUntil(() => device.state.phase.name !== 'active');

    expect(device.state.phase).toEqual({ name: 'failed', code: 'not_found' });
  });
});

test('loading an unknown huddle fails with not_found', async () => {
  const device = await createDevice();

  await device.session.load();

  expect(device.state.phase).toEqual({ name: 'failed', code: 'not_found' });
});
