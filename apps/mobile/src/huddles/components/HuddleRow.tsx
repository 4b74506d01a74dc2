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
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { useIsOnline } from '../../api/useIsOnline';
import { useOpenHuddle } from '../../live/hooks/useOpenHuddle';
import { formatDuration } from '../duration';
import type { OpenHuddleDialog } from '../hooks/useHuddleDialog';
import { joinFacts } from '../huddleFacts';
import { formatRelativeTime } from '../relativeTime';
import { StatusLine } from './StatusLine';
import { SwipeToDelete } from './SwipeToDelete';

interface HuddleRowProps {
  huddle: Huddle;
  now: number;
  openDialog: OpenHuddleDialog;
}

interface DetailLinkProps extends Omit<HuddleRowProps, 'now'> {
  facts: string;
  children: ReactNode;
}

/** Opens Huddle Detail. A screen reader also finds the swipe's action here. */
function DetailLink({ huddle, facts, openDialog, children }: DetailLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${huddle.title}, ${t(`huddles.status.${huddle.status}`)}, ${facts}`}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => openDialog(huddle, 'delete')}
      onPress={() => navigation.navigate('HuddleDetail', { huddleId: huddle.id })}
      onLongPress={() => openDialog(huddle, 'options')}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

function OptionsButton({ huddle, openDialog }: Omit<HuddleRowProps, 'now'>) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="dots-horizontal"
      color="textMuted"
      label={t('huddles.optionsLabel', { title: huddle.title })}
      onPress={() => openDialog(huddle, 'options')}
    />
  );
}

function ActiveCard({ huddle, now, openDialog }: HuddleRowProps) {
  const { t } = useTranslation();
  const { resumeHuddle } = useOpenHuddle();
  const isOnline = useIsOnline();
  const device = huddle.clientId === useApi().clientId ? 'current' : huddle.deviceKind;
  const facts = joinFacts([
    device && t(`huddles.devices.${device}`),
    formatRelativeTime(huddle.lastActivityAt, now),
  ]);

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.activeHead}>
        <DetailLink huddle={huddle} facts={facts} openDialog={openDialog}>
          <StatusLine status={huddle.status} facts={facts} />
          <Text variant="heading" numberOfLines={3}>
            {huddle.title}
          </Text>
        </DetailLink>
        <OptionsButton huddle={huddle} openDialog={openDialog} />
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
          onPress={() => resumeHuddle(huddle.id)}
          style={styles.resumeHere}
        />
      </View>
    </Card>
  );
}

function InactiveCard({ huddle, now, openDialog }: HuddleRowProps) {
  const { t } = useTranslation();
  const { resumeHuddle } = useOpenHuddle();
  const isOnline = useIsOnline();
  const isStacked = useIsLargeText();
  const facts = joinFacts([
    formatRelativeTime(huddle.lastActivityAt, now),
    huddle.secondsUsed > 0 && formatDuration(huddle.secondsUsed),
  ]);

  return (
    <Card style={[styles.card, !isStacked && styles.inlineCard]}>
      <DetailLink huddle={huddle} facts={facts} openDialog={openDialog}>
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
          onPress={() => resumeHuddle(huddle.id)}
        />
        <OptionsButton huddle={huddle} openDialog={openDialog} />
      </View>
    </Card>
  );
}

export const HuddleRow = memo(function HuddleRow(props: HuddleRowProps) {
  const { huddle, openDialog } = props;
  return (
    <SwipeToDelete onDelete={() => openDialog(huddle, 'delete')}>
      {huddle.status === 'active' ? <ActiveCard {...props} /> : <InactiveCard {...props} />}
    </SwipeToDelete>
  );
});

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
  panel: { flexDirection: 'row', flexGrow: 1000, gap: 2 },
  resumeHere: { flexGrow: 1, flexShrink: 1 },
});
