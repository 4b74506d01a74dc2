import {
  Card,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  Text,
  radius,
  space,
} from '@quintet/design';
import { useFocusEffect, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCreditHistory } from '../api/credits';
import { listStyles } from '../common/components/listStyles';
import { OfflineBanner } from '../common/components/OfflineBanner';
import { QueryFallback } from '../common/components/QueryFallback';
import { useNow } from '../common/hooks/useNow';
import { usePagedListProps } from '../common/hooks/usePagedListProps';
import { BalanceCard } from '../credits/components/BalanceCard';
import { HistoryRow } from '../credits/components/HistoryRow';
import { PurchaseConfirmation } from '../credits/components/PurchaseConfirmation';
import { PurchaseSection } from '../credits/components/PurchaseSection';
import { dismissPurchaseOutcome, usePurchaseOutcome } from '../credits/hooks/usePurchaseCommand';

const dismissOutcomeOnBlur = () => dismissPurchaseOutcome;

/** The Credits tab, and the `GetCredits` route on top of a screen that needs credits. */
export function CreditsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useRoute().name === 'GetCredits';
  const isFocused = useIsFocused();
  const now = useNow();
  const history = useCreditHistory(isFocused);
  const pagedListProps = usePagedListProps(history);
  const outcome = usePurchaseOutcome();
  const entries = history.data;
  useFocusEffect(dismissOutcomeOnBlur);

  const back = { label: t('common.back'), onPress: () => navigation.goBack() };
  const emptyHistory = entries ? (
    <Card>
      <Text variant="small" color="textMuted" isCentered>
        {t('credits.history.empty')}
      </Text>
    </Card>
  ) : (
    <QueryFallback
      query={history}
      errorTitle={t('credits.history.loadFailed')}
      skeleton={
        <SkeletonGroup label={t('common.loading')}>
          <Skeleton height={64} borderRadius={radius.md} />
        </SkeletonGroup>
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      contentStyle={listStyles.screenContent}
      hasTabBar={!isStacked}
      header={<ScreenHeader title={t('credits.title')} back={isStacked ? back : undefined} />}
    >
      <FlatList
        {...pagedListProps}
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <HistoryRow
            entry={item}
            now={now}
            isFirst={index === 0}
            isLast={item === entries?.at(-1)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OfflineBanner detail={t('credits.packs.offline')} />
            <BalanceCard />
            <PurchaseSection />
          </View>
        }
        ListEmptyComponent={emptyHistory}
        // Without purchases the list holds no control, and the keyboard must still scroll it.
        tabIndex={0}
        contentContainerStyle={listStyles.column}
      />
      {isFocused && outcome?.name === 'credited' && (
        <PurchaseConfirmation
          creditCount={outcome.creditCount}
          buttonLabel={isStacked ? t('credits.confirmation.continue') : t('common.done')}
          onHidden={() => {
            dismissPurchaseOutcome();
            if (isStacked) navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: space.md, paddingVertical: space.xs },
});
