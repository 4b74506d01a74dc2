import type { Huddle, Turn } from '@quintet/contracts';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useAttachments } from '../../api/attachments';
import { usePerspectives } from '../../api/perspectives';
import type { TranscriptQuery } from '../../api/turns';
import { useIsOnline } from '../../api/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { formatHuddleMarkdown, getExportFileName } from '../markdownExport';

const JOIN_RUNNING_REQUEST = { cancelRefetch: false, throwOnError: true };

async function loadAllTurns(transcript: TranscriptQuery, isOnline: boolean): Promise<Turn[]> {
  let result = transcript;
  if (isOnline) {
    await transcript.refetch(JOIN_RUNNING_REQUEST);
    do {
      result = await transcript.fetchNextPage(JOIN_RUNNING_REQUEST);
    } while (result.hasNextPage);
  }
  if (!result.data || result.hasNextPage) throw new Error('the cached transcript is incomplete');
  return result.data;
}

/** Shares the whole huddle as Markdown. It fails rather than share part of the transcript. */
export function useHuddleExport(huddle: Huddle, transcript: TranscriptQuery) {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const perspectives = usePerspectives(huddle);
  const attachments = useAttachments(huddle.id);

  async function loadLatest<Data>(query: UseQueryResult<Data>): Promise<Data | undefined> {
    return isOnline ? (await query.refetch(JOIN_RUNNING_REQUEST)).data : query.data;
  }

  return useMutation({
    mutationFn: async () => {
      const markdown = formatHuddleMarkdown({
        huddle,
        turns: await loadAllTurns(transcript, isOnline),
        perspectives: await loadLatest(perspectives),
        attachments: (await loadLatest(attachments)) ?? [],
      });
      await sharing.shareText(getExportFileName(huddle.title), 'text/markdown', markdown);
    },
  });
}
