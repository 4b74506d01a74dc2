import { limits, type AdvisorId } from '@quintet/contracts';
import { AdvisorAvatar, Icon, ListGroup, ListRow, Sheet, Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { useAskToggle } from '../hooks/useAskToggle';

function AdvisorOption({ advisorId, onClose }: { advisorId: AdvisorId; onClose: () => void }) {
  const { t } = useTranslation();
  const { isAsked, toggleAsk } = useAskToggle(advisorId);
  return (
    <ListRow
      role="radio"
      aria-checked={isAsked}
      leading={<AdvisorAvatar advisorId={advisorId} />}
      title={
        <>
          {t(`advisors.${advisorId}.name`)}{' '}
          <Text variant="meta" color={advisorId}>
            {t(`advisors.${advisorId}.role`)}
          </Text>
        </>
      }
      subtitle={t(`advisors.${advisorId}.stance`)}
      trailing={isAsked && <Icon name="check" color="accent" />}
      onPress={() => {
        toggleAsk();
        onClose();
      }}
    />
  );
}

export function AskSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const title = t('live.ask.title');
  return (
    <Sheet isVisible={isVisible} title={title} closeLabel={t('common.close')} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={title}>
        {limits.AdvisorId.enum.map(advisorId => (
          <AdvisorOption key={advisorId} advisorId={advisorId} onClose={onClose} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
