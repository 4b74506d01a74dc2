import type {
  Attachment,
  AttachmentKind,
  AttachmentList,
  AttachmentUpdate,
  PreviewSize,
} from '@quintet/contracts';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { FileStorage, LocalFile } from '../services';
import { useServices } from '../services/ServicesContext';
import { useApi } from './ApiContext';
import { huddleKeys } from './huddleCache';

/** Enough for 20 MB at 400 kbit/s. */
const UPLOAD_TIMEOUT_MS = 600_000;
const TEXT_TIMEOUT_MS = 60_000;
const UNUSED_CONTENT_LIFETIME_MS = 120_000;

const attachmentKeys = {
  list: (huddleId: string) => [...huddleKeys.scope(huddleId), 'attachments'] as const,
  text: (attachmentId: string) => ['attachments', attachmentId, 'text'] as const,
  preview: (attachmentId: string, page: number, size: PreviewSize) =>
    ['attachments', attachmentId, 'preview', page, size] as const,
};

/** A file's content never changes, and is too large for the offline cache. */
const contentQueryOptions = {
  staleTime: 'static',
  gcTime: UNUSED_CONTENT_LIFETIME_MS,
  meta: { isTransient: true },
} as const;

type AttachmentAddress = Pick<Attachment, 'huddleId' | 'id'>;

function getAttachmentPath({ huddleId, id }: AttachmentAddress): string {
  return `/huddles/${huddleId}/attachments/${id}`;
}

export interface UploadRequest extends AttachmentAddress {
  file: LocalFile;
  kind?: AttachmentKind;
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface AttachmentClient {
  uploadAttachment(request: UploadRequest): Promise<Attachment>;
  deleteAttachment(address: AttachmentAddress): Promise<void>;
}

/** Shows a change at once, then reloads the list and the transcript that it affects. */
function updateList(
  queryClient: QueryClient,
  huddleId: string,
  update: (attachments: Attachment[]) => Attachment[]
) {
  queryClient.setQueryData<Attachment[]>(
    attachmentKeys.list(huddleId),
    list => list && update(list)
  );
  void queryClient.invalidateQueries({ queryKey: huddleKeys.scope(huddleId) });
}

function createAttachmentClient(
  http: AxiosInstance,
  files: FileStorage,
  queryClient: QueryClient
): AttachmentClient {
  return {
    async uploadAttachment({ huddleId, id, file, kind, signal, onProgress }) {
      const form = new FormData();
      form.append('id', id);
      if (kind) form.append('kind', kind);
      await files.appendToForm(form, 'file', file);
      const { data } = await http.postForm<Attachment>(`/huddles/${huddleId}/attachments`, form, {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      updateList(queryClient, huddleId, list => [...list.filter(item => item.id !== id), data]);
      return data;
    },
    async deleteAttachment(address) {
      await http.delete(getAttachmentPath(address));
      updateList(queryClient, address.huddleId, list =>
        list.filter(item => item.id !== address.id)
      );
    },
  };
}

export function useAttachmentClient(): AttachmentClient {
  return createAttachmentClient(useApi().http, useServices().files, useQueryClient());
}

export function useAttachments(huddleId: string) {
  const { http } = useApi();
  return useQuery({
    queryKey: attachmentKeys.list(huddleId),
    queryFn: async ({ signal }) =>
      (await http.get<AttachmentList>(`/huddles/${huddleId}/attachments`, { signal })).data
        .attachments,
  });
}

/** A form feed separates the pages. */
export function useAttachmentText(attachment: Attachment) {
  const { http } = useApi();
  return useQuery({
    ...contentQueryOptions,
    queryKey: attachmentKeys.text(attachment.id),
    queryFn: async ({ signal }) => {
      const options = { signal, timeout: TEXT_TIMEOUT_MS };
      const { data } = await http.get<Attachment>(getAttachmentPath(attachment), options);
      return data.extractedText ?? '';
    },
  });
}

/** Downloads the preview, because a browser's image element cannot send the session token. */
export function useAttachmentPreview(attachment: Attachment, page: number, size: PreviewSize) {
  const api = useApi();
  const { files } = useServices();
  return useQuery({
    ...contentQueryOptions,
    queryKey: attachmentKeys.preview(attachment.id, page, size),
    queryFn: async ({ client, signal }) => {
      const path = `${getAttachmentPath(attachment)}/preview?page=${page}&size=${size}`;
      const file = await files.download(api.getRemoteFile(path), 'preview.jpg', signal);
      const unsubscribe = client.getQueryCache().subscribe(({ type, query }) => {
        if (type !== 'removed' || query.state.data !== file.uri) return;
        unsubscribe();
        void files.remove(file);
      });
      return file.uri;
    },
  });
}

export function useUpdateAttachment(attachment: Attachment) {
  const { http } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (update: AttachmentUpdate) =>
      (await http.patch<Attachment>(getAttachmentPath(attachment), update)).data,
    onSuccess: updated =>
      updateList(queryClient, updated.huddleId, list =>
        list.map(item => (item.id === updated.id ? updated : item))
      ),
  });
}

export function useDeleteAttachment() {
  const client = useAttachmentClient();
  return useMutation({
    mutationFn: (attachment: Attachment) => client.deleteAttachment(attachment),
  });
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export function useExportAttachment() {
  const api = useApi();
  const { files, sharing } = useServices();
  return useMutation({
    mutationFn: async (attachment: Attachment) => {
      const source = api.getRemoteFile(`${getAttachmentPath(attachment)}/content`);
      // The copy stays: the receiving app may read it after the sheet has closed.
      await sharing.shareFile(await files.download(source, attachment.fileName));
    },
  });
}
