import { Icon, radius, space, Text, Touchable, useIsWide, useTheme } from '@quintet/design';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TAB_ICONS, TAB_NAMES } from '../tabs';

const MAX_FONT_SCALE = 1.5;

export function TabBar({ insets, navigation, state }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  if (isWide) return <View style={{ height: insets.bottom }} />;

  return (
    <View
      role="navigation"
      style={[styles.bar, { borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map(name => {
          const isSelected = name === state.routes[state.index]?.name;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]} />
              <Icon name={TAB_ICONS[name]} color={color} size={24} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: space.sm, outlineOffset: -3 },
  indicator: { width: 28, height: 2, marginBottom: space.xs, borderRadius: radius.full },
});
