import type { Attachment } from '@quintet/contracts';
import { useEffect } from 'react';
import { useAttachments } from '../../api/attachments';

export type AttachmentState =
  | { status: 'found'; attachment: Attachment }
  | { status: 'loading' | 'removed' }
  | { status: 'unavailable'; error: unknown; reload: () => void };

/** Finds one attachment in the huddle's list. `error` is null if the device is offline. */
export function useAttachment(huddleId: string, attachmentId: string): AttachmentState {
  const { data, error, isFetchedAfterMount, isPaused, refetch } = useAttachments(huddleId);
  const attachment = data?.find(({ id }) => id === attachmentId);

  // A turn can arrive before the list holds its file.
  const isMissing = data !== undefined && !attachment;
  useEffect(() => {
    if (isMissing) void refetch();
  }, [isMissing, refetch]);

  if (attachment) return { status: 'found', attachment };
  if (error || isPaused) return { status: 'unavailable', error, reload: () => void refetch() };
  return { status: isFetchedAfterMount ? 'removed' : 'loading' };
}
