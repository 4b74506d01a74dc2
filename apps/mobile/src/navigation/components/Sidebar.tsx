import { Button, Icon, layout, radius, space, Text, Touchable, useTheme } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getOwningTab, TAB_ICONS, TAB_NAMES } from '../tabs';

const MAX_FONT_SCALE = 1.5;

/** Replaces the tab bar in the wide layout. */
export function Sidebar({ routeName }: { routeName: string | undefined }) {
  const { t } = useTranslation();
  const { colors, getTint } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function openNewHuddle() {
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'NewHuddle' }] });
  }

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { borderColor: colors.border, marginTop: insets.top, marginLeft: insets.left },
      ]}
    >
      <Text variant="heading" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Button
        label={t('common.newHuddle')}
        icon="plus"
        onPress={openNewHuddle}
        style={styles.button}
      />
      {TAB_NAMES.map(name => {
        const isCurrent = name === getOwningTab(routeName);
        const color = isCurrent ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="link"
            aria-label={t(`common.tabs.${name}`)}
            {...(isCurrent && { 'aria-current': 'page' })}
            onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
            style={[styles.link, isCurrent && { backgroundColor: getTint('accent') }]}
          >
            <Icon name={TAB_ICONS[name]} color={color} />
            <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 232, gap: space.xs, padding: space.lg, borderRightWidth: 1 },
  name: { marginTop: space.xs, marginBottom: space.md },
  button: { marginBottom: space.md, paddingHorizontal: space.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
});
