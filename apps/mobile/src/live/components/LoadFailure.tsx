import { EmptyState, ErrorState } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { FailureCode } from '../../api/apiError';

export function LoadFailure({ code, onRetry }: { code: FailureCode; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = { title: t('live.loadFailed'), message: t(`errors.${code}`) };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {code === 'not_found' ? (
        <EmptyState
          {...texts}
          icon="forum-outline"
          action={{
            label: t('live.backToHuddles'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
          }}
        />
      ) : (
        <ErrorState {...texts} retryLabel={t('common.retry')} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
