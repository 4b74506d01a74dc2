import type { Page } from '@playwright/test';
import type { Attachment, AttachmentList } from '@quintet/contracts';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, type Account } from './fixtures';
import { getButton } from './locators';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A position on the canvas, as fractions of its width and height. */
export type Position = [x: number, y: number];

const CHART = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">
  <rect width="900" height="600" fill="#f8fafc"/>
  <path d="M110 520V110h130v410zM290 520V250h130v270zM470 520V380h130v140z" fill="#38bdf8"/>
  <path d="M650 520v-50h130v50z" fill="#f97316"/>
  <path d="M70 520h760" stroke="#475569" stroke-width="4"/></svg>`;

export function createTextFile(name: string, text = 'We have 400 free users.'): TestFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export async function createImageFile(name: string): Promise<TestFile> {
  return { name, mimeType: 'image/png', buffer: await sharp(Buffer.from(CHART)).png().toBuffer() };
}

/** Prints one slide per HTML fragment with Chromium. An empty fragment gives a slide without text. */
export async function createPdfFile(page: Page, name: string, slides: string[]): Promise<TestFile> {
  const printer = await page.context().newPage();
  await printer.setContent(
    '<style>section { break-after: page; padding: 48px; font: 28px sans-serif }</style>' +
      slides.map(slide => `<section>${slide || CHART}</section>`).join('')
  );
  const buffer = await printer.pdf({ width: '1040px', height: '780px' });
  await printer.close();
  return { name, mimeType: 'application/pdf', buffer };
}

export const UNSUPPORTED_FILE: TestFile = {
  name: 'Pitch.key',
  mimeType: 'application/octet-stream',
  buffer: Buffer.alloc(200, Buffer.from([1, 2, 0xff])),
};

/** Stores a file without the app, as another device would. */
export async function uploadFile(
  page: Page,
  account: Account,
  huddleId: string,
  file: TestFile
): Promise<Attachment> {
  const response = await page.request.post(`/huddles/${huddleId}/attachments`, {
    headers: { Authorization: `Bearer ${account.token}` },
    multipart: { id: randomUUID(), file },
    // The first PDF on a machine compiles PDFium.
    timeout: 60_000,
  });
  await expect(response).toBeOK();
  return response.json();
}

export async function listAttachments(account: Account, huddleId: string): Promise<Attachment[]> {
  const path = `/huddles/${huddleId}/attachments`;
  return (await account.request<AttachmentList>('GET', path)).attachments;
}

/** Chooses files in the attach sheet, which must be open. */
async function chooseFiles(page: Page, files: TestFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Files/ })
    .click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function attachFiles(page: Page, ...files: TestFile[]) {
  await getButton(page, 'Attach').click();
  await chooseFiles(page, files);
}

export async function addDraftFiles(page: Page, ...files: TestFile[]) {
  await getButton(page, 'Add an attachment').click();
  await chooseFiles(page, files);
}

export function transferTextFile(page: Page, type: 'dragenter' | 'drop' | 'paste', name: string) {
  return page.evaluate(
    ([eventType, fileName]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['Our notes.'], fileName, { type: 'text/plain' }));
      const options = { bubbles: true, dataTransfer: transfer, clipboardData: transfer };
      document.body.dispatchEvent(
        new (eventType === 'paste' ? ClipboardEvent : DragEvent)(eventType, options)
      );
    },
    [type, name] as const
  );
}

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: /^Drawing with/ });
}

export async function drawStroke(page: Page, start: Position, ...positions: Position[]) {
  await getCanvas(page).hover();
  const box = await getCanvas(page).boundingBox();
  if (!box) throw new Error('the canvas is not visible');
  const moveTo = ([x, y]: Position) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
  await moveTo(start);
  await page.mouse.down();
  for (const position of positions) await moveTo(position);
  await page.mouse.up();
}

/** Names the colour of an image at a position. */
export async function getInkAt(base64: string, [x, y]: Position): Promise<string> {
  const { data, info } = await sharp(Buffer.from(base64, 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset =
    (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * info.channels;
  const [red = 0, green = 0] = data.subarray(offset);
  if (green > 200) return 'white';
  return red > 150 ? 'red' : 'dark';
}
