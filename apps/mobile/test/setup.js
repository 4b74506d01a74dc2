import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// A query cache's garbage collection timer must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

// `findBy` and `waitFor` wait for a real server, possibly on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// A real server answers at any moment, so no test can wrap every update in `act`. Testing
// Library's own helpers still use it.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// react-native-modal uses InteractionManager, which React Native 0.86 reports with a long stack.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been')) logWarning(message, ...details);
};

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// iOS calls onDismiss once a modal is gone. The preset's mock never does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');
  function Modal(props) {
    const wasVisible = useRef(props.visible);
    useEffect(() => {
      if (wasVisible.current && !props.visible) props.onDismiss?.();
      wasVisible.current = props.visible;
    });
    return props.visible === false ? null : createElement('Modal', props);
  }
  return { __esModule: true, default: Modal };
});
