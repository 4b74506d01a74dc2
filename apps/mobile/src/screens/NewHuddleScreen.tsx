import { limits } from '@quintet/contracts';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  Text,
  TextField,
  space,
  useIsLargeText,
  useIsWide,
} from '@quintet/design';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { getFailureCode } from '../api/apiError';
import { useIsOnline } from '../api/useIsOnline';
import { useUser } from '../api/user';
import { AttachmentDraftField } from '../attachments/components/AttachmentDraftField';
import { DraftFailureBanner } from '../attachments/components/DraftFailureBanner';
import { useAttachmentDraft } from '../attachments/hooks/useAttachmentDraft';
import { OfflineBanner } from '../common/components/OfflineBanner';
import { GoalPicker } from '../huddles/components/GoalPicker';
import { PanelList } from '../huddles/components/PanelList';
import { useHuddleDraft } from '../huddles/hooks/useHuddleDraft';
import { useStartHuddle } from '../huddles/hooks/useStartHuddle';
import { countCharacters, validateLength } from '../huddles/textLength';
import type { ScreenProps } from '../navigation/routes';

export function NewHuddleScreen({ navigation, route: { params } }: ScreenProps<'NewHuddle'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const isWide = useIsWide();
  const balance = useUser().data?.creditBalance;
  const { draft, updateDraft } = useHuddleDraft(
    // The parameters can come from a link, so the goal may be any string.
    params?.topic
      ? { topic: params.topic, goal: limits.Goal.enum.find(goal => goal === params.goal) }
      : null
  );
  const attachments = useAttachmentDraft();
  const start = useStartHuddle();
  const topicInput = useRef<TextInput>(null);
  const [hasPressedStart, setHasPressedStart] = useState(false);

  const lengthError = validateLength(draft.topic, limits.Topic);
  const visibleError = hasPressedStart || lengthError === 'tooLong' ? lengthError : null;
  const failureCode = start.error && getFailureCode(start.error);

  function startHuddle() {
    setHasPressedStart(true);
    if (lengthError) return topicInput.current?.focus();
    if (balance === 0) return navigation.navigate('GetCredits');
    start.mutate({
      topic: draft.topic.trim(),
      goal: draft.goal,
      uploadFiles: attachments.fileCount > 0 ? attachments.uploadAll : null,
    });
  }

  const costNote = (
    <Text variant="meta" color="textMuted" isCentered>
      {balance === undefined ? t('huddles.form.rate') : t('huddles.form.cost', { count: balance })}
    </Text>
  );

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t('common.newHuddle')}
          back={{ icon: 'close', label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      }
      footer={
        <>
          <DraftFailureBanner draft={attachments} />
          {isOnline && failureCode && failureCode !== 'out_of_credits' && (
            <Banner tone="danger" message={t(`errors.${failureCode}`)} />
          )}
          <Button
            label={t('huddles.form.start')}
            icon="microphone"
            isDimmed={balance === 0}
            isDisabled={!isOnline}
            isLoading={start.isPending}
            onPress={startHuddle}
          />
          {!isLargeText && costNote}
        </>
      }
    >
      <OfflineBanner detail={t('huddles.form.offline')} />
      <TextField
        ref={topicInput}
        label={t('huddles.form.topicLabel')}
        placeholder={t('huddles.form.topicPlaceholder')}
        value={draft.topic}
        error={visibleError && t(`huddles.form.${visibleError}`, limits.Topic)}
        counter={`${countCharacters(draft.topic)} / ${limits.Topic.maxLength}`}
        // On a phone the keyboard would hide the goals and the panel.
        autoFocus={isWide}
        multiline
        readOnly={start.isPending}
        onChangeText={topic => updateDraft({ topic })}
      />
      <GoalPicker goal={draft.goal} onGoalChange={goal => updateDraft({ goal })} />
      <AttachmentDraftField draft={attachments} />
      <PanelList />
      {isLargeText && costNote}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
});
