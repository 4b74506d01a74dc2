import type { Huddle } from '@quintet/contracts';
import { Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { OfflineBanner } from '../../../common/components/OfflineBanner';
import { useNow } from '../../../common/hooks/useNow';
import { formatDay } from '../../../common/relativeTime';
import { formatHuddleFacts } from '../../huddleFacts';
import { StatusLine } from '../StatusLine';

/** A longer title would fill a phone's screen in the title style. */
const LONG_TITLE_LENGTH = 60;

export function HuddleHeading({
  huddle,
  onLayout,
}: { huddle: Huddle } & Pick<ViewProps, 'onLayout'>) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View onLayout={onLayout} style={styles.heading}>
      <OfflineBanner detail={t('huddles.offlineNotice')} />
      <Text
        variant={huddle.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        headingLevel={1}
      >
        {huddle.title}
      </Text>
      <StatusLine
        status={huddle.status}
        facts={formatHuddleFacts(huddle, formatDay(huddle.lastActivityAt, now))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingBottom: space.md },
});
