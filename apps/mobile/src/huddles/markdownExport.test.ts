import type { Attachment } from '@quintet/contracts';
import { buildHuddle, buildTurn } from '../../test/huddleRecords';
import { formatHuddleMarkdown, getExportFileName, type HuddleRecord } from './markdownExport';

const RECORD: HuddleRecord = {
  huddle: buildHuddle({ goal: 'solve', createdAt: '2027-01-11T12:00:00' }),
  turns: [buildTurn()],
  perspectives: undefined,
  attachments: [],
};

test('the export starts with the title and the facts', () => {
  expect(formatHuddleMarkdown(RECORD)).toMatch(
    /^# Free tier or trial\?\n\nJan 11, 2027 · 3 min · 3 credits · Solve\n\n## Transcript\n/
  );
});

test('consecutive turns of one speaker share a heading', () => {
  const turns = [
    buildTurn({ text: 'First.' }),
    buildTurn({ text: 'Second.' }),
    buildTurn({ speaker: 'skeptic', text: 'Why?' }),
  ];
  expect(formatHuddleMarkdown({ ...RECORD, turns })).toContain(
    '### You\n\nFirst.\n\nSecond.\n\n### Vera (Skeptic)\n\nWhy?'
  );
});

test('the perspectives mark an advisor who did not speak and omit empty sections', () => {
  const perspectives = {
    summaries: [
      { advisorId: 'explorer' as const, summary: 'A waitlist.', hasSpoken: false, generatedAt: '' },
    ],
    disagreements: [],
    openQuestions: [{ text: 'Who pays?', turnIds: [], advisorIds: [] }],
  };
  expect(formatHuddleMarkdown({ ...RECORD, perspectives })).toContain(
    '### Juno (Explorer)\n\n_Did not speak_\n\nA waitlist.\n\n## Open questions\n\n- Who pays?'
  );
});

test('a shared file appears under its escaped name', () => {
  const attachments = [{ id: 'file-1', fileName: '<b>.pdf' } as Attachment];
  const turns = [buildTurn({ text: '', attachmentId: 'file-1' })];
  expect(formatHuddleMarkdown({ ...RECORD, turns, attachments })).toContain(
    'Shared a file: \\<b\\>.pdf\n\n## Files\n\n- \\<b\\>.pdf'
  );
});

test.each([
  ['Free tier or trial?', 'Free tier or trial.md'],
  ['../../notes/plan', 'notes plan.md'],
  ['???', 'Huddle.md'],
  ['🙂'.repeat(120), `${'🙂'.repeat(60)}.md`],
])('the title "%s" gives a safe file name', (title, expected) => {
  expect(getExportFileName(title)).toBe(expected);
});
