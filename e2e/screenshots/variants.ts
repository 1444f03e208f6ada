import { type PreviewApp, test } from '../support/previewApp';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];
/** Long enough for an animation to end, and for a screen to request its page images. */
const SETTLE_MS = 600;

export type Capture = (name: string) => Promise<void>;

/** Runs `tour` in both themes at each size. Pictures go to `screenshots/<theme>-<width>/`. */
export function defineTour(
  title: string,
  tour: (app: PreviewApp, capture: Capture) => Promise<void>,
) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const viewport of VIEWPORTS) {
      const variant = `${colorScheme}-${viewport.width}`;
      test.describe(variant, () => {
        test.use({ colorScheme, viewport, deviceScaleFactor: 2 });
        test(title, async ({ app, page }) => {
          test.slow();
          await tour(app, async (name) => {
            await page.waitForTimeout(SETTLE_MS);
            await page.locator('body:not([data-rendering])').waitFor();
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
          });
        });
      });
    }
  }
}
