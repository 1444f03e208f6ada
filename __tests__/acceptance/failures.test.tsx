import { fireEvent, screen } from '@testing-library/react-native';

import { type AuditRepository, StorageError } from '@/services/storage/auditRepository';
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
import { createTestDevice, type TestDevice } from '@/test/testServices';

const PDF = createImagePdf([{ sizePt: 360 }]);
const ROW = /^Flyer, Pass/;
const DISK_FULL = new StorageError('diskFull', 'database or disk is full');

/** Returns the device's repository, whose next call of `method` rejects with `error`. */
function createFailingRepository(
  device: TestDevice,
  method: keyof AuditRepository,
  error = DISK_FULL,
) {
  const { auditRepository } = device.createServices();
  jest.spyOn(auditRepository, method).mockRejectedValueOnce(error);
  return { auditRepository };
}

async function launchWithFailure(method: keyof AuditRepository, error?: StorageError) {
  const device = await launchWithAudit(PDF);
  await restartApp(device, createFailingRepository(device, method, error));
  return device;
}

async function failNotesSave(): Promise<void> {
  await launchWithFailure('updateAudit');
  await press(ROW);
  await press('Notes');
  await typeText('Job notes', 'Keep this text.');
  await press('Back');
  await screen.findByText(/^Your changes were not saved/);
}

afterEach(() => jest.restoreAllMocks());

it('opens the audits on a retry after the database failed to open', async () => {
  await launchWithFailure('open', new StorageError('openFailed', 'unable to open'));
  expect(await screen.findByText('Your audits could not be opened')).toBeVisible();

  await press('Try again');

  expect(await screen.findByRole('button', { name: ROW })).toBeVisible();
});

it('asks for an update if the database is from a newer version', async () => {
  const device = await launchWithAudit(PDF);
  await device.querySql('PRAGMA user_version = 999');

  await restartApp(device);

  expect(await screen.findByText('Update Dotgate')).toBeVisible();
  expect(device.sourceFiles.size).toBe(1);
});

it('lists the other audits beside an invalid one', async () => {
  const device = await launchWithAudit(PDF, 'Damaged.pdf');
  await press('Back');
  await importPdf(device, PDF);
  await device.querySql("UPDATE audits SET gate_state = 'x' WHERE job_name = 'Damaged'");

  await restartApp(device);

  expect(await screen.findByText(/Its saved data is damaged/)).toBeVisible();
  expect(screen.getByRole('button', { name: ROW })).toBeVisible();
});

it('says that an audit no longer exists', async () => {
  await launchWithFailure('getAudit', new StorageError('notFound', 'no such audit'));

  await press(ROW);

  expect(await screen.findByText('This audit no longer exists')).toBeVisible();
});

it('replaces a screen that throws, and goes back from it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await launchWithAudit(PDF);
  const { auditRepository } = device.createServices();
  await restartApp(device, { auditRepository });
  const getAudit = auditRepository.getAudit.bind(auditRepository);
  jest.spyOn(auditRepository, 'getAudit').mockImplementation(async (auditId) => ({
    ...(await getAudit(auditId)),
    get jobName(): string {
      throw new Error('jobName is unreadable');
    },
  }));

  await press(ROW);
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  await press('Back');

  expect(screen.getByRole('button', { name: ROW })).toBeVisible();
});

it('saves an import on a retry after the first save failed', async () => {
  const device = createTestDevice();
  await launchApp(device, createFailingRepository(device, 'createAudit'));
  await pickPdf(device, PDF);
  await press('Save audit');
  expect(await screen.findByText(/The audit was not saved.*out of storage/)).toBeVisible();

  await press('Save audit');

  expect(await screen.findByRole('button', { name: 'Placements' })).toBeVisible();
});

it('keeps the typed notes when their save fails', async () => {
  await failNotesSave();

  expect(screen.getByLabelText('Job notes')).toHaveDisplayValue('Keep this text.');
});

it('saves the notes and leaves on a retry', async () => {
  await failNotesSave();

  await press('Try again');

  expect(await screen.findByLabelText('Job notes, Keep this text.')).toBeVisible();
});

it('lets the user leave without notes that cannot be saved', async () => {
  await failNotesSave();

  await press('Discard changes');

  expect(await screen.findByRole('button', { name: 'Placements' })).toBeVisible();
});

it('reports a failed duplicate', async () => {
  const device = await launchWithFailure('copyAudit');
  await press(ROW);

  await press('Duplicate');

  expect(await screen.findByText(/^The audit was not duplicated/)).toBeOnTheScreen();
  expect(await countAudits(device)).toBe(1);
});

it('reports a failed delete and keeps the audit', async () => {
  await launchWithFailure('deleteAudit');
  fireEvent(await screen.findByRole('button', { name: ROW }), 'longPress');

  await press('Delete');
  await press('Delete');

  expect(await screen.findByText(/^The audit was not deleted/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ROW })).toBeVisible();
});

it('lists the audits if the settings cannot be read', async () => {
  const device = await launchWithAudit(PDF);
  const fail = () => Promise.reject(new Error('EIO'));

  await restartApp(device, { keyValueStore: { getItem: fail, setItem: fail } });

  expect(await screen.findByRole('button', { name: ROW })).toBeVisible();
});

it('keeps the units if they cannot be stored', async () => {
  await launchApp(createTestDevice(), {
    keyValueStore: { getItem: async () => null, setItem: () => Promise.reject(new Error('EIO')) },
  });
  await press('Settings', 'tab');

  await press('Millimeters', 'radio');

  expect(await screen.findByText(/^The units were not changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Inches' })).toBeChecked();
});
