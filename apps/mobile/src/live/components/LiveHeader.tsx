import { IconButton, layout, radius, space, Text, Touchable, useTheme } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCredits } from '../hooks/useCredits';
import { useElapsedTime } from '../hooks/useElapsedTime';
import { useLiveSession, useLiveState } from '../hooks/useLiveState';
import { selectIsActive } from '../liveSelectors';
import { MAX_BAR_FONT_SCALE } from './barFontScale';

function Meter() {
  const { t } = useTranslation();
  const elapsedTime = useElapsedTime();
  const { balance, isLow } = useCredits();
  const textProps = { variant: 'meta', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

  return (
    <Text {...textProps} color="textMuted" role="timer">
      <Text {...textProps} color="textMuted" isTabular>
        {elapsedTime}
      </Text>
      {balance !== undefined && (
        <>
          {' · '}
          <Text {...textProps} color={isLow ? 'warning' : 'textMuted'}>
            {t('live.creditsLeft', { count: balance })}
          </Text>
        </>
      )}
    </Text>
  );
}

function EndButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { getTint } = useTheme();
  return (
    <Touchable
      aria-label={t('live.end')}
      onPress={onPress}
      style={[styles.end, { backgroundColor: getTint('danger') }]}
    >
      <Text variant="smallStrong" color="danger" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('live.end')}
      </Text>
    </Touchable>
  );
}

export function LiveHeader({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useLiveSession();
  const title = useLiveState(state => state.huddle?.title);
  const isActive = useLiveState(selectIsActive);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t(isActive ? 'live.leave' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          variant="bodyStrong"
          headingLevel={1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title ?? t('live.title')}
        </Text>
        {title !== undefined && <Meter />}
      </View>
      {isActive && (
        <>
          <IconButton
            icon="pause"
            label={t('live.pause')}
            variant="raised"
            onPress={() => void session.pause()}
          />
          <EndButton onPress={onEnd} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  titles: { flex: 1 },
  end: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    height: layout.touchTarget,
    marginLeft: 2,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
});
