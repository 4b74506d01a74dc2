import { setUpDevices } from './setUpDevices';
import type { TestDevice } from './testDevice';

const { server, createSecondDevice, startListening, startPlaying } = setUpDevices();

const MINUTE_MS = 60_000;

describe('the background', () => {
  test('pauses the huddle after two minutes', async () => {
    const device = await startListening();

    device.services.lifecycle.emit(false);
    await device.clock.advance(2 * MINUTE_MS - 1000);
    expect(device.state.phase.name).toBe('active');

    await device.advance(1000);
    expect(await device.getServerHuddle()).toMatchObject({ pauseReason: 'background' });
  });

  test('does not pause a huddle that returned to the foreground in time', async () => {
    const device = await startListening();

    device.services.lifecycle.emit(false);
    await device.clock.advance(MINUTE_MS);
    device.services.lifecycle.emit(true);
    await device.clock.advance(2 * MINUTE_MS);

    expect(device.state.phase.name).toBe('active');
  });
});

test('the huddle pauses five minutes after the last touch', async () => {
  const device = await startListening();
  await device.clock.advance(4 * MINUTE_MS);

  device.session.recordInteraction();
  await device.clock.advance(4 * MINUTE_MS);
  expect(device.state.phase.name).toBe('active');

  await device.clock.advance(MINUTE_MS);
  expect(device.state.phase).toMatchObject({ name: 'paused', reason: 'idle' });
});

describe('an audio interruption', () => {
  test('a call pauses the huddle, and its end resumes it', async () => {
    const device = await startPlaying({ openMic: true });

    device.services.audioSession.emit('interruptionBegan');
    await device.advance(50);
    expect(await device.getServerHuddle()).toMatchObject({ pauseReason: 'interruption' });

    device.services.audioSession.emit('interruptionEnded');
    await device.advanceUntil(() => device.isConnected && device.services.recorder.isRecording);
  });

  test('the foreground service keeps running during a call', async () => {
    const device = await startPlaying();

    device.services.audioSession.emit('interruptionBegan');
    await device.advance(1000);

    expect(device.services.notification.content?.body).toMatch(/^Paused/);
  });

  test('the end of a call does not take the huddle from another device', async () => {
    const phone = await startPlaying();
    phone.services.audioSession.emit('interruptionBegan');
    await phone.advance(50);
    const web = await createSecondDevice(phone);
    await web.session.resume();

    phone.services.audioSession.emit('interruptionEnded');
    await phone.advance(100);

    expect((await web.getServerHuddle()).clientId).toBe(web.api.clientId);
  });

  test('a lost headset pauses the huddle until the user resumes it', async () => {
    const device = await startPlaying();

    device.services.audioSession.emit('routeLost');
    device.services.audioSession.emit('interruptionEnded');
    await device.advance(100);

    expect(device.state.phase).toMatchObject({ name: 'paused', reason: 'interruption' });
  });
});

describe('the ongoing notification', () => {
  test('shows the title, the speaker, the elapsed time and the credits', async () => {
    const device = await startPlaying();

    await device.advance(1000);

    expect(device.services.notification.content).toMatchObject({
      title: device.state.huddle!.title,
      body: expect.stringMatching(/^\w+ is speaking · 0:\d\d · 30 credits$/),
      usesMicrophone: true,
    });
  });

  test.each([
    ['pause', 'paused'],
    ['end', 'ended'],
  ] as const)('its action %s leaves the huddle %s', async (action, expectedStatus) => {
    const device = await startPlaying();

    device.services.notification.emit(action);
    await device.advance(50);

    expect(await device.getServerHuddle()).toMatchObject({ status: expectedStatus });
  });
});

describe('resources', () => {
  function listResources({ services }: TestDevice) {
    return {
      isRecording: services.recorder.isRecording,
      openClipCount: services.player.openClipCount,
      fileCount: services.files.fileCount,
      isScreenKeptAwake: services.keepAwake.isActive,
      isNotificationShown: services.notification.content !== null,
      holdsAudioFocus: services.audioSession.listenerCount > 0,
    };
  }
  const RELEASED = {
    isRecording: false,
    openClipCount: 0,
    fileCount: 0,
    isScreenKeptAwake: false,
    isNotificationShown: false,
    holdsAudioFocus: false,
  };

  const EXITS: Record<string, (device: TestDevice) => unknown> = {
    Pause: device => device.session.pause(),
    End: device => device.session.end(),
    close: device => device.session.close(),
    'End while offline': device => device.disconnect().then(() => device.session.end()),
    'a lost headset': device => device.services.audioSession.emit('routeLost'),
    'a handoff': async device => (await createSecondDevice(device)).session.resume(),
    'a deletion': device =>
      server.request('DELETE', `/huddles/${device.huddleId}`, { token: device.token }),
  };

  test.each(Object.keys(EXITS))('are released after %s', async exitName => {
    const device = await startPlaying({ openMic: true });
    await device.advance(100);

    await EXITS[exitName]!(device);
    await device.waitUntil(() => device.state.phase.name !== 'active');
    await device.advance(100);

    expect(listResources(device)).toEqual(RELEASED);
  });

  test('close leaves no timer and no listener, also offline with a queue', async () => {
    const device = await startPlaying({ openMic: true, isCarMode: true });
    await device.disconnect();
    await device.advance(500);
    await device.say('Unsent words');
    device.session.sendText('Unsent text');

    await device.session.close();
    await device.clock.advance(0);

    const { lifecycle, network, notification } = device.services;
    expect(device.clock.timerCount).toBe(0);
    expect([lifecycle, network, notification].map(source => source.listenerCount)).toEqual([
      0, 0, 0,
    ]);
    expect(
      ['turn', 'status', 'paused', 'connect'].filter(name =>
        device.api.socket.hasListeners(name as 'turn')
      )
    ).toEqual([]);
  });

  test('a close while the huddle is being resumed leaves it paused', async () => {
    const device = await startListening({ openMic: true });
    await device.session.pause();
    await server.setFaults([{ path: '/resume$', delayMs: 50 }]);

    const resuming = device.session.resume();
    await device.clock.advance(0);
    await Promise.all([device.session.close(), resuming]);

    expect(await device.getServerHuddle()).toMatchObject({ status: 'paused' });
    expect(listResources(device)).toEqual(RELEASED);
  });

  test('a closed session cannot be resumed', async () => {
    const device = await startPlaying();
    await device.session.close();

    await device.session.resume();

    expect(await device.getServerHuddle()).toMatchObject({ status: 'paused' });
  });

  test("the next session gets the microphone, and the previous session's last words", async () => {
    const device = await startListening({ openMic: true });
    void device.services.recorder.speak('Just before leaving.');
    await device.advance(900);

    void device.session.close();
    device.createSession();
    await device.session.resume();
    await device.finishRound();

    expect(device.services.recorder.isRecording).toBe(true);
    expect(device.userTexts.at(-1)).toBe('Just before leaving.');
  });
});
