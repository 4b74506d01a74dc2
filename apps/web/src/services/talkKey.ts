import type { TalkKey } from '@quintet/mobile/src/services';
import { createSubscription } from './createSubscription';

const CONTROL_SELECTOR = 'a, button, select, [tabindex="0"][role]';

export function createTalkKey(): TalkKey {
  // A clicked button keeps the focus, but its user expects Space to talk, not to click it again.
  // Any key press makes the focus visible, so the state is read when the focus moves.
  let isFocusFromKeyboard = false;
  document.addEventListener('focusin', ({ target }) => {
    isFocusFromKeyboard = target instanceof Element && target.matches(':focus-visible');
  });

  function isKeyTakenBy(target: EventTarget | null): boolean {
    if (!(target instanceof Element)) return false;
    if (target.closest('[aria-modal="true"]')) return true;
    if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) {
      return target.value !== '';
    }
    return isFocusFromKeyboard && target.matches(CONTROL_SELECTOR);
  }

  return {
    subscribe: listener =>
      createSubscription(({ signal }) => {
        let isPressed = false;

        const setPressed = (isNowPressed: boolean) => {
          if (isPressed === isNowPressed) return;
          isPressed = isNowPressed;
          listener(isPressed);
        };
        const onKey = (event: KeyboardEvent) => {
          if (event.code !== 'Space') return;
          const isDown = event.type === 'keydown';
          const isShortcut = event.altKey || event.ctrlKey || event.metaKey || event.isComposing;
          const startsPress = isDown && !event.repeat && !isShortcut && !isKeyTakenBy(event.target);
          if (!isPressed && !startsPress) return;
          event.preventDefault();
          event.stopPropagation();
          setPressed(isDown);
        };

        window.addEventListener('keydown', onKey, { signal, capture: true });
        window.addEventListener('keyup', onKey, { signal, capture: true });
        // No keyup arrives after the window loses the focus.
        window.addEventListener('blur', () => setPressed(false), { signal });
      }),
  };
}
