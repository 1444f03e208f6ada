import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { dismissToast } from '@/stores/toastStore';

import { createTestDevice, type TestDevice } from './testServices';

type Name = string | RegExp;
type ReactTestInstance = ReturnType<typeof screen.getByRole>;

/** Starts the app on `device`, as a new process would, and waits for its first screen. */
export async function launchApp(
  device: TestDevice = createTestDevice(),
  overrides: Partial<AppServices> = {},
): Promise<TestDevice> {
  // The app runs on real timers and promises, so its updates are not confined to `act` scopes.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  dismissToast();
  render(<App services={device.createServices(overrides)} />);
  await waitForIdle();
  return device;
}

export async function restartApp(device: TestDevice, overrides?: Partial<AppServices>) {
  screen.unmount();
  await launchApp(device, overrides);
}

/** Waits until pending queries have rendered and nothing shows a loading state. */
export async function waitForIdle(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  await waitFor(() =>
    expect(screen.queryAllByText(/^(Loading|Opening your|Comparing)/)).toHaveLength(0),
  );
}

export async function press(name: Name, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
}

/** Picks a file from a tab root, which starts its analysis. */
export async function pickPdf(device: TestDevice, bytes: Uint8Array, fileName = 'Flyer.pdf') {
  device.queuePickedFile(fileName, bytes);
  await press('Import PDF');
}

/** Imports a file under its default job name and waits for its proof board. */
export async function importPdf(device: TestDevice, bytes: Uint8Array, fileName?: string) {
  await pickPdf(device, bytes, fileName);
  await press('Save audit');
  await screen.findByRole('button', { name: 'Placements' });
}

/** Starts the app and imports one file. */
export async function launchWithAudit(bytes: Uint8Array, fileName?: string): Promise<TestDevice> {
  const device = await launchApp();
  await importPdf(device, bytes, fileName);
  return device;
}

/** Returns the offset of the list cell around `element`. */
function getCellOffset(element: ReactTestInstance | null): number {
  if (element === null) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent);
}

/** Returns the labels of matching rows from top to bottom. Recycled cells are in no tree order. */
export function getRowLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name: pattern })
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(({ props }): string => props.accessibilityLabel);
}

export async function countAudits(device: TestDevice): Promise<number> {
  return (await device.querySql('SELECT id FROM audits')).length;
}
