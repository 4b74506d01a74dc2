import { radius, Skeleton, SkeletonGroup, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function ListSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="30%" />
      <Skeleton height={192} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md },
});
