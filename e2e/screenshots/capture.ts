import type { Page } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityViolations } from '../support/accessibility';
import { expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const THEMES = ['dark', 'light'] as const;

const LAYOUTS = [
  { name: '390', width: 390, height: 844, fontSize: '100%', isAudited: true },
  { name: '320', width: 320, height: 568, fontSize: '100%', isAudited: false },
  { name: '390-large-text', width: 390, height: 844, fontSize: '200%', isAudited: false },
  { name: '1280', width: 1280, height: 800, fontSize: '100%', isAudited: true },
];

type Layout = (typeof LAYOUTS)[number];

/** `LAYOUTS=390,1280` limits a run to those layouts. */
const selectedLayouts = LAYOUTS.filter(
  ({ name }) => process.env.LAYOUTS?.split(',').includes(name) ?? true
);

/** Waits until the fonts have loaded and two frames in a row hold the same elements. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    const MAX_FRAME_COUNT = 60;
    let previousHtml = '';
    for (
      let index = 0;
      index < MAX_FRAME_COUNT && previousHtml !== document.body.innerHTML;
      index++
    ) {
      previousHtml = document.body.innerHTML;
      await document.fonts.ready;
      await new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(() => requestAnimationFrame(resolve)))
      );
    }
  });
}

async function applyLayout(
  page: Page,
  { width, height, fontSize }: Omit<Layout, 'name' | 'isAudited'>
) {
  await page.evaluate(value => (document.documentElement.style.fontSize = value), fontSize);
  await page.setViewportSize({ width, height });
  // The app rereads the font size on a resize, and two layouts have the same size.
  await page.evaluate(() => window.visualViewport?.dispatchEvent(new Event('resize')));
}

/** Saves the current state as screenshots/NAME.LAYOUT.THEME.png, and audits it with axe. */
export async function capture(page: Page, name: string, layouts = selectedLayouts) {
  const initialSize = page.viewportSize()!;
  for (const layout of layouts) {
    await applyLayout(page, layout);
    for (const theme of THEMES) {
      const fileName = `${name}.${layout.name}.${theme}.png`;
      await page.emulateMedia({ colorScheme: theme });
      await waitForStableLayout(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      if (layout.isAudited)
        expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
    }
  }
  await applyLayout(page, { ...initialSize, fontSize: '100%' });
}
