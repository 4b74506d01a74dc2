import type { DiscussionPoint } from '@quintet/contracts';
import { AdvisorAvatar, Chip, ListGroup, SectionLabel, Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface DiscussionPointsProps {
  title: string;
  points: readonly DiscussionPoint[];
  onTurnPress: (turnId: string) => void;
}

/** Renders nothing without points. Each point links to the turns in which it came up. */
export function DiscussionPoints({ title, points, onTurnPress }: DiscussionPointsProps) {
  const { t } = useTranslation();
  if (points.length === 0) return null;

  function renderTurnLink(point: DiscussionPoint, turnId: string, index: number) {
    const advisorId = point.advisorIds[index];
    if (!advisorId) return null;
    const name = t(`advisors.${advisorId}.name`);
    return (
      <Chip
        key={turnId}
        label={name}
        accessibilityLabel={t('detail.perspectives.turnLinkLabel', { name })}
        leading={<AdvisorAvatar advisorId={advisorId} size={24} />}
        trailingIcon="chevron-right"
        onPress={() => onTurnPress(turnId)}
        style={styles.link}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {points.map((point, pointIndex) => (
          <View key={pointIndex} style={styles.point}>
            <Text selectable>{point.text}</Text>
            <View style={styles.links}>
              {point.turnIds.map((turnId, index) => renderTurnLink(point, turnId, index))}
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.md },
  point: { gap: space.md, padding: space.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { paddingLeft: 10, paddingRight: space.sm },
});
