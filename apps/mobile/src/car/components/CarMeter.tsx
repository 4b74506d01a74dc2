import { Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../../live/components/barFontScale';
import { useCredits } from '../../live/hooks/useCredits';
import { useElapsedTime } from '../../live/hooks/useElapsedTime';

export function CarMeter() {
  const { t } = useTranslation();
  const elapsedTime = useElapsedTime();
  const { balance, isLow } = useCredits();
  return (
    <Text
      role="timer"
      variant="meta"
      color={isLow ? 'warning' : 'textMuted'}
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {balance === undefined ? elapsedTime : t('car.meter', { elapsedTime, balance })}
    </Text>
  );
}
