import { compareAudits } from '@/services/audits/compareAudits';
import { placePicture } from '@/test/comparisonScenarios';
import { assignPaintOrder, createAudit, createPages } from '@/test/factories';
import { createTestDevice } from '@/test/testServices';
import { CancellationError } from '@/utils/timeSlices';

/** Saves the audits "old" and "new", in which only the last of 250 pictures differs. */
async function saveRevisions() {
  const services = createTestDevice().createServices();
  await services.auditRepository.open();
  for (const [id, lastDpi] of Object.entries({ old: 96, new: 300 })) {
    const placements = assignPaintOrder(
      Array.from({ length: 250 }, (_, index) =>
        placePicture(`${index}`, index === 249 ? lastDpi : 400, index),
      ),
    );
    await services.auditRepository.createAudit(
      createAudit(placements, { id }),
      createPages(1),
      placements,
    );
  }
  return services;
}

it('compares every stored placement of both audits', async () => {
  const { listedRows, changeCounts } = await compareAudits(await saveRevisions(), 'old', 'new');
  expect(changeCounts).toEqual({ added: 0, removed: 0, changed: 1, same: 249 });
  expect(listedRows).toMatchObject([
    { outcome: 'fixed', oldPlacement: { auditId: 'old' }, newPlacement: { auditId: 'new' } },
  ]);
});

it('rejects if an audit no longer exists', async () => {
  const result = compareAudits(await saveRevisions(), 'deleted', 'new');
  await expect(result).rejects.toMatchObject({ code: 'notFound' });
});

it('rejects once it is cancelled', async () => {
  const result = compareAudits(await saveRevisions(), 'old', 'new', { aborted: true });
  await expect(result).rejects.toThrow(CancellationError);
});
