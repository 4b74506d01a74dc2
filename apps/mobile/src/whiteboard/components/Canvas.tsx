import { radius, space, Text, useTheme, whiteboardColors } from '@quintet/design';
import { useMemo, useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import type { Ink, Size, Stroke } from '../drawing';
import { getFitScale } from '../geometry';
import { PenLayer } from './PenLayer';
import { StrokeLayer } from './StrokeLayer';

const GRID_SPACING = 22;

/** Lies above the strokes, so that the eraser leaves it. Translucent dots vanish on ink. */
function DotGrid({ size }: { size: Size }) {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="dots" width={GRID_SPACING} height={GRID_SPACING} patternUnits="userSpaceOnUse">
          <Circle
            cx={GRID_SPACING / 2}
            cy={GRID_SPACING / 2}
            r={1}
            fill={whiteboardColors.black}
            fillOpacity={0.16}
          />
        </Pattern>
      </Defs>
      <Rect {...size} fill="url(#dots)" />
    </Svg>
  );
}

function EmptyHint() {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <Text variant="heading" isCentered style={styles.hintText}>
        {t('attachments.whiteboard.emptyTitle')}
      </Text>
      <Text variant="small" isCentered style={styles.hintText}>
        {t('attachments.whiteboard.emptyMessage')}
      </Text>
    </View>
  );
}

interface CanvasProps {
  strokes: readonly Stroke[];
  ink: Ink;
  isEnabled: boolean;
  /** The finished strokes on white, without the grid. */
  paperRef: Ref<ComponentRef<typeof View>>;
  onStroke: (stroke: Stroke) => void;
}

export function Canvas({ strokes, ink, isEnabled, paperRef, onStroke }: CanvasProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  const [isTouched, setIsTouched] = useState(false);
  const scale = useMemo(() => (size ? getFitScale(strokes, size) : 1), [strokes, size]);

  return (
    <View style={[styles.frame, { borderColor: colors.border }]}>
      <View
        accessible
        role="img"
        aria-label={t('attachments.whiteboard.canvas', { count: strokes.length })}
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser reports no size while another screen is in front.
          if (layout.width > 0 && layout.height > 0)
            setSize({ width: layout.width, height: layout.height });
        }}
        style={styles.paper}
      >
        <View ref={paperRef} collapsable={false} style={styles.paper}>
          {size && <StrokeLayer strokes={strokes} size={size} scale={scale} />}
        </View>
        {size && <DotGrid size={size} />}
        {strokes.length === 0 && !isTouched && <EmptyHint />}
        {size && (
          <PenLayer
            ink={ink}
            size={size}
            scale={scale}
            isEnabled={isEnabled}
            onStrokeStart={() => setIsTouched(true)}
            onStrokeEnd={onStroke}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  paper: { flex: 1, backgroundColor: whiteboardColors.paper },
  hint: { position: 'absolute', inset: space.xl, justifyContent: 'center', gap: space.xs },
  hintText: { color: whiteboardColors.black, opacity: 0.62 },
});
