import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../theme/tokens';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** The back or close button. Without it the title is large, as on a tab. */
  back?: Pick<IconButtonProps, 'label' | 'onPress'> & Partial<Pick<IconButtonProps, 'icon'>>;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, back, trailing }: ScreenHeaderProps) {
  return (
    <View style={[styles.header, back ? styles.stackedHeader : styles.tabHeader]}>
      {back && <IconButton icon="chevron-left" {...back} />}
      <View style={styles.title}>
        {title ? (
          <Text variant={back ? 'heading' : 'title'} headingLevel={1} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  stackedHeader: { minHeight: 60, paddingHorizontal: space.sm },
  tabHeader: { minHeight: 68, paddingHorizontal: layout.gutter },
  title: { flex: 1 },
});
