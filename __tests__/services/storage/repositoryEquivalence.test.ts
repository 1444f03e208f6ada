import * as fc from 'fast-check';

import { assignPaintOrder, createPlacement, createUnmeasuredPlacement } from '@/test/factories';
import { createMemoryAuditRepository } from '@/test/memoryAuditRepository';
import {
  createSqlRepository,
  LOGO_IMAGE_KEY,
  readEveryList,
  storeAudit,
} from '@/test/storageFixtures';

/** Few distinct values, so that every sort key has ties. */
const placementArbitrary = fc
  .record({
    dpi: fc.constantFrom(null, 0, 72, 149.9, 150, 299.9, 300, 600, 600.1),
    pageIndex: fc.integer({ min: 1, max: 4 }),
    resourceName: fc.constantFrom('', 'Im2', 'im2', 'Im02', 'Im10', 'Im2a', 'Image', 'X0', '12'),
    objectRef: fc.constantFrom('', LOGO_IMAGE_KEY, LOGO_IMAGE_KEY, '8 0', '9 0'),
  })
  .map(({ dpi, ...overrides }) =>
    dpi === null
      ? createUnmeasuredPlacement('stencilMask', overrides)
      : createPlacement(dpi, overrides),
  );

const placementsArbitrary = fc
  .array(placementArbitrary, { maxLength: 50, size: 'max' })
  .map((items) => assignPaintOrder(items.sort((a, b) => a.pageIndex - b.pageIndex)));

const rangeArbitrary = fc.record({ offset: fc.nat(3), limit: fc.constantFrom(2, 50) });

it('answers every placement query in SQL as the memory repository does', async () => {
  const property = fc.asyncProperty(
    placementsArbitrary,
    rangeArbitrary,
    fc.nat(20),
    async (placements, range, paintOrder) => {
      const [actual, expected] = await Promise.all(
        [createSqlRepository(), createMemoryAuditRepository()].map(async (repository) => {
          const { id } = await storeAudit(repository, {}, placements);
          return readEveryList(repository, id, range, paintOrder);
        }),
      );
      expect(actual).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
