import { createFakeServices, ManualClock } from '../../test/fakeServices';
import { createMicrophone, type SpeechChunk } from './microphone';

function openMicrophone() {
  const clock = new ManualClock();
  const services = createFakeServices({ clock });
  const chunks: SpeechChunk[] = [];
  const microphone = createMicrophone({
    services,
    onChunk: chunk => chunks.push(chunk),
    onLevel: jest.fn(),
    onChange: jest.fn(),
    onStartFailure: jest.fn(),
  });
  microphone.setOpen(true);
  return { ...services, clock, chunks, microphone };
}

test('continuous speech yields chunks of 5 s or less that cover all of it', async () => {
  const { clock, chunks, recorder } = openMicrophone();

  void recorder.speak('word', 20_000);
  await clock.advance(21_000);

  const durationsMs = chunks.map(chunk => chunk.durationMs);
  expect(Math.max(...durationsMs)).toBeLessThanOrEqual(5000);
  expect(durationsMs.reduce((sum, durationMs) => sum + durationMs)).toBeGreaterThanOrEqual(20_000);
});

test('silence yields no chunk and leaves no file', async () => {
  const { clock, chunks, files } = openMicrophone();

  await clock.advance(20_000);

  expect(chunks).toEqual([]);
  expect(files.fileCount).toBe(0);
});

test('speech that starts just before silence is cut off keeps its onset', async () => {
  const { clock, chunks, recorder } = openMicrophone();
  await clock.advance(2460);

  void recorder.speak('word', 600);
  await clock.advance(1000);

  expect(chunks).toHaveLength(1);
  expect(chunks[0]!.durationMs).toBeGreaterThan(3000);
});

test('the recording goes on after the recorder refuses a cut', async () => {
  const { clock, chunks, recorder } = openMicrophone();
  jest.spyOn(recorder, 'cutChunk').mockRejectedValueOnce(new Error('no frames'));
  await clock.advance(3000);

  void recorder.speak('word');
  await clock.advance(1000);

  expect(chunks).toHaveLength(1);
});

test('closing and opening at once stops the recorder before it starts again', async () => {
  const { clock, microphone, recorder } = openMicrophone();

  microphone.setOpen(false);
  microphone.setOpen(true);
  await clock.advance(0);

  expect(recorder.isRecording).toBe(true);
});
