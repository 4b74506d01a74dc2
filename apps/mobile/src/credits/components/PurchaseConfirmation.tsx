import { Button, Notice, Sheet } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../api/user';

interface PurchaseConfirmationProps {
  creditCount: number;
  buttonLabel: string;
  /** Called after the closing animation. */
  onHidden: () => void;
}

export function PurchaseConfirmation({
  creditCount,
  buttonLabel,
  onHidden,
}: PurchaseConfirmationProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const balance = t('common.creditCount', { count: useUser().data?.creditBalance ?? creditCount });
  const title = t('credits.confirmation.title', { count: creditCount });
  const closeSheet = () => setIsVisible(false);

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isTitleHidden
      onClose={closeSheet}
      onHidden={onHidden}
    >
      <Notice
        icon="check"
        color="success"
        title={title}
        message={t('credits.confirmation.message', { balance })}
      />
      <Button label={buttonLabel} onPress={closeSheet} />
    </Sheet>
  );
}
