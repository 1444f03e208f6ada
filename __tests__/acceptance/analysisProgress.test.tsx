import { act, screen, waitFor } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import type { PdfReader } from '@/services/pdf/pdfReader';
import { countAudits, launchApp, pickPdf, press } from '@/test/appDriver';
import { createImagePdf } from '@/test/imagePdf';
import { createTestDevice } from '@/test/testServices';
import { throwIfCancelled, yieldToEventLoop } from '@/utils/timeSlices';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const PDF = createImagePdf([{ sizePt: 360 }]);

/** Reports half of `pageCount` pages, and then runs until it is cancelled. */
function createUnfinishedReader(pageCount: number): PdfReader {
  return {
    async analyzePdf(_source, { signal, onProgress } = {}) {
      const completedPageCount = pageCount / 2;
      onProgress?.({ pageCount, completedPageCount, placementCount: 138, lastPage: null });
      for (;;) {
        throwIfCancelled(signal);
        await yieldToEventLoop();
      }
    },
  };
}

async function startAnalysis(pageCount = 64) {
  const pdfReader = createUnfinishedReader(pageCount);
  const device = await launchApp(createTestDevice(), { pdfReader });
  await pickPdf(device, PDF);
  await screen.findByText('138 placements so far');
  return device;
}

it('shows the page that the analysis has reached', async () => {
  await startAnalysis();

  expect(screen.getByText('Page 32 of 64')).toBeVisible();
});

it('announces the progress to a screen reader', async () => {
  await startAnalysis();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Measuring images, 50 percent',
  );
});

it('keeps the display awake', async () => {
  await startAnalysis();

  expect(KeepAwake.useKeepAwake).toHaveBeenCalled();
});

it('warns about more than 2,000 pages and proceeds', async () => {
  await startAnalysis(2002);

  expect(screen.getByText(/large file \(over 2,000 pages\)/)).toBeVisible();
});

it('returns to the list with nothing saved after Cancel', async () => {
  const device = await startAnalysis();

  await press('Cancel');

  expect(screen.getByText('No audits yet.')).toBeVisible();
  await waitFor(() => expect(device.sourceFiles.size).toBe(0));
  expect(await countAudits(device)).toBe(0);
});

describe('a PDF opened from another app', () => {
  it('goes straight to analysis on a cold start', async () => {
    const device = createTestDevice();
    device.sendIncomingFile('From mail.pdf', PDF);

    await launchApp(device);

    expect(await screen.findByLabelText('Job name')).toHaveDisplayValue('From mail');
  });

  it('goes straight to analysis from the Settings tab', async () => {
    const device = await launchApp();
    await press('Settings', 'tab');

    act(() => device.sendIncomingFile('From chat.pdf', PDF));

    expect(await screen.findByLabelText('Job name')).toHaveDisplayValue('From chat');
  });

  it('waits for the import that is in progress', async () => {
    const device = await launchApp();
    act(() => {
      device.sendIncomingFile('First.pdf', PDF);
      device.sendIncomingFile('Second.pdf', PDF);
    });
    await screen.findByDisplayValue('First');

    await press('Save audit');

    expect(await screen.findByDisplayValue('Second')).toBeVisible();
    expect(await countAudits(device)).toBe(1);
  });
});
