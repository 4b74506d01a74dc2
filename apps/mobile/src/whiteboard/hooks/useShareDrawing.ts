import { useMutation } from '@tanstack/react-query';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useAttachmentClient } from '../../api/attachments';
import { useServices } from '../../services/ServicesContext';
import type { Stroke } from '../drawing';

/** Uploads the view that `paperRef` is attached to, as a PNG. */
export function useShareDrawing(huddleId: string) {
  const { t } = useTranslation();
  const { files, viewCapture } = useServices();
  const client = useAttachmentClient();
  const paperRef = useRef<ComponentRef<typeof View>>(null);
  const lastAttempt = useRef<{ id: string; strokes: readonly Stroke[] }>(null);

  const share = useMutation({
    mutationFn: async (strokes: readonly Stroke[]) => {
      // A retry keeps its id, in case only the response was lost.
      if (lastAttempt.current?.strokes !== strokes)
        lastAttempt.current = { id: createUuid(), strokes };
      const { id } = lastAttempt.current;
      const file = await viewCapture.capturePng(paperRef, t('attachments.whiteboard.fileName'));
      try {
        await client.uploadAttachment({ huddleId, id, file, kind: 'whiteboard' });
      } finally {
        void files.remove(file);
      }
    },
  });

  return { paperRef, share };
}
