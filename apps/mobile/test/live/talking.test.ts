import { setUpDevices } from './setUpDevices';
import { TOPIC } from './testDevice';

const { server, createDevice, startListening, startPlaying } = setUpDevices();

describe('the talk button', () => {
  test('sends what was said during a hold, and the panel answers', async () => {
    const device = await startListening();
    const openingTurnCount = device.advisorTurns.length;

    await device.sayWithButton('I charge ten dollars');
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'I charge ten dollars']);
    expect([2, 3]).toContain(device.advisorTurns.length - openingTurnCount);
  });

  test('keeps the microphone on from one tap to the next', async () => {
    const device = await startListening();
    const tap = () => (device.session.pressTalk(), device.session.releaseTalk());

    tap();
    await device.say('First this.');
    await device.advance(3000);
    await device.say('Then that.');
    tap();
    await device.finishRound();

    expect(device.userTexts).toEqual([TOPIC, 'First this. Then that.']);
  });

  test('keeps the last word when it is released in mid-speech', async () => {
    const device = await startListening();

    device.session.pressTalk();
    void device.services.recorder.speak('Right to the end');
    await device.advance(1200);
    device.session.releaseTalk();
    await device.finishRound();

    expect(device.userTexts).toEqual([TOPIC, 'Right to the end']);
  });

  test('closes the microphone on release', async () => {
    const device = await startListening();

    await device.sayWithButton('Hello');

    expect(device.services.recorder.isRecording).toBe(false);
  });

  test('keeps the speech when the screen locks in mid-sentence', async () => {
    const device = await startListening();

    device.session.pressTalk();
    void device.services.recorder.speak('I was about to');
    await device.advance(1150);
    device.services.lifecycle.emit(false);
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'I was about to']);
  });
});

describe('the open microphone', () => {
  test('submits a complete sentence as soon as its text arrives', async () => {
    const device = await startListening({ openMic: true });

    await device.say('The price is too low.');

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'The price is too low.']);
  });

  test('keeps a thought with a pause of 1.5 s in one turn', async () => {
    const device = await startListening({ openMic: true });

    await device.say('I would ask for');
    await device.advance(1200);
    await device.say('ninety');
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'I would ask for ninety']);
  });

  test('uploads nothing for silence, and then takes "Thank you" as a turn', async () => {
    const device = await startListening({ openMic: true });

    await device.advance(5000);
    expect(device.uploadCount).toBe(0);

    await device.say('Thank you');
    await device.finishRound();
    expect(device.userTexts).toEqual([TOPIC, 'Thank you']);
  });

  test('uploads nothing for a steady loud background', async () => {
    const device = await createDevice({ openMic: true });
    device.services.recorder.backgroundLevelDb = -32;

    await device.startHuddle();
    await device.finishRound();

    expect(device.uploadCount).toBe(0);
  });

  test('assembles a long speech from its chunks in order', async () => {
    const device = await startListening({ openMic: true });
    const speech = `${Array.from({ length: 60 }, (_, index) => `word${index}`).join(' ')}.`;

    await device.say(speech);
    await device.finishRound();

    expect(device.uploadCount).toBeGreaterThanOrEqual(4);
    expect(device.userTexts).toEqual([TOPIC, speech]);
  });

  test('holds the reply and then drops it when the user goes on after an early end', async () => {
    const device = await startListening({ openMic: true });
    const playedCount = device.services.player.startedUrls.length;
    await server.holdModel();

    await device.say('That is one part.');
    void device.services.recorder.speak('And here is the rest of it.');
    await device.advance(200);
    await server.releaseModel();
    await device.waitUntil(() => device.services.player.openClipCount > 0);
    expect(device.services.player.startedUrls).toHaveLength(playedCount);

    await device.advanceUntil(() => device.userTexts.length === 3);
    // The answer to the second part may already follow.
    const { turns } = device.state;
    const index = turns.findIndex(turn => turn.text === 'That is one part.');
    expect(turns.slice(index, index + 2).map(turn => turn.speaker)).toEqual(['user', 'user']);
  });
});

describe('"Let me finish"', () => {
  async function startPitch() {
    const device = await startListening({ openMic: true });
    device.session.setManualEndOfTurn(true);
    await device.say('We sell bikes.');
    await device.advance(10_000);
    await device.say('They are fast.');
    return device;
  }

  test('holds the panel back until the user taps done', async () => {
    const device = await startPitch();

    device.session.setManualEndOfTurn(false);
    await device.finishRound();

    expect(device.userTexts).toEqual([TOPIC, 'We sell bikes. They are fast.']);
  });

  test('ends when the user says "I\'m done"', async () => {
    const device = await startPitch();

    await device.say("I'm done.");

    expect(device.userTexts).toEqual([TOPIC, 'We sell bikes. They are fast.']);
    expect(device.state.isManualEndOfTurn).toBe(false);
  });
});

describe('the draft', () => {
  test('appends a late chunk to an edit, and waits to be submitted', async () => {
    const device = await startListening({ openMic: true });
    await device.say('I would ask four');

    void device.services.recorder.speak('ninety.', 600);
    await device.advance(300);
    device.session.editDraft('I would ask for');
    await device.advance(5000);
    expect(device.state.draft).toMatchObject({ text: 'I would ask for ninety.', isHeld: true });

    device.session.submitDraft();
    await device.finishRound();
    expect(device.userTexts).toEqual([TOPIC, 'I would ask for ninety.']);
  });

  test('is not sent after it is discarded', async () => {
    const device = await startListening({ openMic: true });
    await device.say('Never mind the');

    device.session.discardDraft();
    await device.advance(5000);

    expect(await device.listServerUserTexts()).toEqual([TOPIC]);
  });
});

describe('"Ask"', () => {
  test('gives the next reply to the chosen advisor', async () => {
    const device = await startPlaying();

    device.session.askAdvisor('explorer');
    device.session.sendText('What else is there?');
    await device.waitUntil(() => device.state.activity.name === 'speaking');

    expect(device.state.activity).toMatchObject({ advisorId: 'explorer' });
    expect(device.state.askedAdvisorId).toBeNull();
  });

  test('gives the next reply to an advisor who is addressed by name', async () => {
    const device = await startListening({ openMic: true });

    await device.say('Nadia, what do you think?');
    await device.waitUntilPlaying();

    expect(device.state.activity).toMatchObject({ name: 'speaking', advisorId: 'humanist' });
  });
});
