import type {
  Attachment,
  DiscussionPoint,
  Huddle,
  Perspectives,
  Speaker,
  Turn,
} from '@quintet/contracts';
import { formatFullDate } from '../common/relativeTime';
import { i18n } from '../i18n';
import { formatHuddleFacts } from './huddleFacts';
import { escapeInlineText, escapeParagraphs } from './markdownText';

/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;
const RESERVED_FILE_NAME_CHARACTERS = /[\p{Cc}\\/:*?"<>|%#]/gu;

export interface HuddleRecord {
  huddle: Huddle;
  turns: readonly Turn[];
  perspectives: Perspectives | undefined;
  attachments: readonly Attachment[];
}

function formatSpeaker(speaker: Speaker): string {
  if (speaker === 'user') return i18n.t('common.you');
  return `${i18n.t(`advisors.${speaker}.name`)} (${i18n.t(`advisors.${speaker}.role`)})`;
}

function formatSection(title: string, blocks: string[]): string[] {
  return blocks.length === 0 ? [] : [`## ${title}`, ...blocks];
}

function formatList(items: string[]): string[] {
  return items.length === 0 ? [] : [items.map(item => `- ${escapeInlineText(item)}`).join('\n')];
}

function formatPerspectives({ summaries, disagreements, openQuestions }: Perspectives): string[] {
  const formatPoints = (points: DiscussionPoint[]) => formatList(points.map(point => point.text));
  const summaryBlocks = summaries.flatMap(({ advisorId, hasSpoken, summary }) => [
    `### ${formatSpeaker(advisorId)}`,
    ...(hasSpoken ? [] : [`_${i18n.t('detail.perspectives.didNotSpeak')}_`]),
    escapeParagraphs(summary),
  ]);
  return [
    ...formatSection(i18n.t('detail.tabs.perspectives'), summaryBlocks),
    ...formatSection(i18n.t('detail.perspectives.disagreements'), formatPoints(disagreements)),
    ...formatSection(i18n.t('detail.perspectives.openQuestions'), formatPoints(openQuestions)),
  ];
}

function formatTranscript({ turns, attachments }: HuddleRecord): string[] {
  return turns.flatMap((turn, index) => {
    const isSameSpeaker = turns[index - 1]?.speaker === turn.speaker;
    const fileName = attachments.find(({ id }) => id === turn.attachmentId)?.fileName;
    const fileNotice = fileName
      ? i18n.t('detail.export.sharedNamedFile', { fileName })
      : i18n.t('detail.export.sharedFile');
    return [
      ...(isSameSpeaker ? [] : [`### ${formatSpeaker(turn.speaker)}`]),
      escapeParagraphs(turn.attachmentId ? fileNotice : turn.text),
    ];
  });
}

/** Renders a huddle as CommonMark. Text from the user or the model never becomes markup. */
export function formatHuddleMarkdown(record: HuddleRecord): string {
  const { huddle, perspectives, attachments } = record;
  const fileNames = attachments.map(attachment => attachment.fileName);
  const blocks = [
    `# ${escapeInlineText(huddle.title)}`,
    formatHuddleFacts(huddle, formatFullDate(huddle.createdAt)),
    ...(perspectives ? formatPerspectives(perspectives) : []),
    ...formatSection(i18n.t('detail.tabs.transcript'), formatTranscript(record)),
    ...formatSection(i18n.t('detail.tabs.files'), formatList(fileNames)),
    '---',
    `_${i18n.t('common.disclaimer')}_`,
  ];
  return `${blocks.join('\n\n')}\n`;
}

/** Derives a name from `title` that is neither a path nor a hidden file. */
export function getExportFileName(title: string): string {
  const words = title.replace(RESERVED_FILE_NAME_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...words.replace(/^[. ]+/, '')]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${baseName || i18n.t('detail.export.defaultFileName')}.md`;
}
