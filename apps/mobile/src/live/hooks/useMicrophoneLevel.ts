import { durationMs } from '@quintet/design';
import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useLiveSession } from './useLiveState';

/** The smoothed microphone level from 0 to 1. It changes without a render. */
export function useMicrophoneLevel(): SharedValue<number> {
  const { levelStore } = useLiveSession();
  const level = useSharedValue(0);
  useEffect(
    () =>
      levelStore.subscribe(value => level.set(withTiming(value, { duration: durationMs.fast }))),
    [level, levelStore]
  );
  return level;
}
