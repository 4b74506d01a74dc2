import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Ink, Point, Size, Stroke } from '../drawing';
import { appendPoint, toDrawingPoint } from '../geometry';
import { StrokeLayer } from './StrokeLayer';

interface PenLayerProps {
  ink: Ink;
  size: Size;
  scale: number;
  isEnabled: boolean;
  onStrokeStart: () => void;
  onStrokeEnd: (stroke: Stroke) => void;
}

/** Holds only the stroke in progress, so that a move redraws one path however many are finished. */
export function PenLayer(props: PenLayerProps) {
  const { ink, size, scale, isEnabled, onStrokeStart, onStrokeEnd } = props;
  const [points, setPoints] = useState<readonly Point[]>([]);
  // Several events can arrive between two renders.
  const latestPoints = useRef(points);

  const updatePoints = (nextPoints: readonly Point[]) => {
    latestPoints.current = nextPoints;
    setPoints(nextPoints);
  };
  const extendStroke = ({ x, y }: { x: number; y: number }) =>
    updatePoints(appendPoint(latestPoints.current, toDrawingPoint([x, y], size, scale)));
  const startStroke = (position: { x: number; y: number }) => {
    onStrokeStart();
    extendStroke(position);
  };
  const endStroke = () => {
    if (latestPoints.current.length > 0) onStrokeEnd({ ink, points: latestPoints.current });
    updatePoints([]);
  };

  const gesture = usePanGesture({
    testID: 'whiteboard-pen',
    enabled: isEnabled,
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: startStroke,
    onActivate: extendStroke,
    onUpdate: extendStroke,
    onFinalize: endStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.stroke}>
          <StrokeLayer strokes={[{ ink, points }]} size={size} scale={scale} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stroke: { flex: 1, pointerEvents: 'none' },
});
