import { parse } from 'csv-parse/sync';

import type { PlacementFacts } from '@/domain/placement';
import { saveExportableAudit } from '@/test/exportableAudit';
import { createPlacement, createUnmeasuredPlacement } from '@/test/factories';

const HEADER =
  'page,resource,object_ref,px_w,px_h,placed_w_in,placed_h_in,dpi_h,dpi_v,dpi_min,band,bpc,color_space,filters,soft_mask,rotated,note\r\n';

async function exportText(placements: PlacementFacts[]): Promise<string> {
  const { exportBytes } = await saveExportableAudit(placements);
  return Buffer.from(await exportBytes('csv', { units: 'mm' })).toString('utf8');
}

async function exportRecords(placements: PlacementFacts[]) {
  return parse<Record<string, string>>(await exportText(placements), { columns: true });
}

it('writes only the header, without a byte order mark, for no placements', async () => {
  expect(await exportText([])).toBe(HEADER);
});

it('writes every fact, in inches and without digit grouping', async () => {
  const placement = createPlacement(1200, {
    resourceName: 'Łódź, 1',
    filters: ['ASCII85Decode', 'DCTDecode'],
    hasSoftMask: true,
  });
  expect(await exportText([placement])).toBe(
    `${HEADER}1,"Łódź, 1",10 0,6000,6000,5.0000,5.0000,1200.0,1200.0,1200.0,oversampled,8,DeviceCMYK,ASCII85Decode;DCTDecode,yes,no,\r\n`,
  );
});

it('leaves the DPI of an unmeasured placement empty', async () => {
  expect(await exportRecords([createUnmeasuredPlacement('inlineImage')])).toMatchObject([
    { dpi_h: '', dpi_v: '', dpi_min: '', band: 'unmeasured' },
  ]);
});

it('puts the reason, the advisories and the derived DPI in the note', async () => {
  const [record] = await exportRecords([
    createUnmeasuredPlacement('inlineImage', { advisories: [{ code: 'outsidePage' }] }),
  ]);
  expect(record?.note).toBe(
    'This image is written inline in the page content. It lies entirely outside the page. It is about 72 DPI, not counted in the gate.',
  );
});

it('writes each placement once, in paint order, across batches', async () => {
  const names = Array.from({ length: 250 }, (_, index) => `Im${index}`);
  const records = await exportRecords(
    names.map((resourceName) => createPlacement(300, { resourceName })),
  );
  expect(records.map(({ resource }) => resource)).toEqual(names);
});
