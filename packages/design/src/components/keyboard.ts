import { Platform } from 'react-native';

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** Returns View props that call `handlers[key]` when a key goes down in a browser. */
export function getKeyProps(handlers: Record<string, () => void>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyEvent) {
      const handleKey = handlers[event.key];
      if (!handleKey) return;
      event.preventDefault();
      handleKey();
    },
  };
}
