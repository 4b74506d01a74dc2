import { limits, type AdvisorId } from '@quintet/contracts';
import { Icon, ListGroup, Sheet } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { AdvisorListRow } from '../../../common/components/AdvisorListRow';
import { useAskToggle } from '../../hooks/useAskToggle';

function AdvisorOption({ advisorId, onClose }: { advisorId: AdvisorId; onClose: () => void }) {
  const { isAsked, toggleAsk } = useAskToggle(advisorId);
  return (
    <AdvisorListRow
      advisorId={advisorId}
      role="radio"
      aria-checked={isAsked}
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
