import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  countAudits,
  getRowLabels,
  importPdf,
  launchWithAudit,
  press,
  restartApp,
  typeText,
  waitForIdle,
} from '@/test/appDriver';
import { createImagePdf } from '@/test/imagePdf';

const PDF = createImagePdf([{ sizePt: 360 }]);
const ORIGINAL_ROW = /^Flyer, Pass/;
const COPY_ROW = /^Flyer \(rev 2\), Pass/;

async function launchOnList(fileName?: string) {
  const device = await launchWithAudit(PDF, fileName);
  await press('Back');
  return device;
}

async function deleteByLongPress(row: RegExp): Promise<void> {
  fireEvent(await screen.findByRole('button', { name: row }), 'longPress');
  await press('Delete');
  await press('Delete');
}

async function readNotes(row: RegExp): Promise<string> {
  await press(row);
  await press('Notes');
  const notes: string = screen.getByLabelText('Job notes').props.value;
  await press('Back');
  await press('Back');
  return notes;
}

describe('notes', () => {
  it('check 9: keeps the notes of a duplicate apart from the original after a restart', async () => {
    const device = await launchWithAudit(PDF);
    await press('Duplicate');
    await screen.findByRole('heading', { name: 'Flyer (rev 2)' });
    await press('Notes');
    await typeText('Job notes', 'New cover is coming.');
    await press('Back');
    await screen.findByText('New cover is coming.');

    await restartApp(device);

    expect(await readNotes(COPY_ROW)).toBe('New cover is coming.');
    expect(await readNotes(ORIGINAL_ROW)).toBe('');
  });

  it('saves when the app goes to the background', async () => {
    const device = await launchWithAudit(PDF);
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await press('Notes');
    await typeText('Job notes', 'Call the printer.');

    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
    await waitForIdle();
    await restartApp(device);

    expect(await readNotes(ORIGINAL_ROW)).toBe('Call the printer.');
  });

  it('renames the job', async () => {
    await launchWithAudit(PDF);
    await press('Notes');

    await typeText('Job name', 'Autumn flyer');
    await press('Back');

    expect(await screen.findByRole('heading', { name: 'Autumn flyer' })).toBeVisible();
  });

  it('keeps the old name if the name is emptied', async () => {
    await launchWithAudit(PDF);
    await press('Notes');

    await typeText('Job name', '');
    await press('Back');

    expect(await screen.findByRole('heading', { name: 'Flyer' })).toBeVisible();
  });
});

describe('duplicate', () => {
  it('is a swipe action', async () => {
    await launchOnList();

    fireEvent.press(screen.getByLabelText('Duplicate Flyer', { includeHiddenElements: true }));

    expect(await screen.findByRole('button', { name: COPY_ROW })).toBeVisible();
  });

  it('is an accessibility action', async () => {
    await launchOnList();

    fireEvent(screen.getByRole('button', { name: ORIGINAL_ROW }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Duplicate' },
    });

    expect(await screen.findByRole('button', { name: COPY_ROW })).toBeVisible();
  });

  it('makes one copy on a double tap', async () => {
    const device = await launchWithAudit(PDF);
    const button = screen.getByRole('button', { name: 'Duplicate' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByRole('heading', { name: 'Flyer (rev 2)' });

    expect(await countAudits(device)).toBe(2);
  });

  it('links the copy to its parent', async () => {
    await launchWithAudit(PDF);
    await press('Duplicate');

    await press(/^Flyer, Earlier revision/);

    expect(await screen.findByLabelText(/^Flyer \(rev 2\), Later revision/)).toBeVisible();
  });
});

describe('delete', () => {
  it('check 11: removes the audit and its file, also after a restart', async () => {
    const device = await launchOnList();

    await deleteByLongPress(ORIGINAL_ROW);
    await screen.findByText('No audits yet.');
    await restartApp(device);

    expect(await screen.findByText('No audits yet.')).toBeVisible();
    expect(device.sourceFiles.size).toBe(0);
  });

  it('keeps the audit if the confirmation is cancelled', async () => {
    const device = await launchOnList();
    fireEvent.press(screen.getByLabelText('Delete Flyer', { includeHiddenElements: true }));

    await press('Cancel');

    expect(await countAudits(device)).toBe(1);
  });

  it("keeps a revision's placements when its parent is deleted", async () => {
    const device = await launchWithAudit(PDF);
    await press('Duplicate');
    await screen.findByRole('heading', { name: 'Flyer (rev 2)' });
    await restartApp(device);

    await deleteByLongPress(ORIGINAL_ROW);
    await press(COPY_ROW);
    await press('Placements');

    expect(await screen.findByLabelText(/^Page 1 · Im0, OK/)).toBeVisible();
  });

  it('removes every audit from Settings after a confirmation', async () => {
    const device = await launchOnList();
    await press('Settings', 'tab');

    await press('Delete all audits');
    await press('Delete all');

    expect(await screen.findByText('0 audits')).toBeVisible();
    expect(device.sourceFiles.size).toBe(0);
  });
});

describe('search', () => {
  it('finds a job regardless of case and accents', async () => {
    const device = await launchOnList('ŁÓDŹ poster.pdf');
    await importPdf(device, PDF);
    await press('Back');

    await typeText('Search by job name', 'łódź');

    await waitFor(() =>
      expect(getRowLabels(/, Pass, /)).toEqual([expect.stringMatching(/^ŁÓDŹ poster/)]),
    );
  });

  it('treats % as text and says that nothing matches', async () => {
    await launchOnList();

    await typeText('Search by job name', '%');

    expect(await screen.findByText('No matching jobs')).toBeVisible();
  });
});
