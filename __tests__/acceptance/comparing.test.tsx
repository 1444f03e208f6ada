import { screen } from '@testing-library/react-native';

import { launchWithAudit, press, restartApp } from '@/test/appDriver';
import { createImagePdf } from '@/test/imagePdf';

const BLOCKED_PDF = createImagePdf([{ sizePt: 800 }]);
const FIXED_PDF = createImagePdf([{ sizePt: 360 }]);
const FIXED_ROW = 'Page 1 · Im0, Changed, Blocker 135.0 to OK 300.0';

async function compareFiles(oldPdf: Uint8Array, newPdf: Uint8Array) {
  const device = await launchWithAudit(oldPdf);
  device.queuePickedFile('Flyer-final.pdf', newPdf);
  await press('Compare');
  await press('Save and compare');
  await screen.findByLabelText(/^Before: /);
  return device;
}

it('check 10: shows a blocker changed to OK and the gate from Blocked to Pass', async () => {
  await compareFiles(BLOCKED_PDF, FIXED_PDF);

  expect(screen.getByLabelText(FIXED_ROW)).toBeVisible();
  expect(screen.getByLabelText(/^Before: Blocked.*Now: Pass/)).toBeVisible();
  expect(screen.getByLabelText('Fixed: 1')).toBeVisible();
});

it('says that identical files are identical and lists what is still low', async () => {
  await compareFiles(BLOCKED_PDF, BLOCKED_PDF);

  expect(screen.getByText('The images are identical')).toBeVisible();
  expect(screen.getByLabelText('Page 1 · Im0, Still low, Blocker 135.0')).toBeVisible();
});

it("opens a changed row's new placement", async () => {
  await compareFiles(BLOCKED_PDF, FIXED_PDF);

  await press(FIXED_ROW);

  expect(await screen.findByLabelText('Minimum DPI: 300.0')).toBeVisible();
});

it("opens a removed row's old placement", async () => {
  await compareFiles(BLOCKED_PDF, createImagePdf([]));

  await press(/^Page 1 · Im0, Removed/);

  expect(await screen.findByLabelText('Minimum DPI: 135.0')).toBeVisible();
});

it("opens the new revision's board", async () => {
  await compareFiles(BLOCKED_PDF, FIXED_PDF);

  await press('Open the new proof board');

  expect(await screen.findByRole('heading', { name: 'Flyer (rev 2)' })).toBeVisible();
});

it("reopens the comparison from the revision's board after a restart", async () => {
  await restartApp(await compareFiles(BLOCKED_PDF, FIXED_PDF));

  await press(/^Flyer \(rev 2\), Pass/);
  await press('What changed since rev 1');

  expect(await screen.findByLabelText(FIXED_ROW)).toBeVisible();
});
