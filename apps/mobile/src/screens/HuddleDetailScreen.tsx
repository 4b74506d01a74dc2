import type { Huddle } from '@quintet/contracts';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  radius,
  space,
  useIsWide,
} from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFailureCode } from '../api/apiError';
import { useHuddle } from '../api/huddles';
import { useTranscript } from '../api/turns';
import { useIsOnline } from '../api/useIsOnline';
import { listStyles } from '../common/components/listStyles';
import { QueryFallback } from '../common/components/QueryFallback';
import { HuddleSections } from '../huddles/components/detail/HuddleSections';
import { HuddleDialogs } from '../huddles/components/HuddleDialogs';
import { useHuddleDialog, type OpenHuddleDialog } from '../huddles/hooks/useHuddleDialog';
import { useHuddleExport } from '../huddles/hooks/useHuddleExport';
import { useOpenHuddle } from '../live/hooks/useOpenHuddle';
import type { ScreenProps } from '../navigation/routes';

interface LoadedDetailProps {
  huddle: Huddle;
  back: { label: string; onPress: () => void };
  openDialog: OpenHuddleDialog;
}

function LoadedDetail({ huddle, back, openDialog }: LoadedDetailProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const { resumeHuddle } = useOpenHuddle();
  const transcript = useTranscript(huddle.id);
  const huddleExport = useHuddleExport(huddle, transcript);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  const resumeButton = (
    <Button
      label={t(huddle.status === 'active' ? 'huddles.resumeHere' : 'huddles.resume')}
      icon="play"
      isCompact={isWide}
      isDisabled={!isOnline}
      onPress={() => resumeHuddle(huddle.id)}
      style={isWide && styles.headerButton}
    />
  );
  const actions = (
    <>
      <IconButton
        icon="export-variant"
        label={t('detail.export.action')}
        isLoading={huddleExport.isPending}
        onPress={() => huddleExport.mutate()}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('detail.options')}
        onPress={() => openDialog(huddle, 'options')}
      />
      {isWide && resumeButton}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      contentStyle={listStyles.screenContent}
      header={
        <ScreenHeader
          title={isHeadingHidden ? huddle.title : undefined}
          back={back}
          trailing={actions}
        />
      }
      footer={!isWide && resumeButton}
    >
      {huddleExport.isError && (
        <View style={styles.notice}>
          <Banner
            tone="danger"
            message={t('detail.export.failed')}
            action={{ label: t('common.close'), onPress: huddleExport.reset }}
          />
        </View>
      )}
      <HuddleSections
        huddle={huddle}
        transcript={transcript}
        onHeadingHiddenChange={setIsHeadingHidden}
      />
    </Screen>
  );
}

function DetailSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="80%" height={28} />
      <Skeleton width="55%" height={16} />
      <Skeleton height={50} borderRadius={radius.md} />
      <Skeleton height={120} borderRadius={radius.md} />
      <Skeleton height={120} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

export function HuddleDetailScreen({ navigation, route }: ScreenProps<'HuddleDetail'>) {
  const { t } = useTranslation();
  const query = useHuddle(route.params.huddleId);
  const { dialog, setDialog, openDialog } = useHuddleDialog();
  const back = { label: t('common.back'), onPress: () => navigation.goBack() };
  const showHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  // A link with a malformed id is refused as an invalid request.
  const isGone = ['not_found', 'invalid_request'].includes(getFailureCode(query.error));

  return (
    <>
      {query.data && !isGone ? (
        <LoadedDetail key={query.data.id} huddle={query.data} back={back} openDialog={openDialog} />
      ) : (
        <Screen header={<ScreenHeader title={t('detail.title')} back={back} />}>
          {/* Behind its own delete dialog the huddle is gone on purpose. */}
          {isGone && !dialog && (
            <EmptyState
              icon="trash-can-outline"
              color="textSecondary"
              title={t('detail.notFoundTitle')}
              message={t('detail.notFoundMessage')}
              action={{ label: t('detail.notFoundAction'), onPress: showHome }}
            />
          )}
          {!isGone && (
            <QueryFallback
              query={query}
              errorTitle={t('detail.loadFailed')}
              skeleton={<DetailSkeleton />}
            />
          )}
        </Screen>
      )}
      <HuddleDialogs dialog={dialog} onDialogChange={setDialog} onDeleted={showHome} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { ...listStyles.column, flexGrow: 0, paddingBottom: space.sm },
  headerButton: { marginHorizontal: space.sm },
  skeleton: { gap: space.md },
});
