import { Banner, Button, Card, Skeleton, SkeletonGroup, space, Text } from '@quintet/design';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFailureCode } from '../../api/apiError';
import { useCreateGlassesCode } from '../../api/devices';
import { useCountdown } from '../../common/hooks/useCountdown';
import { formatElapsedTime } from '../../live/elapsedTime';
import { useServices } from '../../services/ServicesContext';

/** Requests a link code when it mounts, and shows it until it expires. */
export function GlassesCodeCard() {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const { mutate, data, error } = useCreateGlassesCode();
  const { remainingSeconds, start } = useCountdown();
  const createCode = useCallback(
    () => mutate(undefined, { onSuccess: code => start(code.expiresInSeconds) }),
    [mutate, start]
  );
  useEffect(createCode, [createCode]);

  if (error) {
    const action = { label: t('common.retry'), onPress: createCode };
    return <Banner tone="danger" message={t(`errors.${getFailureCode(error)}`)} action={action} />;
  }
  if (!data) {
    return (
      <SkeletonGroup label={t('common.loading')}>
        <Skeleton height={CARD_HEIGHT} />
      </SkeletonGroup>
    );
  }
  if (remainingSeconds === 0) {
    return (
      <Card style={styles.card}>
        <Text color="textSecondary">{t('settings.glassesCodeExpired')}</Text>
        <Button
          isCompact
          icon="refresh"
          label={t('settings.newGlassesCode')}
          onPress={createCode}
        />
      </Card>
    );
  }
  return (
    <Card isHighlighted style={styles.card}>
      <Text variant="bodyStrong" color="accent" isCentered selectable>
        {`${serverUrl}/glasses`}
      </Text>
      <Text variant="display" isTabular selectable maxFontSizeMultiplier={1} style={styles.code}>
        {data.code}
      </Text>
      <Text variant="meta" color="textMuted" isCentered isTabular>
        {t('settings.glassesCodeLifetime', { time: formatElapsedTime(remainingSeconds) })}
      </Text>
    </Card>
  );
}

const CARD_HEIGHT = 140;

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: space.md, minHeight: CARD_HEIGHT },
  code: { letterSpacing: 2 },
});
