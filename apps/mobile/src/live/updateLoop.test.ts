import { createUpdateLoop } from './updateLoop';

test('changes during an update cause one more update after it, and no nested one', () => {
  const events: string[] = [];
  const loop = createUpdateLoop(() => {
    events.push('begin');
    if (events.length === 1) {
      loop.run();
      loop.run();
    }
    events.push('end');
  });

  loop.start();
  loop.run();

  expect(events).toEqual(['begin', 'end', 'begin', 'end']);
});

test('a stopped loop runs no update', () => {
  const update = jest.fn();
  const loop = createUpdateLoop(update);

  loop.start();
  loop.stop();
  loop.run();

  expect(update).not.toHaveBeenCalled();
});
