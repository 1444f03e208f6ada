import { screen, within } from '@testing-library/react-native';

import { PdfReadError } from '@/services/pdf/pdfReader';
import {
  countAudits,
  importPdf,
  launchApp,
  launchWithAudit,
  pickPdf,
  press,
  restartApp,
  typeText,
} from '@/test/appDriver';
import { createImagePdf } from '@/test/imagePdf';
import { PdfBuilder } from '@/test/pdfBuilder';
import { buildEncryptedPdf } from '@/test/pdfEdits';
import { createTestDevice } from '@/test/testServices';

const PASSING_PDF = createImagePdf([{ sizePt: 360 }]);

it('check 1: shows the empty state and the import button on a fresh install', async () => {
  await launchApp();

  expect(await screen.findByText('No audits yet.')).toBeVisible();
  expect(screen.getByText('Import a PDF to measure its images')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import PDF' })).toBeVisible();
});

it.each([
  { check: 2, sizePt: 360, dpi: '300.0', band: 'OK', gate: 'Pass' },
  { check: 3, sizePt: 720, dpi: '150.0', band: 'Review', gate: 'Review' },
  { check: 3, sizePt: 800, dpi: '135.0', band: 'Blocker', gate: 'Blocked' },
  { check: 4, sizePt: 144, dpi: '750.0', band: 'Oversampled', gate: 'Pass' },
])(
  'check $check: shows 1500 px at $sizePt pt as $dpi DPI, band $band and gate $gate',
  async ({ sizePt, dpi, band, gate }) => {
    await launchWithAudit(createImagePdf([{ sizePt }]));

    const gateCard = within(screen.getByLabelText(new RegExp(`^${gate}, lowest ${dpi} DPI`)));
    expect(gateCard.getByText(dpi)).toBeVisible();
    expect(gateCard.getByText(gate)).toBeVisible();
    expect(screen.getByLabelText(new RegExp(`^${band}: 1 placement`))).toBeVisible();
  },
);

it('check 7: refuses a password-protected PDF and keeps the audit count', async () => {
  const device = await launchWithAudit(PASSING_PDF);
  await press('Back');

  await pickPdf(device, buildEncryptedPdf('secret'));

  expect(await screen.findByText('This PDF needs a password')).toBeVisible();
  await press('Back');
  expect(screen.getByText('1 audit · none blocked')).toBeVisible();
  expect(device.sourceFiles.size).toBe(1);
});

it('names the limit that a file exceeds', async () => {
  const error = new PdfReadError({ code: 'limitExceeded', limit: 'placementCount' }, 'limit');
  const device = await launchApp(createTestDevice(), {
    pdfReader: { analyzePdf: () => Promise.reject(error) },
  });

  await pickPdf(device, PASSING_PDF);

  expect(await screen.findByText(/more than 250,000 placements/)).toBeVisible();
});

it('stays on the list when the picker is cancelled', async () => {
  await launchApp();

  await press('Import PDF');

  expect(screen.getByText('No audits yet.')).toBeVisible();
});

it('lists a saved audit under its typed name after a restart', async () => {
  const device = await launchApp();
  await pickPdf(device, createImagePdf([{ sizePt: 800 }]));
  await typeText('Job name', 'Spring flyer');
  await press('Save audit');
  await screen.findByRole('button', { name: 'Placements' });

  await restartApp(device);

  expect(await screen.findByLabelText(/^Spring flyer, Blocked, lowest 135.0 DPI/)).toBeVisible();
});

it('does not save without a job name', async () => {
  const device = await launchApp();
  await pickPdf(device, PASSING_PDF);

  await typeText('Job name', '   ');
  await press('Save audit');

  expect(screen.getByText('Enter a job name to save this audit.')).toBeVisible();
  expect(await countAudits(device)).toBe(0);
});

it('saves nothing and leaves no file when the name step is left', async () => {
  const device = await launchApp();
  await pickPdf(device, PASSING_PDF);
  await screen.findByLabelText('Job name');

  await press('Back');

  expect(await countAudits(device)).toBe(0);
  expect(device.sourceFiles.size).toBe(0);
});

it('asks before it discards a typed job name', async () => {
  const device = await launchApp();
  await pickPdf(device, PASSING_PDF);
  await typeText('Job name', 'Spring flyer');

  await press('Back');
  expect(screen.getByText('Discard this audit?')).toBeVisible();
  await press('Discard');

  expect(screen.getByText('No audits yet.')).toBeVisible();
});

it('says that a PDF without images has none', async () => {
  const device = await launchApp();

  await pickPdf(device, createImagePdf([]));

  expect(await screen.findByText('No raster images found')).toBeVisible();
});

it('saves a PDF without images with the gate "No images"', async () => {
  await launchWithAudit(createImagePdf([]));

  expect(screen.getByText('No images')).toBeVisible();
});

it('shows the visual checks and the unreadable page beside a pass', async () => {
  const builder = new PdfBuilder();
  const resources = `/XObject << /Im0 ${builder.addImage({ width: 1500, height: 1500 })} >>`;
  builder.addPage({ resources, content: '360 0 0 360 0 0 cm /Im0 Do' });
  builder.addPage({ content: '/Missing Do' });
  const device = await launchApp();

  await importPdf(device, builder.build());

  expect(screen.getByLabelText(/^Pass, 1 to check.*could not fully read page 2/)).toBeVisible();
});
