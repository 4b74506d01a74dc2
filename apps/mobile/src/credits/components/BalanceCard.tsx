import { Card, Skeleton, SkeletonGroup, Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/user';
import { QueryFallback } from '../../common/components/QueryFallback';
import { formatCreditTime } from '../offers';

export function BalanceCard() {
  const { t } = useTranslation();
  const user = useUser();
  const balance = user.data?.creditBalance;

  if (balance === undefined) {
    const skeleton = (
      <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
        <Skeleton width={88} height={52} />
        <Skeleton width={180} height={18} />
        <Skeleton width={120} height={14} />
      </SkeletonGroup>
    );
    return (
      <Card style={styles.card}>
        <QueryFallback
          query={user}
          errorTitle={t('credits.balance.loadFailed')}
          skeleton={skeleton}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Text testID="balance" variant="hero" color="accent" isCentered isTabular>
        {balance}
      </Text>
      <Text variant="bodyStrong" isCentered>
        {t('credits.balance.summary', { count: balance, time: formatCreditTime(balance) })}
      </Text>
      <Text variant="meta" color="textMuted" isCentered>
        {t('credits.balance.neverExpire')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: 20 },
  skeleton: { alignItems: 'center', gap: space.md, paddingTop: 3 },
});
