import { IconButton, layout, space, Text } from '@quintet/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../live/components/barFontScale';
import { CarButton, type CarButtonProps } from './CarButton';
import { CarNotice, type CarNoticeContent } from './CarNotice';
import { CarSpeaker } from './CarSpeaker';

const ACTION_HEIGHT = layout.carTouchTarget + space.lg;

export interface CarLayoutProps {
  title?: string;
  meter?: ReactNode;
  /** Why the huddle is not running. Without it the display shows who has the floor. */
  notice?: CarNoticeContent;
  /** One button below the notice, for a state that has no huddle to control. */
  action?: Pick<CarButtonProps, 'icon' | 'label' | 'onPress'>;
  /** The CarButtons. */
  children?: ReactNode;
}

/** The display stands above the controls in portrait, and beside them in landscape. */
export function CarLayout({ title, meter, notice, action, children }: CarLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const [displayHeight, setDisplayHeight] = useState(height / 3);
  const isLandscape = width > height;

  return (
    <View style={[styles.layout, isLandscape && styles.landscape]}>
      <View style={styles.display}>
        <View style={styles.header}>
          <IconButton icon="close" label={t('car.close')} onPress={() => navigation.goBack()} />
          <Text
            variant="bodyStrong"
            headingLevel={1}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title ?? t('car.title')}
          </Text>
          {meter}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          tabIndex={0}
          onLayout={event => setDisplayHeight(event.nativeEvent.layout.height)}
          contentContainerStyle={styles.displayContent}
        >
          {notice ? (
            <CarNotice {...notice} height={displayHeight - (action ? ACTION_HEIGHT : 0)} />
          ) : (
            <CarSpeaker height={displayHeight} />
          )}
          {action && (
            <View style={styles.action}>
              <CarButton {...action} isPrimary isInline />
            </View>
          )}
        </ScrollView>
      </View>
      {children && (
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  landscape: { flexDirection: 'row' },
  display: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingLeft: space.xs,
    paddingRight: layout.gutter,
  },
  title: { flex: 1, marginRight: space.sm },
  displayContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: space.sm,
  },
  action: { width: '100%', maxWidth: 360, height: ACTION_HEIGHT, paddingTop: space.lg },
  controls: { flex: 1.2, gap: space.md, padding: space.md, paddingTop: 0 },
  landscapeControls: { paddingTop: space.md, paddingLeft: 0 },
});
