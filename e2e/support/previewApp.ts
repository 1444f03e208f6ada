import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview as a user would. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async open(search = ''): Promise<void> {
    await this.page.goto(`/${search}`);
    await expect(this.page.getByRole('heading', { name: 'Dotgate' })).toBeVisible({
      timeout: 120_000,
    });
  }

  /** Screens below the top of the stack stay in the document, so only visible elements count. */
  find(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  findText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  press(name: Name, role?: Role): Promise<void> {
    return this.find(name, role).click();
  }

  longPress(name: Name): Promise<void> {
    return this.find(name).click({ delay: 800 });
  }

  async swipeLeft(name: Name): Promise<void> {
    const box = await this.find(name).boundingBox();
    if (box === null) throw new Error(`swipeLeft: ${name} has no bounding box`);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width - 20, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 60, y, { steps: 12 });
    await this.page.mouse.up();
  }

  async pickPdf(name: string, bytes: Uint8Array, buttonName = 'Import PDF'): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
  }

  /** Imports a file under its default job name and waits for its proof board. */
  async importPdf(name: string, bytes: Uint8Array): Promise<void> {
    await this.pickPdf(name, bytes);
    await this.press('Save audit');
    await expect(this.find('Placements')).toBeVisible();
  }
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: ({ page }, provide) => provide(new PreviewApp(page)),
});
