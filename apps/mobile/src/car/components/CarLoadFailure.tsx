import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../api/apiError';
import { CarButton } from './CarButton';
import { CarLayout } from './CarLayout';
import { CarMessage } from './CarMessage';

export function CarLoadFailure({ code, onRetry }: { code: FailureCode; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <CarLayout
      renderDisplay={height => (
        <CarMessage
          height={height}
          icon="alert-circle-outline"
          color="warning"
          title={t('live.loadFailed')}
          message={t(`errors.${code}`)}
        />
      )}
    >
      {code !== 'not_found' && (
        <CarButton isPrimary icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </CarLayout>
  );
}
