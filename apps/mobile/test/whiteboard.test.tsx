import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import type { Stroke } from '../src/whiteboard/drawing';
import * as drawingStorage from '../src/whiteboard/drawingStorage';
import * as geometry from '../src/whiteboard/geometry';
import { setUpTestServer } from './renderApp';
import { openLiveHuddle, pressButton } from './steps';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

async function openWhiteboard() {
  await pressButton('Whiteboard');
  const canvas = await screen.findByLabelText(/^Drawing with/);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 360, height: 560 } } });
  // Lets the saved drawing load, which enables the pen.
  await act(async () => {});
}

function startStroke() {
  const pen = createGestureController('whiteboard-pen');
  act(() => {
    pen.begin({ x: 20, y: 20 });
    pen.activate({ x: 40, y: 60 });
  });
  return pen;
}

function drawStroke() {
  const pen = startStroke();
  act(() => pen.end());
}

test('acceptance check 8: a shared drawing appears and the next advisor turn refers to it', async () => {
  const { services, listAttachments } = await openLiveHuddle(server);
  const capturePng = services.viewCapture.capturePng;
  let capturedPaths: string[] = [];
  services.viewCapture.capturePng = (view, name) => {
    const paper = screen.UNSAFE_root.find(node => node.instance === view.current);
    capturedPaths = paper.findAllByType(Path).map(({ props }) => props.d);
    return capturePng(view, name);
  };
  await openWhiteboard();
  drawStroke();

  await pressButton('Share to panel');

  expect(await screen.findByRole('button', { name: /^Whiteboard.png/ })).toBeOnTheScreen();
  expect((await screen.findAllByText(/I looked at your whiteboard/))[0]).toBeOnTheScreen();
  expect(capturedPaths).toEqual([expect.stringMatching(/^M20 20.*40 60$/)]);
  expect(await listAttachments()).toMatchObject([{ kind: 'whiteboard', mimeType: 'image/png' }]);
  expect((await server.getModelRequests()).flatMap(({ images }) => images)).not.toEqual([]);
});

test('a failed share keeps the drawing and says why', async () => {
  await openLiveHuddle(server);
  await server.setFaults([{ method: 'POST', path: '/attachments$', drop: true }]);
  await openWhiteboard();
  drawStroke();

  await pressButton('Share to panel');

  expect(await screen.findByText(/^Can’t reach Quintet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Drawing with 1 stroke')).toBeOnTheScreen();
});

test('an undone stroke stays undone after leaving the screen', async () => {
  await openLiveHuddle(server);
  await openWhiteboard();
  drawStroke();
  drawStroke();
  await pressButton('Undo');

  await pressButton('Close');
  await openWhiteboard();

  expect(screen.getByLabelText('Drawing with 1 stroke')).toBeOnTheScreen();
});

test('with 500 strokes on the canvas a move computes one path', async () => {
  const strokes = Array.from({ length: 500 }, (_, y): Stroke => ({ ink: 'red', points: [[9, y]] }));
  jest.spyOn(drawingStorage, 'loadDrawing').mockResolvedValue(strokes);
  await openLiveHuddle(server);
  await openWhiteboard();
  await screen.findByLabelText('Drawing with 500 strokes');
  const pen = startStroke();
  const createPathData = jest.spyOn(geometry, 'createPathData');

  act(() => pen.update({ x: 80, y: 90 }));

  expect(createPathData).toHaveBeenCalledTimes(1);
});

test('without a vision model the Whiteboard says so before the first stroke', async () => {
  await server.setServices({ vision: false });
  await openLiveHuddle(server);

  await openWhiteboard();

  expect(await screen.findByText(/^This panel can’t see drawings/)).toBeOnTheScreen();
});
