import type { GlassesHuddle, GlassesStatus } from '@quintet/contracts';
import { expect, test } from '../support/fixtures';
import { linkGlasses, submitLinkCode } from '../support/glasses';
import { capture } from './capture';

const LAYOUTS = [
  { name: '640', width: 640, height: 280, fontSize: '', isAudited: true },
  { name: '320', width: 320, height: 320, fontSize: '', isAudited: false },
];

const HUDDLE: GlassesHuddle = {
  title: 'Free tier or 14-day trial?',
  status: 'active',
  secondsUsed: 130,
};

const STATES: [name: string, headline: string, status: GlassesStatus][] = [
  [
    'speaking',
    'Marcus',
    { creditBalance: 28, huddle: { ...HUDDLE, advisorId: 'strategist', advisorName: 'Marcus' } },
  ],
  [
    'last-credit',
    'Your turn',
    { creditBalance: 1, huddle: { ...HUDDLE, title: HUDDLE.title.repeat(4), secondsUsed: 3725 } },
  ],
  ['ended', 'Ended', { creditBalance: 27, huddle: { ...HUDDLE, status: 'ended' } }],
  ['paused', 'Paused', { creditBalance: 27, huddle: { ...HUDDLE, status: 'paused' } }],
];

test('Glasses link form', async ({ page }) => {
  await page.goto('/glasses');
  await capture(page, 'glasses-link', LAYOUTS);

  await submitLinkCode(page, '0000 0000');
  await expect(page.getByRole('alert')).toContainText('wrong');
  await capture(page, 'glasses-link-failed', LAYOUTS);
});

test('Glasses Status card', async ({ account, page }) => {
  const answerWith = (status: number, json: unknown) =>
    page.route('**/glasses/status', route => route.fulfill({ status, json }));
  await linkGlasses(page, account);
  await capture(page, 'glasses-empty', LAYOUTS);

  for (const [name, headline, status] of STATES) {
    await answerWith(200, status);
    await expect(page.getByRole('status')).toHaveText(headline);
    await capture(page, `glasses-${name}`, LAYOUTS);
  }

  await answerWith(503, {});
  await expect(page.getByRole('status')).toHaveText('No signal');
  await capture(page, 'glasses-stale', LAYOUTS);

  await answerWith(401, {});
  await expect(page.getByRole('heading')).toHaveText('Glasses unlinked');
  await capture(page, 'glasses-unlinked', LAYOUTS);
});
