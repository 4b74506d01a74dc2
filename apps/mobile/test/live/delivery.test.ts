import { watchDeletedHuddles } from '../../src/huddles/deletedHuddles';
import { setUpDevices } from './setUpDevices';
import { TOPIC, type TestDevice } from './testDevice';

const { server, createSecondDevice, startListening, startPlaying } = setUpDevices();

const CHUNK_ROUTE = { method: 'POST', path: '/audio$' } as const;
const TURN_ROUTE = { method: 'POST', path: '/turns$' } as const;

async function restartApp(device: TestDevice) {
  await device.quit();
  device.proxy.setMode('forward');
  await device.launch();
}

describe('a chunk', () => {
  test('is retried twice at once, and then waits on the device', async () => {
    const device = await startListening();
    await server.setFaults([{ ...CHUNK_ROUTE, status: 503 }]);

    await device.sayWithButton('Hello there');
    await device.advance(3000);

    expect(device.uploadCount).toBe(3);
    expect(device.state.draft).toMatchObject({ text: '', isWaitingToSend: true });
  });

  test('is retried after a timeout of 10 s', async () => {
    const device = await startListening();
    await server.setFaults([{ ...CHUNK_ROUTE, hang: true }]);
    device.waitsForRequests = false;
    await device.sayWithButton('Hello there');

    await device.advance(9500);
    expect(device.uploadCount).toBe(1);

    await device.advance(1500);
    expect(device.uploadCount).toBe(2);
  });

  test('gets its text after the transcriber recovers', async () => {
    const device = await startListening();
    await server.setFailures({ transcriber: true });
    await device.sayWithButton('Hello there');

    await server.setFailures({});
    await device.advanceUntil(() => device.userTexts.length === 2);

    expect(device.userTexts).toEqual([TOPIC, 'Hello there']);
  });

  test('that the server cannot read does not block the next one', async () => {
    const device = await startListening();
    await server.setFaults([{ ...CHUNK_ROUTE, count: 1, status: 415, code: 'unsupported_audio' }]);

    await device.sayWithButton('Unreadable');
    await device.sayWithButton('Readable');
    await device.finishRound();

    expect(device.userTexts).toEqual([TOPIC, 'Readable']);
  });

  test('recorded before End is transcribed, and stays as an unsent draft', async () => {
    const device = await startListening({ openMic: true });
    void device.services.recorder.speak('One last thing.');
    await device.advance(850);

    await device.session.end();
    await device.waitUntil(() => device.state.draft?.text);

    expect(device.state.draft).toMatchObject({ text: 'One last thing.', isHeld: true });
    expect(await device.listServerUserTexts()).toEqual([TOPIC]);
  });

  test('does not delay a typed turn while it waits', async () => {
    const device = await startListening();
    await server.setFaults([{ ...CHUNK_ROUTE, status: 503 }]);
    await device.sayWithButton('Spoken');

    device.session.sendText('Typed');
    await device.advance(50);

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'Typed']);
  });
});

describe('a queued turn', () => {
  test('is stored once although its response is lost', async () => {
    const device = await startListening();
    await server.setFaults([{ ...TURN_ROUTE, count: 1, dropResponse: true }]);

    device.session.sendText('Only once');
    await device.advance(5000);
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'Only once']);
    expect(device.state.queuedTurns).toEqual([]);
  });

  test('is delivered in order when the connection returns', async () => {
    const device = await startListening();
    await device.disconnect();
    device.session.sendText('First');
    device.session.sendText('Second');
    await device.sayWithButton('Third');

    await device.reconnect();
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'First', 'Second', 'Third']);
  });

  test('survives a restart, as does recorded audio', async () => {
    const device = await startListening();
    await device.disconnect();
    device.session.sendText('Typed');
    await device.sayWithButton('Spoken');

    await restartApp(device);
    await device.session.resume();
    await device.finishRound();

    expect(await device.listServerUserTexts()).toEqual([TOPIC, 'Typed', 'Spoken']);
    expect(device.services.storage.items.size).toBe(0);
    expect(device.services.files.fileCount).toBe(0);
  });

  test('becomes an unsent draft when another device has taken the huddle', async () => {
    const phone = await startListening();
    await phone.disconnect();
    phone.session.sendText('Too late');
    await (await createSecondDevice(phone)).session.resume();

    await phone.reconnect();
    await phone.waitUntil(() => phone.state.draft);
    await phone.session.resume();
    await phone.advance(5000);

    expect(phone.state.draft).toMatchObject({ text: 'Too late', isHeld: true });
    expect(await phone.listServerUserTexts()).toEqual([TOPIC]);
  });

  test('becomes an unsent draft after a restart if the huddle went on elsewhere', async () => {
    const phone = await startListening();
    await phone.disconnect();
    phone.session.sendText('Too late');
    await (await createSecondDevice(phone)).session.resume();

    await restartApp(phone);
    await phone.session.resume();

    expect(phone.state.draft).toMatchObject({ text: 'Too late', isHeld: true });
  });

  test('moves to a second tab that shares the storage, and leaves the first', async () => {
    const firstTab = await startListening();
    await firstTab.disconnect();
    firstTab.session.sendText('Shared');
    const secondTab = await createSecondDevice(firstTab);
    secondTab.services.storage = firstTab.services.storage;
    secondTab.createSession();

    await secondTab.session.resume();
    await secondTab.finishRound();
    await firstTab.reconnect();
    await firstTab.waitUntil(() => firstTab.state.queuedTurns.length === 0);

    expect(firstTab.state.draft).toBeNull();
    expect(await secondTab.listServerUserTexts()).toEqual([TOPIC, 'Shared']);
  });

  test('that the server refuses as invalid returns to the draft', async () => {
    const device = await startPlaying();

    device.session.sendText('x'.repeat(20_001));
    await device.waitUntil(() => device.state.draft);

    expect(device.state.draft!.text).toHaveLength(20_001);
    expect(device.state.queuedTurns).toEqual([]);
  });

  test('waits for Resume after a 402, which pauses with "out of credits"', async () => {
    const device = await startListening();
    await server.setFaults([{ ...TURN_ROUTE, count: 1, status: 402 }]);

    device.session.sendText('Worth a credit');
    await device.advance(50);
    expect(device.state.phase).toMatchObject({ name: 'paused', reason: 'out_of_credits' });

    await device.session.resume();
    await device.finishRound();
    expect(device.userTexts).toEqual([TOPIC, 'Worth a credit']);
  });
});

describe('deleting the huddle removes its unsent recording', () => {
  async function recordUnsentChunk() {
    const device = await startListening();
    await server.setFaults([{ ...CHUNK_ROUTE, status: 503 }]);
    await device.sayWithButton('Private');
    return device;
  }

  async function deleteHuddle(device: TestDevice) {
    await server.request('DELETE', `/huddles/${device.huddleId}`, { token: device.token });
    await device.waitUntil(() => device.services.files.fileCount === 0);
  }

  test('while the huddle is open', async () => {
    const device = await recordUnsentChunk();

    await deleteHuddle(device);

    expect(device.services.storage.items.size).toBe(0);
  });

  test('after it was closed', async () => {
    const device = await recordUnsentChunk();
    await device.session.close();
    watchDeletedHuddles(device.api, device.services);

    await deleteHuddle(device);

    expect(device.services.storage.items.size).toBe(0);
  });
});
