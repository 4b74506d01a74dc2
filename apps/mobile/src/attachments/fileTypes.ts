import { limits, type Attachment } from '@quintet/contracts';
import type { TFunction } from 'i18next';
import type { LocalFile } from '../services';

export const MAX_ATTACHMENT_COUNT = limits.Attachments.maxItems;

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export type FileType = 'image' | 'pdf' | 'word' | 'text' | 'other';

/** For a local file this is only the picker's claim: the server decides from the content. */
export function getFileType({ mimeType }: { mimeType: string }): FileType {
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType === 'application/pdf') return 'pdf';
  if (mimeType.includes('wordprocessingml')) return 'word';
  return mimeType.startsWith('text/') ? 'text' : 'other';
}

export function isTooLarge(file: LocalFile): boolean {
  const limit = getFileType(file) === 'image' ? limits.ImageSize : limits.DocumentSize;
  return file.sizeBytes > limit.maximum;
}

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('attachments.kilobytes', { size: Math.max(1, Math.round(sizeBytes / KILOBYTE)) })
    : t('attachments.megabytes', { size: Number((sizeBytes / MEGABYTE).toFixed(1)) });
}

/** Returns a line such as "PDF · 6 pages". */
export function describeAttachment(t: TFunction, attachment: Attachment): string {
  const { kind, pageCount, sizeBytes } = attachment;
  const fileType = getFileType(attachment);
  const documentType = fileType === 'other' ? 'text' : fileType;
  return [
    t(`attachments.types.${kind === 'document' ? documentType : kind}`),
    pageCount ? t('attachments.pageCount', { count: pageCount }) : formatFileSize(t, sizeBytes),
  ].join(' · ');
}

export type Caveat = 'scan' | 'unreadableScan' | 'unseenImage';

/** Says how the panel falls short of reading the attachment, if it does. */
export function getCaveat(attachment: Attachment, hasVision: boolean): Caveat | null {
  if (attachment.hasText) return null;
  if (attachment.kind === 'document') return hasVision ? 'scan' : 'unreadableScan';
  return hasVision ? null : 'unseenImage';
}
