import { Button, Notice, Sheet } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '../../api/devices';
import { GlassesCodeCard } from './GlassesCodeCard';

/** True once the account has more glasses than in the first list that loads after mounting. */
function useHasNewGlasses(): boolean {
  const { data: devices, isFetchedAfterMount } = useDevices();
  const [initialCount, setInitialCount] = useState<number | null>(null);
  if (!devices || !isFetchedAfterMount) return false;

  const glassesCount = devices.filter(device => device.kind === 'glasses').length;
  if (initialCount === null) setInitialCount(glassesCount);
  return glassesCount > (initialCount ?? glassesCount);
}

function GlassesLinking({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const hasNewGlasses = useHasNewGlasses();

  if (hasNewGlasses) {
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
  return (
    <Sheet isVisible={isVisible} title={t('settings.linkGlasses')} isTitleHidden onClose={onClose}>
      <GlassesLinking onClose={onClose} />
    </Sheet>
  );
}
