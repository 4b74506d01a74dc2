import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { loadComposerText, saveComposerText } from '../composerStorage';

/** The huddle's typed but unsent text. It survives a pause, leaving the huddle and a restart. */
export function useComposerText(huddleId: string) {
  const { storage } = useServices();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    void loadComposerText(storage, huddleId).then(savedText =>
      setText(currentText => currentText ?? savedText)
    );
  }, [storage, huddleId]);

  function updateText(newText: string) {
    setText(newText);
    void saveComposerText(storage, huddleId, newText);
  }

  return { text: text ?? '', updateText };
}
