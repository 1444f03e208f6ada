import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PREVIEW_CAVEAT } from '@/constants/resultText';
import {
  type PageImage,
  type PageImageRequest,
  RenderError,
  type RenderErrorCode,
} from '@/services/rendering/pageRenderer';
import { useSettingsStore } from '@/stores/settingsStore';
import { importPdf, launchApp, press, waitForIdle } from '@/test/appDriver';
import { createPlacement } from '@/test/factories';
import { createFakePdfReader } from '@/test/fakePdfReader';
import { createTestDevice } from '@/test/testServices';

// The app loads Gesture Handler from its source, so the helpers must share that build's registry.
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);

/** On a US Letter page: a blocker fills the top half, and an OK picture the bottom half. */
const PLACEMENTS = [
  createPlacement(72, { resourceName: 'Top', matrix: [612, 0, 0, 396, 0, 396] }),
  createPlacement(300, { resourceName: 'Bottom', paintOrder: 1, matrix: [612, 0, 0, 396, 0, 0] }),
];
const VIEWPORT_SIZE = { width: 370, height: 600 };
const IMAGE: PageImage = { uri: 'memory:///page.jpg', readBytes: async () => new Uint8Array() };
const HIDDEN = { includeHiddenElements: true };

const renderPage = jest.fn<Promise<PageImage>, [PageImageRequest]>();

async function layOutViewport(): Promise<void> {
  const viewport = await screen.findByTestId('page-viewport');
  fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
  await screen.findByRole('img', { name: /^Preview of page/ });
  await waitForIdle();
}

async function openFirstPage(): Promise<void> {
  const device = await launchApp(createTestDevice(), {
    pdfReader: createFakePdfReader(PLACEMENTS, 2),
    pageRenderer: { renderPage, pruneCache: async () => undefined },
  });
  await importPdf(device, new Uint8Array(8));
  await press(/^View page 1/);
  await layOutViewport();
}

function fireTap(testId: 'page-tap' | 'page-double-tap', y: number): void {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 185, y }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Searches only the page, since the proof board beneath it shows the same figures. */
function queryOutlineLabel(text: string) {
  return within(screen.getByRole('img', { name: /^Preview of page/ })).queryByText(text, HIDDEN);
}

async function waitForZoomedRequest(): Promise<PageImageRequest | undefined> {
  await screen.findByRole('button', { name: 'Fit the page' });
  await waitFor(() => expect(renderPage.mock.lastCall?.[0].region).toBeDefined());
  return renderPage.mock.lastCall?.[0];
}

beforeEach(() => {
  renderPage.mockReset().mockResolvedValue(IMAGE);
});

test('says that the page is not a color proof', async () => {
  await openFirstPage();
  expect(screen.getByText(PREVIEW_CAVEAT)).toBeOnTheScreen();
});

test('shows the page size in the chosen unit', async () => {
  await openFirstPage();
  act(() => useSettingsStore.setState({ units: 'mm' }));
  expect(screen.getByText('215.9 × 279.4 mm')).toBeOnTheScreen();
});

test('steps to the next page, and stops at the last', async () => {
  await openFirstPage();
  await press('Next page');
  expect(await screen.findByText('No images on this page')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Page 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('hides the outlines on request', async () => {
  await openFirstPage();
  expect(queryOutlineLabel('72.0')).not.toBeNull();
  await press('Hide outlines');
  expect(queryOutlineLabel('72.0')).toBeNull();
});

test('opens the placement whose outline is tapped', async () => {
  await openFirstPage();
  fireTap('page-tap', 400);
  expect(await screen.findByRole('heading', { name: 'Page 1 · Bottom' })).toBeOnTheScreen();
});

test('opens a placement from the list, without a gesture', async () => {
  await openFirstPage();
  await press('2 placements');
  await press(/^Page 1 · Top/);
  expect(await screen.findByRole('heading', { name: 'Page 1 · Top' })).toBeOnTheScreen();
});

test('does not grow the stack when going between the page and its placements', async () => {
  await openFirstPage();
  fireTap('page-tap', 400);
  await press('View on page 1');
  await layOutViewport();
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Placements' })).toBeOnTheScreen();
});

test('renders the visible region again after a pinch', async () => {
  await openFirstPage();
  const pinchEvent = { focalX: 185, focalY: 300, numberOfPointers: 2 };
  fireGestureHandler(getByGestureTestId('page-pinch'), [
    { ...pinchEvent, scale: 1 },
    { ...pinchEvent, scale: 1 },
    { ...pinchEvent, scale: 4 },
    { ...pinchEvent, scale: 4 },
  ]);
  expect((await waitForZoomedRequest())?.region?.width).toBeCloseTo(370 / (346 * 4));
});

test('zooms toward a double tap', async () => {
  await openFirstPage();
  fireTap('page-double-tap', 500);
  expect((await waitForZoomedRequest())?.region?.y).toBeGreaterThan(0.5);
});

test.each<[RenderErrorCode, RegExp]>([
  ['timeout', /took too long/],
  ['byteBudgetExceeded', /more of the file/],
  ['sourceMissing', /saved copy of this PDF is missing/],
  ['processTerminated', /low on memory/],
  ['renderFailed', /could not be drawn/],
])('explains %s and keeps the outlines', async (code, message) => {
  renderPage.mockRejectedValue(new RenderError(code, code));
  await openFirstPage();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(queryOutlineLabel('72.0')).not.toBeNull();
});

test('shows the page after Try again succeeds', async () => {
  renderPage.mockRejectedValue(new RenderError('timeout', 'timeout'));
  await openFirstPage();
  await screen.findByRole('alert');
  renderPage.mockResolvedValue(IMAGE);
  await press('Try again');
  const preview = screen.getByRole('img', { name: 'Preview of page 1' });
  expect(await within(preview).findByTestId('rendered-image', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});
