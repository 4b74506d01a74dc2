import { setUpDevices } from './setUpDevices';
import { CLIP_DURATION_MS, TOPIC, type TestDevice } from './testDevice';

const { server, createDevice, startListening, startPlaying } = setUpDevices();

const listEventTypes = (device: TestDevice) =>
  device.services.player.events.map(({ type }) => type);

/** Waits until the server has generated the whole round, none of which has finished playing. */
function waitUntilGenerated(device: TestDevice) {
  return device.waitUntil(async () => {
    const lastTurn = (await device.listServerTurns()).at(-1);
    return lastTurn?.isLastInRound && lastTurn.isComplete;
  });
}

describe('playback', () => {
  test('plays every segment of a round once, in order', async () => {
    const device = await startListening();

    const expectedPaths = device.advisorTurns.flatMap(turn =>
      turn.segments.map((_, index) => `${turn.audioUrl}?segment=${index}`)
    );
    const expectedUrls = expectedPaths.map(path => device.proxy.url + path);
    expect(device.services.player.startedUrls).toEqual(expectedUrls);
  });

  test('starts each segment at the instant that the previous one ends', async () => {
    const device = await startPlaying();
    await waitUntilGenerated(device);
    await device.waitUntil(() => device.services.player.openClipCount > 1);

    await device.advance(CLIP_DURATION_MS + 100);

    const [, stopped, started] = device.services.player.events;
    expect(started).toMatchObject({ type: 'started', time: stopped!.time });
  });

  test('follows the voice speed setting', async () => {
    const device = await startPlaying({ voiceSpeed: 1.3 });

    expect(device.services.player.events[0]).toMatchObject({ speed: 1.3 });
  });

  test('keeps the identity of every other turn while one is streaming', async () => {
    const device = await startPlaying();
    const [topicTurn] = device.state.turns;

    await device.finishRound();

    expect(device.state.turns[0]).toBe(topicTurn);
  });

  test('waits for a gesture when the browser blocks it', async () => {
    const device = await createDevice();
    device.services.player.isBlocked = true;
    await device.startHuddle();
    await device.waitUntil(() => device.state.isPlaybackBlocked);

    device.services.player.isBlocked = false;
    device.session.unblockPlayback();

    expect(device.services.player.startedUrls).toEqual([expect.stringMatching(/segment=0$/)]);
    expect(device.state.isPlaybackBlocked).toBe(false);
  });

  test('goes on with the next advisor after Skip', async () => {
    const device = await startPlaying();
    const skippedSpeaker = device.advisorTurns[0]!.speaker;

    device.session.skipAdvisor();
    expect(device.services.player.isPlaying).toBe(false);
    await device.waitUntilPlaying();

    expect(device.advisorTurns[0]!.segments).toHaveLength(1);
    expect(device.advisorTurns[1]!.speaker).not.toBe(skippedSpeaker);
  });

  test('returns the floor after Skip on the last advisor of a round', async () => {
    const device = await startPlaying();
    await device.advanceUntil(() => device.advisorTurns.at(-1)?.isLastInRound);

    device.session.skipAdvisor();
    await device.advance(50);

    expect(device.state.activity).toEqual({ name: 'waiting' });
  });

  test('plays another round without a user turn after "Keep going"', async () => {
    const device = await startListening();
    const openingTurnCount = device.advisorTurns.length;

    device.session.continueRound();
    await device.finishRound();

    expect(device.advisorTurns.length).toBeGreaterThanOrEqual(openingTurnCount + 2);
    expect(device.userTexts).toEqual([TOPIC]);
  });
});

describe('barge-in', () => {
  test('the talk button stops playback at once', async () => {
    const device = await startPlaying();

    device.session.pressTalk();

    expect(device.services.player.isPlaying).toBe(false);
  });

  test('a voice stops playback within 300 ms', async () => {
    const device = await startPlaying({ openMic: true });
    await device.advance(500);

    void device.services.recorder.speak('Hold on a second');
    await device.advance(300);

    expect(device.services.player.isPlaying).toBe(false);
  });

  test('playback continues after "Mm-hm", and stops after "Wait, no"', async () => {
    const device = await startPlaying({ openMic: true });
    await device.advance(500);

    await device.say('Mm-hm');
    expect(listEventTypes(device)).toEqual(['started', 'paused', 'resumed']);

    await device.say('Wait, no');
    expect(device.services.player.isPlaying).toBe(false);
    await device.finishRound();
    expect(device.userTexts).toEqual([TOPIC, 'Wait, no']);
  });

  test('playback continues after a noise without words', async () => {
    const device = await startPlaying({ openMic: true });
    await device.advance(500);

    await device.say('');

    expect(listEventTypes(device)).toEqual(['started', 'paused', 'resumed']);
  });

  test("the advisor's echo makes no user turn, and pauses playback only once", async () => {
    const device = await startPlaying({ openMic: true });
    const segment = device.advisorTurns[0]!.segments[0]!;
    await device.advance(200);

    await device.say(segment, 600);
    await device.say(segment, 600);

    expect(listEventTypes(device)).toEqual(['started', 'paused', 'resumed']);
    await device.finishRound();
    expect(await device.listServerUserTexts()).toEqual([TOPIC]);
  });

  test('the next reply is audible after an interruption at the first instant', async () => {
    const device = await startPlaying();

    await device.sayWithButton('Actually something else');
    await device.waitUntilPlaying();

    const [userTurn, reply] = device.state.turns.slice(-2);
    expect(userTurn!.text).toBe('Actually something else');
    expect(device.services.player.startedUrls.at(-1)).toContain(reply!.id);
  });

  test('only the played part is stored and sent to the model', async () => {
    const device = await startPlaying();
    await waitUntilGenerated(device);
    const [, firstReply] = await device.listServerTurns();
    const [playedSegment, unplayedSegment] = firstReply!.segments;

    await device.sayWithButton('Let me stop you there');
    await device.waitUntilPlaying();

    const storedTexts = (await device.listServerTurns()).slice(0, 3).map(turn => turn.text);
    expect(storedTexts).toEqual([TOPIC, playedSegment, 'Let me stop you there']);
    const requests = await server.getModelRequests();
    const prompt = requests.find(({ user }) => user.includes('Let me stop you there'))!.user;
    expect(prompt).toContain(playedSegment);
    expect(prompt).not.toContain(unplayedSegment);
  });
});

describe('text-only mode', () => {
  test('shows one segment at a time without audio or microphone', async () => {
    const device = await createDevice({ textOnly: true, openMic: true });
    await device.startHuddle();
    await waitUntilGenerated(device);
    await device.waitUntil(() => device.advisorTurns.length > 0);
    expect(device.advisorTurns.map(turn => turn.playedSegmentCount)).toEqual([1]);

    await device.finishRound();

    expect(device.advisorTurns.length).toBeGreaterThanOrEqual(2);
    expect(device.services.player.events).toEqual([]);
    expect(device.services.recorder.isRecording).toBe(false);
  });

  test('ends when the user returns from granting the microphone in the settings', async () => {
    const device = await createDevice();
    device.services.permissions.microphoneStatus = 'denied';
    await device.startHuddle();
    await device.waitUntil(() => device.state.textOnlyReason === 'microphone_denied');

    device.services.permissions.microphoneStatus = 'granted';
    device.services.lifecycle.emit(false);
    device.services.lifecycle.emit(true);
    await device.advance(50);

    expect(device.state.textOnlyReason).toBeNull();
  });

  test('begins when the recorder does not start', async () => {
    const device = await startListening();
    device.services.recorder.startError = new Error('no input device');

    device.session.pressTalk();
    await device.advance(50);

    expect(device.state).toMatchObject({ textOnlyReason: 'microphone_denied', talkState: 'idle' });
  });

  test('a voice failure degrades to text, and the voices return afterwards', async () => {
    await server.setFailures({ voice: true });
    const device = await startListening();
    expect(device.state.isVoiceAudible).toBe(false);
    expect(device.advisorTurns.length).toBeGreaterThanOrEqual(2);

    await server.setFailures({});
    device.session.continueRound();
    await device.waitUntilPlaying();

    expect(device.services.player.startedUrls).toEqual([expect.stringMatching(/segment=0$/)]);
    expect(device.state.isVoiceAudible).toBe(true);
  });
});
