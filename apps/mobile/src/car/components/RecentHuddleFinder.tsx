import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/apiError';
import { useHuddleList } from '../../api/huddles';
import { CarButton } from './CarButton';
import { CarLayout } from './CarLayout';
import { CarLoadFailure } from './CarLoadFailure';

/** Calls `onFound` with the most recently active huddle, or shows why there is none. */
export function RecentHuddleFinder({ onFound }: { onFound: (huddleId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: huddles, error, isFetching, isPaused, refetch } = useHuddleList();
  // A cached list can predate a huddle from another device, so a running refresh is awaited.
  const huddleId = isFetching ? undefined : huddles?.[0]?.id;

  useEffect(() => {
    if (huddleId) onFound(huddleId);
  }, [huddleId, onFound]);

  if (!huddles && !isFetching && (error || isPaused)) {
    return (
      <CarLoadFailure
        code={error ? getFailureCode(error) : 'network'}
        onRetry={() => void refetch()}
      />
    );
  }
  if (huddles?.length !== 0 || isFetching) {
    return (
      <CarLayout notice={{ icon: 'car-outline', title: t('car.finding') }}>
        <CarButton icon="play" label={t('common.loading')} isLoading disabled />
      </CarLayout>
    );
  }
  return (
    <CarLayout
      notice={{
        icon: 'car-outline',
        title: t('car.noHuddle.title'),
        message: t('car.noHuddle.message'),
      }}
      action={{
        icon: 'plus',
        label: t('common.newHuddle'),
        // Car Audio below Live Huddle would keep the huddle running after "Pause and leave".
        onPress: () => navigation.dispatch(StackActions.replace('NewHuddle')),
      }}
    />
  );
}
