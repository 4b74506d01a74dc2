import { limits, type Goal } from '@quintet/contracts';
import { Chip, SectionLabel, Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface GoalPickerProps {
  goal: Goal | undefined;
  onGoalChange: (goal: Goal | undefined) => void;
}

/** Pressing the selected goal clears it, because the goal is optional. */
export function GoalPicker({ goal, onGoalChange }: GoalPickerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <SectionLabel>{t('huddles.form.goalTitle')}</SectionLabel>
      <View role="radiogroup" aria-label={t('huddles.form.goalTitle')} style={styles.chips}>
        {limits.Goal.enum.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`huddles.goals.${option}.name`)}
            isSelected={option === goal}
            onPress={() => onGoalChange(option === goal ? undefined : option)}
          />
        ))}
      </View>
      <Text variant="meta" color="textMuted" aria-live="polite">
        {goal ? t(`huddles.goals.${goal}.hint`) : t('huddles.form.goalHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
