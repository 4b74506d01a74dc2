import {
  Banner,
  Button,
  Card,
  Notice,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
  radius,
  space,
  type BannerProps,
} from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { QueryFallback } from '../../common/components/QueryFallback';
import { useOffers } from '../hooks/useOffers';
import {
  dismissPurchaseOutcome,
  usePurchaseCommand,
  usePurchaseOutcome,
  type PurchaseCommand,
} from '../hooks/usePurchaseCommand';
import type { PurchaseOutcome } from '../purchases';
import { OfferList } from './OfferList';

const OUTCOME_TONES: Record<Exclude<PurchaseOutcome['name'], 'credited'>, BannerProps['tone']> = {
  cancelled: 'neutral',
  paymentFailed: 'danger',
  unconfirmed: 'info',
  rejected: 'danger',
  nothingToRestore: 'success',
  restoreFailed: 'warning',
};

function OffersSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
      {[0, 1, 2].map(index => (
        <Card key={index} style={styles.skeletonCard}>
          <Skeleton width="35%" height={14} />
          <Skeleton width="55%" height={11} />
        </Card>
      ))}
      <Skeleton height={52} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

/** The packs, the Buy button, and the history's heading with Restore. */
export function PurchaseSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { offers, canRestore, ...offersQuery } = useOffers();
  const outcome = usePurchaseOutcome();
  const purchase = usePurchaseCommand();
  const runningCommand = purchase.isPending ? purchase.variables.name : null;

  function runCommand(command: PurchaseCommand) {
    if (purchase.isPending) return;
    dismissPurchaseOutcome();
    purchase.mutate(command);
  }

  const retryAction = { label: t('common.retry'), onPress: () => runCommand({ name: 'recover' }) };
  const outcomeBanner = outcome && outcome.name !== 'credited' && (
    <Banner
      tone={OUTCOME_TONES[outcome.name]}
      message={t(`credits.outcomes.${outcome.name}`)}
      action={outcome.name === 'unconfirmed' && isOnline ? retryAction : undefined}
    />
  );

  return (
    <>
      {!offers && (
        <QueryFallback
          query={offersQuery}
          errorTitle={t('credits.packs.loadFailed')}
          skeleton={<OffersSkeleton />}
        />
      )}
      {offers?.length === 0 && (
        <Card style={styles.unavailable}>
          <Notice
            icon="credit-card-off-outline"
            color="textSecondary"
            title={t('credits.packs.unavailableTitle')}
            message={t('credits.packs.unavailableMessage')}
          />
        </Card>
      )}
      {offers?.length ? (
        <OfferList
          offers={offers}
          isBuying={runningCommand === 'buy'}
          onBuy={packId => runCommand({ name: 'buy', packId })}
          notice={outcomeBanner}
        />
      ) : (
        outcomeBanner
      )}
      <View style={styles.historyHeading}>
        <SectionLabel>{t('credits.history.title')}</SectionLabel>
        {canRestore && (
          <Button
            label={t('credits.history.restore')}
            variant="text"
            isCompact
            isDisabled={!isOnline}
            isLoading={runningCommand === 'restore'}
            onPress={() => runCommand({ name: 'restore' })}
            style={styles.restore}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.sm },
  skeletonCard: { gap: space.sm },
  unavailable: { paddingVertical: space.xl },
  historyHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.xl,
    minHeight: 44,
  },
  restore: { flexShrink: 1, marginHorizontal: -space.md },
});
