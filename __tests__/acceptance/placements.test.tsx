import { screen, waitFor } from '@testing-library/react-native';

import { getRowLabels, launchWithAudit, press, restartApp } from '@/test/appDriver';
import { createImagePdf } from '@/test/imagePdf';
import { PdfBuilder } from '@/test/pdfBuilder';

const MIXED_PDF = createImagePdf([
  { name: 'Im10', sizePt: 360 },
  { name: 'Im2', sizePt: 800 },
  { name: 'Im1', sizePt: 300 },
  { name: 'Im4', sizePt: 1000 },
  { name: 'Im3', sizePt: 200 },
]);
const STENCIL_PDF = createImagePdf([{ sizePt: 720, entries: '/ImageMask true' }]);

function getRowNames(): (string | undefined)[] {
  return getRowLabels(/^Page \d+ · /).map((label) => /· (\w+)/.exec(label)?.[1]);
}

async function openLowestPlacement(pdf: Uint8Array) {
  const device = await launchWithAudit(pdf);
  await press(/^(Blocked|Review|Pass), /);
  await screen.findByLabelText(/^Minimum DPI/);
  return device;
}

describe('the list', () => {
  it('check 5: shows exactly the 2 blockers after a tap on Blocker', async () => {
    await launchWithAudit(MIXED_PDF);

    await press(/^Blocker: 2 placements/);

    await waitFor(() => expect(getRowNames()).toEqual(['Im2', 'Im4']));
  });

  it.each([
    ['page', ['Im10', 'Im2', 'Im1', 'Im4', 'Im3']],
    ['lowest DPI', ['Im4', 'Im2', 'Im10', 'Im1', 'Im3']],
    ['name', ['Im1', 'Im2', 'Im3', 'Im4', 'Im10']],
  ])('sorts by %s', async (sort, expectedNames) => {
    await launchWithAudit(MIXED_PDF);
    await press('Placements');

    await press(`Sort by ${sort}`, 'radio');

    await waitFor(() => expect(getRowNames()).toEqual(expectedNames));
  });

  it('explains an empty filter', async () => {
    await launchWithAudit(MIXED_PDF);
    await press('Placements');

    await press('Review 0', 'radio');

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });

  it('shows the reason on a row that needs a visual check', async () => {
    await launchWithAudit(STENCIL_PDF);

    await press('Needs visual check (1)');

    expect(await screen.findByText(/^Stencil mask/)).toBeVisible();
  });

  it('groups the placements of one image into a row that opens them', async () => {
    const logo = { name: 'Logo', sizePt: 800 };
    await launchWithAudit(createImagePdf([logo], [logo], [logo]));
    await press('Placements');

    await press('Group by image', 'switch');
    await press(/3 placements, lowest 135.0 DPI/);

    expect(screen.getByText('Uses of this image')).toBeVisible();
    await waitFor(() => expect(getRowNames()).toEqual(['Logo', 'Logo', 'Logo']));
  });
});

describe('the detail', () => {
  it('check 2: shows the placed size and both DPI values', async () => {
    await openLowestPlacement(createImagePdf([{ sizePt: 360 }]));

    expect(screen.getByLabelText('Placed size: 5.00 × 5.00 in 127.0 × 127.0 mm')).toBeVisible();
    expect(screen.getByLabelText('DPI horizontal: 300.0')).toBeVisible();
    expect(screen.getByLabelText('DPI vertical: 300.0')).toBeVisible();
    expect(screen.getByLabelText('Band: OK')).toBeVisible();
  });

  it('check 6: shows the filter and the soft mask of a JPEG', async () => {
    const builder = new PdfBuilder();
    const size = { width: 1500, height: 1500 };
    const maskRef = builder.addImage({
      ...size,
      entries: '/ColorSpace /DeviceGray /BitsPerComponent 8',
    });
    const imageRef = builder.addImage({
      ...size,
      entries: `/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /SMask ${maskRef}`,
    });
    builder.addPage({
      resources: `/XObject << /Im0 ${imageRef} >>`,
      content: '360 0 0 360 0 0 cm /Im0 Do',
    });

    await openLowestPlacement(builder.build());

    expect(screen.getByLabelText('Filter: DCTDecode')).toBeVisible();
    expect(screen.getByLabelText('Soft mask: Yes')).toBeVisible();
  });

  it('gives both ways to fix a low placement', async () => {
    await openLowestPlacement(createImagePdf([{ sizePt: 720 }]));

    expect(
      screen.getByText(
        /at least 3,000 × 3,000 px, or print this one no larger than 5.00 × 5.00 in/,
      ),
    ).toBeVisible();
  });

  it('names the other pages that use the image', async () => {
    const logo = { sizePt: 360 };
    await openLowestPlacement(createImagePdf([logo], [logo], [], [logo]));

    expect(screen.getByLabelText('Used on other pages: Yes, pages 2 and 4')).toBeVisible();
  });

  it('gives the derived DPI of an unmeasured placement', async () => {
    await launchWithAudit(STENCIL_PDF);
    await press('Needs visual check (1)');

    await press(/^Page 1 · Im0/);

    expect(await screen.findByText(/about 150 DPI, not counted in the gate/)).toBeVisible();
  });

  it('steps to the next placement within the filter', async () => {
    await launchWithAudit(MIXED_PDF);
    await press(/^Blocker: 2 placements/);
    await press(/^Page 1 · Im2/);

    await press('Next placement');

    expect(await screen.findByText('2 of 2 blockers')).toBeVisible();
    expect(screen.getByText('Page 1 · Im4')).toBeVisible();
  });

  it('puts millimeters first after a restart once they are chosen', async () => {
    const device = await launchWithAudit(createImagePdf([{ sizePt: 360 }]));
    await press('Back');
    await press('Settings', 'tab');
    await press('Millimeters', 'radio');

    await restartApp(device);
    await press(/^Flyer, Pass/);
    await press(/^Pass, /);

    expect(await screen.findByLabelText(/^Placed size: 127.0 × 127.0 mm/)).toBeVisible();
  });
});
