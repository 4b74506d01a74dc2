import { Card, Icon } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function CarAudioButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      aria-label={t('huddles.carAudio')}
      onPress={() => navigation.navigate('CarAudio')}
      style={styles.button}
    >
      <Icon name="car-outline" color="textSecondary" size={24} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    padding: 0,
  },
});
