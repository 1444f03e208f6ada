import type { FaultName } from '@/dev/faults';

import { defineTour } from './variants';
import type { PreviewApp } from '../support/previewApp';

const CATALOG = /^Spring catalog, /;
const GATE_CARD = /^(Blocked|Review|Pass), /;

async function openCatalog(app: PreviewApp, fault?: FaultName): Promise<void> {
  await app.open(fault ? `?samples&fault=${fault}` : '?samples');
  await app.press(CATALOG);
}

defineTour('audits', async (app, capture) => {
  await app.open();
  await capture('list-empty');
  await app.open('?samples');
  await capture('list');
  await app.swipeLeft(CATALOG);
  await capture('list-swipe');
  await app.open();
  await app.longPress(CATALOG);
  await capture('list-menu');
  await app.press('Delete');
  await capture('list-delete');
  await app.press('Cancel');
  await app.find('Search by job name', 'searchbox').fill('brochure');
  await capture('list-no-match');

  await app.press('Settings', 'tab');
  await capture('settings');
  await app.press('Delete all audits');
  await capture('settings-delete-all');
  await app.press('Cancel');
  await app.press('Open-source licenses');
  await capture('licenses');
  await app.press(/MIT$/);
  await capture('licenses-notice');

  await app.open();
  await app.press(/^Annual report/);
  await capture('board-pass');
  await app.press('Back');
  await app.press(/^Terms of business/);
  await capture('board-no-images');
  await app.press('Placements');
  await capture('placements-none');

  await app.open();
  await app.press(/^Spring catalog \(rev 2\)/);
  await app.find(/^What changed/).scrollIntoViewIfNeeded();
  await capture('board-revision');
  await app.press(/^What changed/);
  await capture('compare');
});

defineTour('proof', async (app, capture) => {
  await openCatalog(app);
  await capture('board');
  await app.press(/^Results are resource math/);
  await capture('board-caveat');
  await app.press('Done');
  await app.press('Export');
  await capture('export');
  await app.page.keyboard.press('Escape');
  await app.press('Notes');
  await capture('notes');
  await app.press('Back');

  await app.press(GATE_CARD);
  await capture('detail');
  await app.findText('PDF object').scrollIntoViewIfNeeded();
  await capture('detail-facts');
  await app.press(/^View on page/);
  await capture('page-view');

  await openCatalog(app);
  await app.press('Placements');
  await capture('placements');
  await app.press('Sort by lowest DPI', 'radio');
  await app.press('Group by image', 'switch');
  await capture('placements-grouped');
  await app.press(/\d+ placements, lowest/);
  await capture('placements-of-image');
  await app.press('Back');
  await app.press(/^Needs visual check/, 'radio');
  await capture('placements-visual-check');
  await app.press(/, Visual check/);
  await capture('detail-visual-check');
});

defineTour('failures', async (app, capture) => {
  await openCatalog(app, 'missingAudit');
  await capture('error-audit-missing');
  await openCatalog(app, 'screenError');
  await capture('error-screen');
  await app.open('?fault=openFailure');
  await capture('error-database');
  await app.open('?fault=invalidRow');
  await capture('list-invalid-row');

  await openCatalog(app, 'diskFull');
  await app.press('Duplicate');
  await capture('error-duplicate');
  await app.press(/^The audit was not duplicated/);
  await app.press('Notes');
  await app.find('Job name', 'textbox').fill('Spring catalog, second proof');
  await app.press('Back');
  await capture('error-notes');

  await openCatalog(app, 'renderTimeout');
  await capture('board-diagrams');
  await app.press(/^View page/);
  await capture('error-page-view');

  await openCatalog(app, 'shareFailure');
  await app.press('Export');
  await app.press(/^CSV manifest/);
  await capture('error-export');

  await openCatalog(app, 'stalledQuery');
  await app.press('Export');
  await app.press(/^CSV manifest/);
  await capture('export-progress');
  await app.page.keyboard.press('Escape');
  await app.press('Placements');
  await capture('placements-loading');
});
