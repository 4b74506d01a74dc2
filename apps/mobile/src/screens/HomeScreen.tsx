import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  space,
  useIsLargeText,
  useIsWide,
} from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { getFailureCode } from '../api/apiError';
import { useIsOnline } from '../api/useIsOnline';
import { listStyles } from '../common/components/listStyles';
import { OfflineBanner } from '../common/components/OfflineBanner';
import { QueryFallback } from '../common/components/QueryFallback';
import { useNow } from '../common/hooks/useNow';
import { usePagedListProps } from '../common/hooks/usePagedListProps';
import { BalanceChip } from '../credits/components/BalanceChip';
import { CarAudioButton } from '../huddles/components/home/CarAudioButton';
import { FirstHuddlePrompt } from '../huddles/components/home/FirstHuddlePrompt';
import { HuddleListSkeleton } from '../huddles/components/home/HuddleListSkeleton';
import { HuddleRow } from '../huddles/components/home/HuddleRow';
import { SearchField } from '../huddles/components/home/SearchField';
import { HuddleDialogs } from '../huddles/components/HuddleDialogs';
import { useHuddleDialog } from '../huddles/hooks/useHuddleDialog';
import { useHuddleSearch } from '../huddles/hooks/useHuddleSearch';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const { query, list, huddles } = useHuddleSearch(searchText);
  const pagedListProps = usePagedListProps(list);
  const { dialog, setDialog, openDialog } = useHuddleDialog();
  const hasNoHuddles = query === '' && huddles?.length === 0 && !list.hasNextPage;

  function renderEmptyList() {
    if (hasNoHuddles) return <FirstHuddlePrompt />;
    if (!huddles || list.isPlaceholderData || query === '') {
      const skeleton = <HuddleListSkeleton />;
      return (
        <QueryFallback query={list} errorTitle={t('huddles.loadFailed')} skeleton={skeleton} />
      );
    }
    const state = isOnline ? 'noResults' : 'noCachedResults';
    return (
      <EmptyState
        icon="magnify"
        color="textSecondary"
        title={t(`huddles.search.${state}.title`, { query })}
        message={t(`huddles.search.${state}.message`)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={listStyles.screenContent}
      hasTabBar
      header={
        <ScreenHeader title={t('huddles.title')} trailing={!isLargeText && <BalanceChip />} />
      }
      // The wide layout's sidebar and the empty state each have their own button.
      footer={
        !isWide &&
        !hasNoHuddles && (
          <Button
            label={t('common.newHuddle')}
            icon="plus"
            onPress={() => navigation.navigate('NewHuddle')}
          />
        )
      }
    >
      <FlatList
        {...pagedListProps}
        data={huddles}
        keyExtractor={huddle => huddle.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <HuddleRow huddle={item} now={now} openDialog={openDialog} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {isLargeText && (
              <View style={styles.toolbar}>
                <BalanceChip />
              </View>
            )}
            <OfflineBanner detail={t('huddles.offlineNotice')} />
            {isOnline && list.isRefetchError && (
              <Banner
                tone="warning"
                message={t(`errors.${getFailureCode(list.error)}`)}
                action={{ label: t('common.retry'), onPress: () => void list.refetch() }}
              />
            )}
            {!hasNoHuddles && (
              <View style={styles.toolbar}>
                <SearchField text={searchText} onTextChange={setSearchText} />
                <CarAudioButton />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyles.column}
      />
      <HuddleDialogs dialog={dialog} onDialogChange={setDialog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  listHeader: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  row: { paddingBottom: space.md },
});
