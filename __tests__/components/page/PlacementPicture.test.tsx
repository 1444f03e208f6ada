import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { PlacementPicture } from '@/components/page/PlacementPicture';
import type { PlacementFacts } from '@/domain/placement';
import { ServicesContext } from '@/hooks/useServices';
import type { PageImage, PageImageRequest } from '@/services/rendering/pageRenderer';
import { createAudit, createPages, createPlacement } from '@/test/factories';
import { createTestDevice } from '@/test/testServices';

const FIRST_PLACEMENT = createPlacement(72, { matrix: [306, 0, 0, 396, 0, 396] });
const SECOND_PLACEMENT = createPlacement(300, { paintOrder: 1 });
const AUDIT = createAudit([FIRST_PLACEMENT, SECOND_PLACEMENT]);

function createPicture(placement: PlacementFacts) {
  return (
    <PlacementPicture
      audit={AUDIT}
      placement={placement}
      width={44}
      height={44}
      contentFit="contain"
    />
  );
}

function queryImage() {
  return screen.queryByTestId('rendered-image', { includeHiddenElements: true });
}

/** Only the first request resolves. */
async function renderFirstPicture() {
  const renderPage = jest
    .fn<Promise<PageImage>, [PageImageRequest, AbortSignal?]>()
    .mockResolvedValueOnce({ uri: 'memory:///first.jpg', readBytes: jest.fn() })
    .mockReturnValue(new Promise(() => undefined));
  const services = createTestDevice().createServices({
    pageRenderer: { renderPage, pruneCache: jest.fn() },
  });
  await services.auditRepository.open();
  await services.auditRepository.createAudit(AUDIT, createPages(1), [
    FIRST_PLACEMENT,
    SECOND_PLACEMENT,
  ]);

  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  render(createPicture(FIRST_PLACEMENT), { wrapper });
  await waitFor(() => expect(queryImage()).not.toBeNull());
  return renderPage;
}

test("requests the placement's region of its page", async () => {
  const renderPage = await renderFirstPicture();
  expect(renderPage.mock.calls[0]?.[0]).toMatchObject({
    pageIndex: 1,
    region: { x: 0, y: 0, width: 0.5, height: 0.5 },
  });
});

test('drops the previous picture as soon as its row is recycled', async () => {
  await renderFirstPicture();
  screen.rerender(createPicture(SECOND_PLACEMENT));
  expect(queryImage()).toBeNull();
});

test('cancels the request of a row that scrolls away', async () => {
  const renderPage = await renderFirstPicture();
  screen.rerender(createPicture(SECOND_PLACEMENT));
  screen.unmount();
  expect(renderPage.mock.calls[1]?.[1]?.aborted).toBe(true);
});

test('requests nothing for a placement without a position', async () => {
  const renderPage = await renderFirstPicture();
  screen.rerender(createPicture({ ...SECOND_PLACEMENT, matrix: null }));
  expect(renderPage).toHaveBeenCalledTimes(1);
});
