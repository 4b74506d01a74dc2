import type { Settings, SettingsUpdate } from '@quintet/contracts';
import { Banner, ListGroup, ListRow, SectionLabel, Switch } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../api/apiError';
import { useUpdateUser } from '../../api/user';
import { GlassesSheet } from './GlassesSheet';
import { VoiceSpeedRow } from './VoiceSpeedRow';

interface PreferenceSectionsProps {
  settings: Settings;
  isDisabled: boolean;
}

export function PreferenceSections({ settings, isDisabled }: PreferenceSectionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateUser();
  const [isLinkingGlasses, setIsLinkingGlasses] = useState(false);
  const saveSettings = (changes: SettingsUpdate) => update.mutate({ settings: changes });

  function saveGlassesLinked(glassesLinked: boolean) {
    update.mutate(
      { settings: { glassesLinked } },
      { onSuccess: () => setIsLinkingGlasses(glassesLinked) }
    );
  }

  return (
    <>
      {update.error && (
        <Banner
          tone="danger"
          message={t('settings.saveFailed')}
          detail={t(`errors.${getFailureCode(update.error)}`)}
        />
      )}
      <SectionLabel>{t('settings.voice')}</SectionLabel>
      <ListGroup>
        <VoiceSpeedRow
          savedSpeed={settings.voiceSpeed}
          isDisabled={isDisabled}
          onSave={voiceSpeed => saveSettings({ voiceSpeed })}
        />
        <Switch
          icon="access-point"
          label={t('settings.openMic')}
          subtitle={t('settings.openMicHint')}
          value={settings.openMic}
          isDisabled={isDisabled}
          onValueChange={openMic => saveSettings({ openMic })}
        />
        <Switch
          icon="keyboard-outline"
          label={t('settings.textOnly')}
          subtitle={t('settings.textOnlyHint')}
          value={settings.textOnly}
          isDisabled={isDisabled}
          onValueChange={textOnly => saveSettings({ textOnly })}
        />
      </ListGroup>

      <SectionLabel>{t('settings.devices')}</SectionLabel>
      <ListGroup>
        <Switch
          icon="glasses"
          label={t('settings.glasses')}
          subtitle={t('settings.glassesHint')}
          value={settings.glassesLinked}
          isDisabled={isDisabled}
          onValueChange={saveGlassesLinked}
        />
        {settings.glassesLinked && (
          <ListRow
            icon="link-variant"
            title={t('settings.linkGlasses')}
            hasChevron
            isDisabled={isDisabled}
            onPress={() => setIsLinkingGlasses(true)}
          />
        )}
        <ListRow
          icon="devices"
          title={t('settings.signedInDevices')}
          hasChevron
          onPress={() => navigation.navigate('Devices')}
        />
      </ListGroup>
      <GlassesSheet isVisible={isLinkingGlasses} onClose={() => setIsLinkingGlasses(false)} />
    </>
  );
}
