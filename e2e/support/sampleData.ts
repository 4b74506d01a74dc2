import type { Page } from '@playwright/test';
import type { Huddle, LedgerEntry, Perspectives, Speaker, Turn } from '@quintet/contracts';
import { buildHuddle, buildTurn } from '../../apps/mobile/test/huddleRecords';

// Histories that would take days to produce through the API are served from the browser's side.

const HOUR_MS = 3_600_000;
const TURN_PAGE_SIZE = 500;

const getPastTime = (hourCount: number) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();

export const LONG_TITLE =
  'How do I tell my co-founder that the partnership with Donaudampfschifffahrtsgesellschaft is over?';

export const SAMPLE_HUDDLES: Huddle[] = (
  [
    ['Free tier or 14-day trial?', 'active', 0, 12],
    ['Salary talk on Thursday', 'paused', 2, 14],
    ['Why did the Bronze Age collapse?', 'ended', 25, 22],
    [LONG_TITLE, 'ended', 72, 75],
    ['Seed pitch, second draft', 'ended', 400, 31],
  ] as const
).map(([title, status, hourCount, minuteCount], index) =>
  buildHuddle({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    title,
    status,
    goal: 'solve',
    deviceKind: 'web',
    lastActivityAt: getPastTime(hourCount),
    secondsUsed: minuteCount * 60,
    chargedMinutes: minuteCount,
  })
);

const DISCUSSION: [Speaker, string][] = [
  ['user', 'We have 400 free users and only 12 paying. Should I kill the free tier?'],
  [
    'skeptic',
    'You are assuming the free tier is why they don’t pay. How many of the 400 came back this week?',
  ],
  [
    'strategist',
    'Even if Vera is right, look at who those 12 are. If free users invited them, you would be closing your only channel.',
  ],
  ['humanist', 'Marcus counts them as a channel. They are also people you made a promise to.'],
  ['user', 'Fair, but support eats half my week, and most of those tickets are from free users.'],
  [
    'builder',
    'Then test it small. Give new sign-ups a trial for one month, and leave the 400 alone.',
  ],
];

function buildDiscussionTurn(index: number, prefix = ''): Turn {
  const [speaker, sentence] = DISCUSSION[index % DISCUSSION.length];
  const text = prefix + sentence;
  return buildTurn({
    id: `turn-${index}`,
    sequence: index,
    speaker,
    text,
    ...(speaker !== 'user' && {
      segments: [text],
      playedSegmentCount: 1,
      replyToTurnId: `turn-${index - 1}`,
    }),
  });
}

export const SAMPLE_TURNS = DISCUSSION.map((_turn, index) => buildDiscussionTurn(index));

export const SAMPLE_PERSPECTIVES: Perspectives = {
  summaries: (
    [
      [
        'skeptic',
        'Low conversion may come from weak retention rather than the free tier. Weekly return numbers would tell the two apart.',
      ],
      ['builder', 'A trial could be tested on new sign-ups alone, without touching the 400.'],
      ['strategist', 'Free users may be the referral channel. Closing it trades reach for focus.'],
      ['humanist', 'Early users joined on a promise. How they hear of a change matters.'],
      ['explorer', 'Support could be the paid part, with the product itself staying free.'],
    ] as const
  ).map(([advisorId, summary]) => ({
    advisorId,
    summary,
    hasSpoken: advisorId !== 'explorer',
    generatedAt: getPastTime(0),
  })),
  disagreements: [
    {
      text: 'Whether free users are a channel to keep or people who are owed a promise.',
      turnIds: ['turn-2', 'turn-3'],
      advisorIds: ['strategist', 'humanist'],
    },
  ],
  openQuestions: [
    {
      text: 'How many of the 400 came back this week?',
      turnIds: ['turn-1'],
      advisorIds: ['skeptic'],
    },
  ],
};

export const SAMPLE_LEDGER: LedgerEntry[] = (
  [
    ['usage', -3, 0, 'Free tier or 14-day trial?'],
    ['refund', 1, 25, 'Salary talk on Thursday'],
    ['usage', -14, 25, LONG_TITLE],
    ['usage', -2, 100, undefined],
    ['purchase', 30, 400, undefined],
  ] as const
).map(([reason, delta, hourCount, huddleTitle], index) => ({
  id: `entry-${index}`,
  reason,
  delta,
  huddleTitle,
  createdAt: getPastTime(hourCount),
}));

/** Answers `GET path`, whatever its query string, with `json`. */
export async function routeJson(page: Page, path: string, json: unknown) {
  await page.route(
    url => url.pathname === path,
    route => route.fulfill({ json })
  );
}

/** Gives every huddle a transcript of `turnCount` numbered turns, paged as the server pages it. */
export async function routeLongTranscript(page: Page, turnCount: number) {
  const turns = Array.from({ length: turnCount }, (_turn, index) =>
    buildDiscussionTurn(index, `Turn ${index}. `)
  );
  await page.route(/\/turns(\?|$)/, route => {
    const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const end = start + TURN_PAGE_SIZE;
    const nextCursor = end < turnCount ? String(end) : null;
    return route.fulfill({ json: { turns: turns.slice(start, end), nextCursor } });
  });
}
