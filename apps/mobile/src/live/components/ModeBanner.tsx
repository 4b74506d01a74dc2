import { Banner, Button, Notice, Sheet } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/apiError';
import { useUpdateUser } from '../../api/user';
import { useServices } from '../../services/ServicesContext';
import { useLiveSession, useLiveState } from '../hooks/useLiveState';

/** A page cannot open the browser's settings, so there the link explains where they are. */
function MicrophoneDeniedBanner() {
  const { t } = useTranslation();
  const { openSettings } = useServices().permissions;
  const session = useLiveSession();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const closeHelp = () => setIsHelpVisible(false);

  return (
    <>
      <Banner
        icon="microphone-off"
        message={t('live.banners.microphone_denied')}
        action={{
          label: t('live.banners.settings'),
          onPress: () => (openSettings ? void openSettings() : setIsHelpVisible(true)),
        }}
      />
      <Sheet
        isVisible={isHelpVisible}
        title={t('live.microphoneHelp.title')}
        isTitleHidden
        onClose={closeHelp}
      >
        <Notice
          icon="microphone"
          title={t('live.microphoneHelp.title')}
          message={t('live.microphoneHelp.message')}
        />
        <Button
          label={t('common.retry')}
          onPress={() => {
            closeHelp();
            // The session asks for the microphone each time that it resumes.
            void session.pause().then(() => session.resume());
          }}
        />
        <Button variant="secondary" label={t('common.close')} onPress={closeHelp} />
      </Sheet>
    </>
  );
}

function TextOnlySettingBanner() {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  return (
    <Banner
      tone="neutral"
      icon="keyboard-outline"
      message={t('live.banners.setting')}
      detail={updateUser.error ? t(`errors.${getFailureCode(updateUser.error)}`) : undefined}
      action={{
        label: t('live.banners.turnOff'),
        onPress: () => updateUser.mutate({ settings: { textOnly: false } }),
      }}
    />
  );
}

/** Says why the microphone or the voices are not in use. */
export function ModeBanner() {
  const { t } = useTranslation();
  const textOnlyReason = useLiveState(state => state.textOnlyReason);
  const isVoiceAudible = useLiveState(state => state.isVoiceAudible);

  switch (textOnlyReason) {
    case 'microphone_denied':
      return <MicrophoneDeniedBanner />;
    case 'setting':
      return <TextOnlySettingBanner />;
    case 'no_transcription':
      return <Banner icon="microphone-off" message={t('live.banners.no_transcription')} />;
    case null:
      return isVoiceAudible ? null : (
        <Banner icon="volume-off" message={t('live.banners.noVoice')} />
      );
  }
}
