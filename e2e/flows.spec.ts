import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createImagePdf } from '@/test/imagePdf';

import { type PreviewApp, test } from './support/previewApp';

const BLOCKED_PDF = createImagePdf([{ sizePt: 800 }, { sizePt: 360 }], [{ sizePt: 500 }]);
const PASSING_PDF = createImagePdf([{ sizePt: 360 }, { sizePt: 360 }], [{ sizePt: 360 }]);
const AUDIT_ROW = /^Flyer, Blocked/;

let problems: string[];

async function downloadExport(app: PreviewApp, option: RegExp) {
  await app.press('Export');
  const downloadPromise = app.page.waitForEvent('download');
  await app.press(option);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'latin1'),
  };
}

test.beforeEach(async ({ app, page, baseURL }) => {
  problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(message.text());
  });
  page.on('request', (request) => {
    const url = request.url();
    if (/^(http|ws)/.test(url) && !url.startsWith(`${baseURL}/`)) problems.push(`Request: ${url}`);
  });
  await app.open();
  await app.importPdf('Flyer.pdf', BLOCKED_PDF);
});

test.afterEach(() => expect(problems).toEqual([]));

test('finds an imported audit with its gate after a reload', async ({ app }) => {
  await app.open();

  await expect(app.find(/^Flyer, Blocked, lowest 135.0 DPI/)).toBeVisible();
});

test('leads from a band to the fix for its placement', async ({ app }) => {
  await app.press(/^Blocker: 1 placement/);
  await app.press(/^Page 1 · Im0, Blocker/);

  await expect(app.findText('3,334 × 3,334 px')).toBeVisible();
});

test('opens a page to fix in the page view', async ({ app }) => {
  await app.press(/^View page 2/);

  await expect(app.find('Page 2 of 2', 'heading')).toBeVisible();
});

test('keeps notes after a reload', async ({ app }) => {
  await app.press('Notes');
  await app.find('Job notes', 'textbox').fill('Replace the cover.');
  await app.press('Back');
  await expect(app.find(/^Job notes, /)).toBeVisible();

  await app.open();
  await app.press(AUDIT_ROW);

  await expect(app.findText('Replace the cover.')).toBeVisible();
});

test('compares a revision', async ({ app }) => {
  await app.pickPdf('Flyer-final.pdf', PASSING_PDF, 'Compare');
  await app.press('Save and compare');

  await expect(app.find('Page 1 · Im0, Changed, Blocker 135.0 to OK 300.0')).toBeVisible();
});

test('exports the manifest', async ({ app }) => {
  const { name, text } = await downloadExport(app, /^CSV manifest/);

  expect(name).toBe('Flyer-audit.csv');
  expect(text.trimEnd().split('\r\n')).toHaveLength(4);
});

test('exports the report', async ({ app }) => {
  const { name, text } = await downloadExport(app, /^PDF audit report/);

  expect(name).toBe('Flyer-audit.pdf');
  expect(text).toMatch(/^%PDF-/);
});

test('duplicates an audit with a swipe', async ({ app, page }) => {
  await app.press('Back');

  await app.swipeLeft(AUDIT_ROW);
  await page.getByLabel('Duplicate Flyer').click();

  await expect(app.find(/^Flyer \(rev 2\), Blocked/)).toBeVisible();
});

test('deletes an audit for good with a long press', async ({ app }) => {
  await app.press('Back');
  await app.longPress(AUDIT_ROW);
  await app.press('Delete');
  await expect(app.findText('Delete this audit?')).toBeVisible();
  await app.press('Delete');
  await expect(app.findText('No audits yet.')).toBeVisible();

  await app.open();

  await expect(app.findText('No audits yet.')).toBeVisible();
});

test('keeps the chosen units after a reload', async ({ app }) => {
  await app.press('Back');
  await app.press('Settings', 'tab');
  await app.press('Millimeters', 'radio');
  await expect(app.find('Millimeters', 'radio')).toBeChecked();

  await app.open();
  await app.press('Settings', 'tab');

  await expect(app.find('Millimeters', 'radio')).toBeChecked();
});

test('explains a file that is not a PDF', async ({ app }) => {
  await app.press('Back');

  await app.pickPdf('page.pdf', new TextEncoder().encode('<html></html>'));

  await expect(app.findText('This is not a PDF')).toBeVisible();
});
