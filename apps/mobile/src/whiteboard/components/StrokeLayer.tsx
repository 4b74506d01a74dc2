import { whiteboardColors } from '@quintet/design';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size, Stroke } from '../drawing';
import { createPathData } from '../geometry';

const PEN_WIDTH = 4;
const ERASER_WIDTH = 28;

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={createPathData(stroke.points)}
      fill="none"
      stroke={whiteboardColors[stroke.ink]}
      strokeWidth={stroke.ink === 'paper' ? ERASER_WIDTH : PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface StrokeLayerProps {
  strokes: readonly Stroke[];
  size: Size;
  scale: number;
}

export const StrokeLayer = memo(function StrokeLayer({ strokes, size, scale }: StrokeLayerProps) {
  return (
    <Svg
      {...size}
      viewBox={`0 0 ${size.width / scale} ${size.height / scale}`}
      style={StyleSheet.absoluteFill}
    >
      {strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
    </Svg>
  );
});
