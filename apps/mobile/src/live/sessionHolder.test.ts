import type { LiveSession } from './liveSession';
import { createSessionHolder } from './sessionHolder';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function setUpHolder() {
  const finishClosing = new Map<string, () => void>();
  const openedIds: string[] = [];
  const holder = createSessionHolder(huddleId => {
    const close = () => new Promise<void>(resolve => finishClosing.set(huddleId, resolve));
    return { huddleId, close } as LiveSession;
  });
  const open = (huddleId: string) =>
    holder.openSession(huddleId, async () => void openedIds.push(huddleId));
  return { finishClosing, holder, open, openedIds };
}

test('opening the current huddle again keeps its session', () => {
  const { open } = setUpHolder();
  expect(open('first')).toBe(open('first'));
});

test('a session opens only after the previous one has released the microphone', async () => {
  const { finishClosing, open, openedIds } = setUpHolder();
  open('first');
  await flushPromises();

  open('second');
  await flushPromises();
  expect(openedIds).toEqual(['first']);

  finishClosing.get('first')?.();
  await flushPromises();
  expect(openedIds).toEqual(['first', 'second']);
});

test('a session that is closed while it waits never opens', async () => {
  const { holder, open, openedIds } = setUpHolder();

  open('first');
  holder.closeSession();
  await flushPromises();

  expect(openedIds).toEqual([]);
});
