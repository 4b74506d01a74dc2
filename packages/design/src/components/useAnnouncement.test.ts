import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'] as const)('the screen reader on %s gets the text', platform => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderHook(() => useAnnouncement('Your turn'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Your turn', {
    queue: true,
  });
});
