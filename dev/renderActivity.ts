import type { PageRenderer } from '@/services/rendering/pageRenderer';

/** Sets `data-rendering` on the body while a page image is pending, for screenshots to await. */
export function exposeRenderActivity(pageRenderer: PageRenderer): PageRenderer {
  let pendingCount = 0;

  function changePendingCount(delta: number): void {
    pendingCount += delta;
    document.body.toggleAttribute('data-rendering', pendingCount > 0);
  }

  return {
    ...pageRenderer,
    renderPage(request, signal) {
      changePendingCount(1);
      return pageRenderer.renderPage(request, signal).finally(() => changePendingCount(-1));
    },
  };
}
