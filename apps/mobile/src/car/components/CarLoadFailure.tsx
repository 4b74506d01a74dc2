import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../api/apiError';
import { CarButton } from './CarButton';
import { CarLayout } from './CarLayout';

export function CarLoadFailure({ code, onRetry }: { code: FailureCode; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <CarLayout
      notice={{
        icon: 'alert-circle-outline',
        color: 'warning',
        title: t('live.loadFailed'),
        message: t(`errors.${code}`),
      }}
    >
      {code !== 'not_found' && (
        <CarButton isPrimary icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </CarLayout>
  );
}
