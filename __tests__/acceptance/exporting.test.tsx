import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { importPdf, launchApp, launchWithAudit, press, waitForIdle } from '@/test/appDriver';
import { createImagePdf } from '@/test/imagePdf';
import { createTestDevice, type TestDevice } from '@/test/testServices';

const PDF = createImagePdf([{ name: 'Im#2C0', sizePt: 360 }, { sizePt: 800 }]);
const CSV_OPTION = 'CSV manifest, Flyer-audit.csv';
const REPORT_OPTION = 'PDF audit report, Flyer-audit.pdf';

async function exportFile(device: TestDevice, option: string): Promise<Uint8Array> {
  const fileIndex = device.sharedFiles.length;
  await press(option);
  return waitFor(() => {
    const file = device.sharedFiles[fileIndex];
    if (file === undefined) throw new Error(`sharedFiles has no entry at index ${fileIndex}`);
    return file.bytes;
  });
}

afterEach(() => jest.restoreAllMocks());

it('check 8: shares a CSV with a quoted comma, CRLF and one line per placement', async () => {
  const device = await launchWithAudit(PDF);
  await press('Export');

  const lines = strFromU8(await exportFile(device, CSV_OPTION)).split(/(?<=\n)/);

  expect(lines).toEqual([
    expect.stringMatching(/^page,resource,.*\r\n$/),
    expect.stringMatching(/^1,"Im,0",.*\r\n$/),
    expect.stringMatching(/^1,Im1,.*\r\n$/),
  ]);
});

it('check 12: imports and exports both files without a network API', async () => {
  const callNetworkApi = jest.fn(() => {
    throw new Error('The network is unavailable');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: callNetworkApi, configurable: true });
  }

  const device = await launchWithAudit(PDF);
  await press('Export');
  const report = await exportFile(device, REPORT_OPTION);
  const manifest = await exportFile(device, CSV_OPTION);

  expect(strFromU8(report.subarray(0, 5))).toBe('%PDF-');
  expect(strFromU8(manifest)).toMatch(/^page,/);
  expect(callNetworkApi).not.toHaveBeenCalled();
});

it('shares once on a double tap', async () => {
  const device = await launchWithAudit(PDF);
  await press('Export');
  const option = screen.getByRole('button', { name: CSV_OPTION });

  fireEvent.press(option);
  fireEvent.press(option);
  await screen.findByText(/^Nothing leaves this device/);
  await waitForIdle();

  expect(device.sharedFiles).toHaveLength(1);
});

it('shares nothing and leaves no file after Cancel', async () => {
  const device = await launchWithAudit(PDF);
  await press('Export');

  fireEvent.press(screen.getByRole('button', { name: REPORT_OPTION }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await screen.findByText(/^Nothing leaves this device/);

  expect(device.sharedFiles).toHaveLength(0);
  expect(device.exportFiles.size).toBe(0);
});

it('says that a full disk made the export fail', async () => {
  const device = createTestDevice();
  const { exportFiles } = device.createServices();
  jest.spyOn(exportFiles, 'createFile').mockRejectedValue(new Error('No space left on device'));
  await importPdf(await launchApp(device, { exportFiles }), PDF);
  await press('Export');

  await press(CSV_OPTION);

  expect(await screen.findByText(/^The export failed.*out of storage/)).toBeVisible();
});

it('warns beforehand about characters that the report cannot print', async () => {
  await launchWithAudit(PDF, '東京.pdf');

  await press('Export');

  expect(await screen.findByText(/font lacks some characters \(東 京\)/)).toBeVisible();
});
