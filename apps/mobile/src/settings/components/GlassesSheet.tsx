import { Button, Notice, Sheet } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '../../api/devices';
import { GlassesCodeCard } from './GlassesCodeCard';

function useGlassesCount(): number | undefined {
  return useDevices().data?.filter(device => device.kind === 'glasses').length;
}

function GlassesLinking({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const glassesCount = useGlassesCount() ?? 0;
  const [initialGlassesCount] = useState(glassesCount);

  if (glassesCount > initialGlassesCount) {
    return (
      <>
        <Notice
          icon="check-circle-outline"
          color="success"
          title={t('settings.glassesLinked')}
          message={t('settings.glassesLinkedHint')}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Notice
        icon="glasses"
        title={t('settings.linkGlasses')}
        message={t('settings.glassesSteps')}
      />
      <GlassesCodeCard />
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </>
  );
}

export function GlassesSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  // The devices load before the sheet opens, so that only new glasses count as linked.
  const hasLoadedDevices = useGlassesCount() !== undefined;
  return (
    <Sheet
      isVisible={isVisible && hasLoadedDevices}
      title={t('settings.linkGlasses')}
      isTitleHidden
      onClose={onClose}
    >
      <GlassesLinking onClose={onClose} />
    </Sheet>
  );
}
