import { Card, Skeleton, SkeletonGroup, Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/user';
import { formatCreditTime } from '../offers';

export function BalanceCard() {
  const { t } = useTranslation();
  const balance = useUser().data?.creditBalance;
  return (
    <Card style={styles.card}>
      {balance === undefined ? (
        <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
          <Skeleton width={88} height={52} />
          <Skeleton width={180} height={18} />
        </SkeletonGroup>
      ) : (
        <>
          <Text testID="balance" variant="hero" color="accent" isTabular>
            {balance}
          </Text>
          <Text variant="bodyStrong" isCentered>
            {t('credits.balance.summary', { count: balance, time: formatCreditTime(balance) })}
          </Text>
        </>
      )}
      <Text variant="meta" color="textMuted" isCentered>
        {t('credits.balance.neverExpire')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs, paddingBottom: 20 },
  skeleton: { alignItems: 'center', gap: space.md, paddingTop: 7 },
});
