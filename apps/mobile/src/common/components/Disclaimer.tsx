import { Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="meta" color="textMuted" isCentered>
      {t('common.disclaimer')}
    </Text>
  );
}
