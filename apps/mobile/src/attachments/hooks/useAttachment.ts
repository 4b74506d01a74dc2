import type { Attachment } from '@quintet/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAttachments } from '../../api/attachments';

export type AttachmentState =
  | { status: 'found'; attachment: Attachment }
  | { status: 'loading' | 'removed' }
  | { status: 'unavailable'; query: UseQueryResult<Attachment[]> };

/** Finds one attachment in the huddle's list. */
export function useAttachment(huddleId: string, attachmentId: string): AttachmentState {
  const query = useAttachments(huddleId);
  const { data, error, isFetchedAfterMount, isPaused, refetch } = query;
  const attachment = data?.find(({ id }) => id === attachmentId);

  // A turn can arrive before the list holds its file.
  const isMissing = data !== undefined && !attachment;
  useEffect(() => {
    if (isMissing) void refetch();
  }, [isMissing, refetch]);

  if (attachment) return { status: 'found', attachment };
  if (error || isPaused) return { status: 'unavailable', query };
  return { status: isFetchedAfterMount ? 'removed' : 'loading' };
}
