import { Banner, space } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFailureCode } from '../../../api/apiError';
import { useUpdateUser } from '../../../api/user';
import { useLiveSession, useLiveState } from '../../hooks/useLiveState';
import { selectIsPanelBusy } from '../../liveSelectors';
import { ChipRow, RowChip } from './ChipRow';

/** Fits either label, so that the neighbouring chips stay under the thumb. */
const ROUND_CHIP_WIDTH = 107;

/** "Skip" while the panel has the floor, "Keep going" while it is silent. */
export function RoundChip() {
  const { t } = useTranslation();
  const session = useLiveSession();
  const isPanelBusy = useLiveState(selectIsPanelBusy);
  return (
    <RowChip
      label={t(isPanelBusy ? 'live.controls.skip' : 'live.controls.keepGoing')}
      icon={isPanelBusy ? 'skip-next' : 'fast-forward-outline'}
      onPress={() => (isPanelBusy ? session.skipAdvisor() : session.continueRound())}
      minWidth={ROUND_CHIP_WIDTH}
    />
  );
}

export function HuddleChips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { huddleId } = useLiveSession();
  const isOpenMic = useLiveState(state => state.isOpenMic);
  const canTalk = useLiveState(state => !state.textOnlyReason);
  const updateUser = useUpdateUser();

  return (
    <>
      {updateUser.isError && (
        <Banner
          tone="danger"
          message={t(`errors.${getFailureCode(updateUser.error)}`)}
          action={{ label: t('common.close'), onPress: updateUser.reset }}
          style={styles.error}
        />
      )}
      <ChipRow>
        {canTalk && (
          <RowChip
            role="switch"
            label={t('live.controls.openMic')}
            icon="access-point"
            isSelected={isOpenMic}
            onPress={() => updateUser.mutate({ settings: { openMic: !isOpenMic } })}
          />
        )}
        <RoundChip />
        {canTalk && (
          <RowChip
            label={t('live.controls.car')}
            accessibilityLabel={t('car.title')}
            icon="car-outline"
            onPress={() => navigation.navigate('CarAudio', { huddleId })}
          />
        )}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: space.md, marginTop: space.xs },
});
