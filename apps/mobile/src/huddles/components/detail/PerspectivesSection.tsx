import { limits, type Huddle } from '@quintet/contracts';
import { AdvisorRing, Banner, EmptyState, ErrorState, Text } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../../api/apiError';
import { usePerspectives, useRetryPerspectives } from '../../../api/perspectives';
import { QueryFallback } from '../../../common/components/QueryFallback';
import { DiscussionPoints } from './DiscussionPoints';
import { PerspectiveCard } from './PerspectiveCard';

function Caption({ text }: { text: string }) {
  return (
    <Text variant="meta" color="textMuted" aria-live="polite">
      {text}
    </Text>
  );
}

function PendingCards({ isBeingWritten }: { isBeingWritten: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Caption text={t(`detail.perspectives.${isBeingWritten ? 'writing' : 'intro'}`)} />
      {limits.AdvisorId.enum.map(advisorId => (
        <PerspectiveCard key={advisorId} advisorId={advisorId} isBeingWritten={isBeingWritten} />
      ))}
    </>
  );
}

function SummaryFailure({ huddleId, isCompact }: { huddleId: string; isCompact: boolean }) {
  const { t } = useTranslation();
  const retry = useRetryPerspectives(huddleId);
  const title = t('detail.perspectives.failedTitle');
  const message = retry.error
    ? t(`errors.${getFailureCode(retry.error)}`)
    : t('detail.perspectives.failedMessage');
  const action = { label: t('detail.perspectives.retry'), onPress: () => retry.mutate() };

  if (isCompact) return <Banner tone="warning" message={title} detail={message} action={action} />;
  return (
    <ErrorState
      title={title}
      message={message}
      retryLabel={action.label}
      isRetrying={retry.isPending}
      onRetry={action.onPress}
    />
  );
}

interface PerspectivesSectionProps {
  huddle: Huddle;
  onTurnPress: (turnId: string) => void;
}

export function PerspectivesSection({ huddle, onTurnPress }: PerspectivesSectionProps) {
  const { t } = useTranslation();
  const query = usePerspectives(huddle);
  const hasFailed = huddle.summaryStatus === 'failed';

  if (huddle.summaryStatus === 'pending') return <PendingCards isBeingWritten />;
  if (huddle.summaryStatus === 'none') {
    return (
      <EmptyState
        picture={<AdvisorRing size={144} />}
        title={t('detail.perspectives.noneTitle')}
        message={t('detail.perspectives.noneMessage')}
      />
    );
  }
  if (!query.data?.summaries.length) {
    if (hasFailed) return <SummaryFailure huddleId={huddle.id} isCompact={false} />;
    return (
      <QueryFallback
        query={query}
        errorTitle={t('detail.perspectives.loadFailed')}
        skeleton={<PendingCards isBeingWritten={false} />}
      />
    );
  }

  const { summaries, disagreements, openQuestions } = query.data;
  const isOutdated = hasFailed || huddle.status !== 'ended';
  return (
    <>
      {hasFailed && <SummaryFailure huddleId={huddle.id} isCompact />}
      <Caption text={t(`detail.perspectives.${isOutdated ? 'outdated' : 'intro'}`)} />
      {summaries.map(summary => (
        <PerspectiveCard key={summary.advisorId} advisorId={summary.advisorId} summary={summary} />
      ))}
      <DiscussionPoints
        title={t('detail.perspectives.disagreements')}
        points={disagreements}
        onTurnPress={onTurnPress}
      />
      <DiscussionPoints
        title={t('detail.perspectives.openQuestions')}
        points={openQuestions}
        onTurnPress={onTurnPress}
      />
      <Caption text={t('common.disclaimer')} />
    </>
  );
}
