import type { Goal } from '@quintet/contracts';
import {
  AdvisorRing,
  EmptyState,
  ListGroup,
  ListRow,
  SectionLabel,
  space,
  type IconName,
} from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const STARTERS = [
  { name: 'pitch', goal: 'prepare', icon: 'presentation' },
  { name: 'negotiation', goal: 'prepare', icon: 'handshake-outline' },
  { name: 'idea', goal: 'learn', icon: 'school-outline' },
] as const satisfies { name: string; goal: Goal; icon: IconName }[];

/** Home for a user without huddles. */
export function FirstHuddlePrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.prompt}>
      <EmptyState
        picture={<AdvisorRing size={176} />}
        title={t('huddles.empty.title')}
        action={{
          label: t('common.newHuddle'),
          icon: 'plus',
          onPress: () => navigation.navigate('NewHuddle'),
        }}
        style={styles.emptyState}
      />
      <SectionLabel>{t('huddles.empty.startersTitle')}</SectionLabel>
      <ListGroup>
        {STARTERS.map(({ name, goal, icon }) => {
          const topic = t(`huddles.starters.${name}`);
          return (
            <ListRow
              key={name}
              title={topic}
              icon={icon}
              iconColor="accent"
              hasChevron
              onPress={() => navigation.navigate('NewHuddle', { topic, goal })}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, gap: space.md },
  emptyState: { paddingHorizontal: 0 },
});
