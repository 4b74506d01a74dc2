import type { Page } from '@playwright/test';
import type { Huddle, Turn, TurnPage } from '@quintet/contracts';
import path from 'node:path';
import { expect, type Account } from './fixtures';
import { getButton } from './locators';

export const TOPIC = 'Should we drop the free tier for a 14-day trial?';

/** One sentence in flite's `rms` voice and 0.6 s of silence. Chromium plays it in a loop. */
export const SENTENCE_FILE = path.resolve(__dirname, '../audio/sentence.wav');
export const SILENCE_FILE = path.resolve(__dirname, '../audio/silence.wav');

/** A segment of this length keeps an advisor speaking until the test moves on. */
export const LONG_SEGMENT_MS = 120_000;

export function getStatus(page: Page) {
  return page.getByTestId('live-status');
}

export function getTranscript(page: Page) {
  return page.getByRole('log', { name: 'Transcript' });
}

export function getAdvisorRows(page: Page) {
  return getTranscript(page).getByTestId(/^turn-(?!user)/);
}

/** Starts a huddle from New Huddle, and returns its id. The account needs a credit. */
export async function startHuddle(page: Page, topic = TOPIC): Promise<string> {
  await page.goto('/app/new');
  await page.getByRole('textbox', { name: 'Topic' }).fill(topic);
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page).toHaveURL(/\/live$/);
  return page.url().split('/').at(-2) ?? '';
}

/** Waits until `advisorRowCount` replies or more are on screen and the panel is silent. */
export async function waitForFloor(page: Page, advisorRowCount = 2) {
  await expect(getAdvisorRows(page).nth(advisorRowCount - 1)).toBeVisible();
  await expect(getStatus(page)).toHaveText(/^(Your turn|Listening)$/);
}

export async function sendMessage(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Message the panel' });
  if (!(await field.isVisible())) await getButton(page, 'Type').click();
  await field.fill(text);
  await field.press('Enter');
}

export async function holdTalkButton(page: Page) {
  await getButton(page, 'Talk').hover();
  await page.mouse.down();
}

export function getHuddle(account: Account, huddleId: string): Promise<Huddle> {
  return account.request('GET', `/huddles/${huddleId}`);
}

export async function listTurns(account: Account, huddleId: string): Promise<Turn[]> {
  return (await account.request<TurnPage>('GET', `/huddles/${huddleId}/turns`)).turns;
}

export async function listSpokenTurns(account: Account, huddleId: string): Promise<Turn[]> {
  const turns = await listTurns(account, huddleId);
  return turns.filter(turn => turn.speaker === 'user' && turn.source === 'voice');
}

export async function denyMicrophone(page: Page) {
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = constraints =>
      sessionStorage.getItem('isMicrophoneAllowed')
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

export function allowMicrophone(page: Page) {
  return page.evaluate(() => sessionStorage.setItem('isMicrophoneAllowed', 'true'));
}

/** Refuses playback, as a browser's autoplay policy does, until "Turn on sound" is clicked. */
export async function blockAutoplay(page: Page) {
  await page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    let isAllowed = false;
    window.addEventListener(
      'click',
      ({ target }) => {
        isAllowed ||= target instanceof Element && !!target.closest('[aria-label="Turn on sound"]');
      },
      { capture: true }
    );
    HTMLMediaElement.prototype.play = function () {
      if (isAllowed) return play.call(this);
      return Promise.reject(new DOMException('play() needs a gesture', 'NotAllowedError'));
    };
  });
}
