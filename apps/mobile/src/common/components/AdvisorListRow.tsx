import type { AdvisorId } from '@quintet/contracts';
import { AdvisorAvatar, ListRow, Text, type ListRowProps } from '@quintet/design';
import { useTranslation } from 'react-i18next';

interface AdvisorListRowProps extends Omit<ListRowProps, 'leading' | 'title' | 'subtitle'> {
  advisorId: AdvisorId;
}

/** An advisor's icon, name, role and stance. */
export function AdvisorListRow({ advisorId, ...rowProps }: AdvisorListRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<AdvisorAvatar advisorId={advisorId} />}
      title={
        <>
          {t(`advisors.${advisorId}.name`)}{' '}
          <Text variant="smallStrong" color={advisorId}>
            {t(`advisors.${advisorId}.role`)}
          </Text>
        </>
      }
      subtitle={t(`advisors.${advisorId}.stance`)}
    />
  );
}
