import { setUpDevices } from './setUpDevices';
import { TOPIC } from './testDevice';

const { startListening, startPlaying } = setUpDevices();

const CAR = { isCarMode: true };

async function pauseByVoice() {
  const device = await startListening(CAR);
  await device.say('Pause.');
  await device.advance(500);
  return device;
}

describe('spoken commands', () => {
  test('"pause" pauses the huddle and is no turn', async () => {
    const device = await pauseByVoice();

    expect(await device.getServerHuddle()).toMatchObject({ status: 'paused' });
    expect(await device.listServerUserTexts()).toEqual([TOPIC]);
  });

  test('"skip" goes on with the next advisor', async () => {
    const device = await startPlaying(CAR);
    await device.advance(200);

    await device.say('Skip');
    await device.waitUntilPlaying();

    expect(device.advisorTurns).toHaveLength(2);
    expect(device.userTexts).toEqual([TOPIC]);
  });

  test('"end huddle" ends it', async () => {
    const device = await startListening(CAR);

    await device.say('End huddle.');

    expect(device.state.phase).toEqual({ name: 'ended' });
  });

  test('a command inside a sentence is an ordinary turn', async () => {
    const device = await startListening(CAR);

    await device.say('Pause the hiring for now.');

    expect(device.userTexts).toEqual([TOPIC, 'Pause the hiring for now.']);
  });

  test('outside Car Audio a command is an ordinary turn', async () => {
    const device = await startListening({ openMic: true });

    await device.say('Pause.');

    expect(device.userTexts).toEqual([TOPIC, 'Pause.']);
  });
});

describe('after a spoken pause', () => {
  test('"resume" resumes, and other talk is not kept', async () => {
    const device = await pauseByVoice();

    await device.say('Turn left here.');
    await device.say('Resume.');
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC]);
  });

  test('the microphone closes after a minute', async () => {
    const device = await pauseByVoice();
    await device.clock.advance(58_000);
    expect(device.services.recorder.isRecording).toBe(true);

    await device.clock.advance(2000);

    expect(device.services.recorder.isRecording).toBe(false);
  });

  test('the word "resume" in the spoken notice does not resume', async () => {
    const device = await startListening(CAR);
    device.services.announcer.speechDurationMs = 3000;
    await device.say('Pause.');

    await device.say('resume');

    expect(device.services.announcer.spokenTexts).toEqual([expect.stringContaining('resume')]);
    expect(device.state.phase.name).toBe('paused');
  });
});

describe('spoken notices', () => {
  test('tell of a lost connection without the network, and of its return', async () => {
    const device = await startListening(CAR);

    await device.disconnect();
    await device.advance(500);
    await device.reconnect();
    await device.advanceUntil(() => device.isConnected);

    expect(device.services.announcer.spokenTexts).toEqual([
      'Connection lost. Keep talking. Your words are saved.',
      'Connected again.',
    ]);
  });

  test('hold playback while they are spoken', async () => {
    const device = await startPlaying(CAR);

    device.setPreferences({ creditBalance: 1 });
    expect(device.services.player.isPlaying).toBe(false);

    await device.advance(200);
    expect(device.services.player.isPlaying).toBe(true);
  });

  test('are not taken for speech by the microphone', async () => {
    const device = await startListening(CAR);
    device.services.announcer.speechDurationMs = 1200;

    device.setPreferences({ creditBalance: 1 });
    await device.say('About one minute left.');
    await device.advance(3000);

    expect(await device.listServerUserTexts()).toEqual([TOPIC]);
  });

  test('are silent outside Car Audio', async () => {
    const device = await startListening();

    await device.session.pause();

    expect(device.services.announcer.spokenTexts).toEqual([]);
  });
});

test('the huddle keeps running behind a navigation app', async () => {
  const device = await startListening(CAR);

  device.services.lifecycle.emit(false);
  await device.clock.advance(125_000);
  await device.say('Still with you.');

  expect(device.userTexts).toEqual([TOPIC, 'Still with you.']);
});
