import { layout, space } from '@quintet/design';
import { StyleSheet } from 'react-native';

/** A list fills its screen, so that it also scrolls from the margins of the wide layout. */
export const listStyles = StyleSheet.create({
  screenContent: { maxWidth: '100%' },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.contentWidth,
    paddingHorizontal: layout.gutter,
    paddingBottom: space.lg,
  },
});
