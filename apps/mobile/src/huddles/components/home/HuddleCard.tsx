import { limits, type Huddle } from '@quintet/contracts';
import {
  AdvisorAvatar,
  Button,
  Card,
  IconButton,
  Text,
  Touchable,
  radius,
  space,
  useIsLargeText,
} from '@quintet/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../../api/ApiContext';
import { useIsOnline } from '../../../api/useIsOnline';
import { formatRelativeTime } from '../../../common/relativeTime';
import { formatDuration } from '../../duration';
import { joinFacts } from '../../huddleFacts';
import { StatusLine } from '../StatusLine';

export type HuddleAction = 'open' | 'resume' | 'options' | 'delete';

interface HuddleCardProps {
  huddle: Huddle;
  now: number;
  onAction: (action: HuddleAction) => void;
}

interface DetailLinkProps extends HuddleCardProps {
  facts: string;
  children: ReactNode;
}

/** Opens Huddle Detail. A screen reader also finds the swipe's action here. */
function DetailLink({ huddle, facts, onAction, children }: DetailLinkProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${huddle.title}, ${t(`huddles.status.${huddle.status}`)}, ${facts}`}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => onAction('delete')}
      onPress={() => onAction('open')}
      onLongPress={() => onAction('options')}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

function OptionsButton({ huddle, onAction }: HuddleCardProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="dots-horizontal"
      color="textMuted"
      label={t('huddles.optionsLabel', { title: huddle.title })}
      onPress={() => onAction('options')}
    />
  );
}

function ActiveCard(props: HuddleCardProps) {
  const { huddle, now, onAction } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const device = huddle.clientId === useApi().clientId ? 'current' : huddle.deviceKind;
  const facts = joinFacts([
    device && t(`huddles.devices.${device}`),
    formatRelativeTime(huddle.lastActivityAt, now),
  ]);

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.activeHead}>
        <DetailLink {...props} facts={facts}>
          <StatusLine status={huddle.status} facts={facts} />
          <Text variant="heading" numberOfLines={3}>
            {huddle.title}
          </Text>
        </DetailLink>
        <OptionsButton {...props} />
      </View>
      <View style={styles.activeFoot}>
        <View style={styles.panel}>
          {limits.AdvisorId.enum.map(advisorId => (
            <AdvisorAvatar key={advisorId} advisorId={advisorId} size={28} />
          ))}
        </View>
        <Button
          label={t('huddles.resumeHere')}
          accessibilityLabel={t('huddles.resumeHereLabel', { title: huddle.title })}
          icon="play"
          variant="secondary"
          color="accent"
          isCompact
          isDisabled={!isOnline}
          onPress={() => onAction('resume')}
          style={styles.resumeHere}
        />
      </View>
    </Card>
  );
}

function InactiveCard(props: HuddleCardProps) {
  const { huddle, now, onAction } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isStacked = useIsLargeText();
  const facts = joinFacts([formatRelativeTime(huddle.lastActivityAt, now), formatDuration(huddle)]);

  return (
    <Card style={[styles.card, !isStacked && styles.inlineCard]}>
      <DetailLink {...props} facts={facts}>
        <Text variant="bodyStrong" numberOfLines={isStacked ? 4 : 2}>
          {huddle.title}
        </Text>
        <StatusLine status={huddle.status} facts={facts} />
      </DetailLink>
      <View style={[styles.actions, isStacked && styles.stackedActions]}>
        <IconButton
          icon="play"
          variant="raised"
          color="accent"
          label={t('huddles.resumeLabel', { title: huddle.title })}
          isDisabled={!isOnline}
          onPress={() => onAction('resume')}
        />
        <OptionsButton {...props} />
      </View>
    </Card>
  );
}

export function HuddleCard(props: HuddleCardProps) {
  return props.huddle.status === 'active' ? <ActiveCard {...props} /> : <InactiveCard {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 6,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.sm,
    outlineOffset: 0,
  },
  actions: { flexDirection: 'row' },
  stackedActions: { justifyContent: 'flex-end', paddingBottom: space.sm },
  activeHead: { flexDirection: 'row', alignItems: 'flex-start' },
  activeFoot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
  // The button takes its row's free space only once it has wrapped onto a row of its own.
  panel: { flexDirection: 'row', flexGrow: 1000, gap: 2 },
  resumeHere: { flexGrow: 1, flexShrink: 1 },
});
