import { limits } from '@quintet/contracts';
import { IconButton, TextField } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface SearchFieldProps {
  text: string;
  onTextChange: (text: string) => void;
}

export function SearchField({ text, onTextChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('huddles.search.label')}
      placeholder={t('huddles.search.label')}
      isLabelHidden
      icon="magnify"
      value={text}
      maxLength={limits.SearchQuery.maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onTextChange}
      containerStyle={styles.field}
      trailing={
        text !== '' && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('huddles.search.clear')}
            onPress={() => onTextChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
