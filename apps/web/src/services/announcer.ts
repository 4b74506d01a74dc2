import type { SpeechAnnouncer } from '@quintet/mobile/src/services';

export const announcer: SpeechAnnouncer = {
  speak: text =>
    new Promise(resolve => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = document.documentElement.lang;
      utterance.onend = () => resolve();
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};
