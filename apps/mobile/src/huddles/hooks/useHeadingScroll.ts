import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Tracks how far a list's heading has scrolled, and reports when most of it is out of view. */
export function useHeadingScroll(onHiddenChange: (isHidden: boolean) => void) {
  const headingHeight = useRef(0);
  const offset = useRef(0);
  return {
    onHeadingLayout: (event: LayoutChangeEvent) => {
      headingHeight.current = event.nativeEvent.layout.height;
    },
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      offset.current = event.nativeEvent.contentOffset.y;
      onHiddenChange(offset.current > headingHeight.current / 2);
    },
    /** The offset that shows the start of the content without moving the heading. */
    getContentStart: () => Math.min(offset.current, headingHeight.current),
  };
}
