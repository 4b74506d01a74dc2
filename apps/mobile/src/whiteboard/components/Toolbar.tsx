import {
  Card,
  Icon,
  layout,
  radius,
  space,
  Touchable,
  useTheme,
  whiteboardColors,
  type IconName,
} from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PEN_COLORS, type PenColor } from '../drawing';

export interface Tool {
  name: 'pen' | 'eraser';
  /** The pen keeps its colour while the eraser is in use. */
  color: PenColor;
}

const TOOLS: readonly (Tool['name'] & IconName)[] = ['pen', 'eraser'];

export function Toolbar({ tool, onChange }: { tool: Tool; onChange: (tool: Tool) => void }) {
  const { t } = useTranslation();
  const { colors, getTint, isDark } = useTheme();

  return (
    <Card style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('attachments.whiteboard.tool')} style={styles.tools}>
        {TOOLS.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`attachments.whiteboard.${name}`)}
            aria-checked={tool.name === name}
            onPress={() => onChange({ ...tool, name })}
            style={[styles.option, tool.name === name && { backgroundColor: getTint('accent') }]}
          >
            <Icon name={name} color={tool.name === name ? 'accent' : 'textSecondary'} />
          </Touchable>
        ))}
      </View>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <View role="radiogroup" aria-label={t('attachments.whiteboard.color')} style={styles.colors}>
        {PEN_COLORS.map(color => {
          const isSelected = tool.name === 'pen' && tool.color === color;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`attachments.whiteboard.colors.${color}`)}
              aria-checked={isSelected}
              onPress={() => onChange({ name: 'pen', color })}
              style={styles.option}
            >
              {isSelected && <View style={[styles.ring, { borderColor: colors.accent }]} />}
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: whiteboardColors[color] },
                  isDark && styles.outlinedSwatch,
                ]}
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
  },
  tools: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
  colors: { flexGrow: 2, flexDirection: 'row', justifyContent: 'space-evenly' },
  divider: { width: 1, height: 28, marginHorizontal: space.xs },
  option: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  ring: { position: 'absolute', inset: 2, borderWidth: 2, borderRadius: radius.full },
  swatch: { width: 28, height: 28, borderRadius: radius.full },
  outlinedSwatch: { borderWidth: 2, borderColor: whiteboardColors.paper },
});
