import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../api/apiError';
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
      action={
        code === 'not_found'
          ? undefined
          : { icon: 'refresh', label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
