import * as fc from 'fast-check';

import { PdfBuilder } from '@/test/pdfBuilder';
import { addImageResources, buildImagePage, listRows } from '@/test/readerFixtures';

const SETTINGS = { seed: 1, numRuns: 100 };

const lengthArbitrary = fc.integer({ min: 10, max: 2000 });
const offsetArbitrary = fc.integer({ min: -500, max: 500 });
/** A `cm` that may stretch and skew. */
const transformArbitrary = fc
  .tuple(lengthArbitrary, offsetArbitrary, lengthArbitrary, offsetArbitrary, offsetArbitrary)
  .map(([a, c, d, e, f]) => `${a} 0 ${c} ${d} ${e} ${f} cm`);

async function expectSameDpi(pdf: Uint8Array, referenceContent: string): Promise<void> {
  const [reference] = await listRows(buildImagePage(referenceContent));
  // A value on a rounding boundary may move by one step of 0.1.
  const createMatcher = (dpi?: number | null) => expect.closeTo(dpi ?? NaN, 0.5);
  expect(await listRows(pdf)).toMatchObject([
    { effDpiH: createMatcher(reference?.effDpiH), effDpiV: createMatcher(reference?.effDpiV) },
  ]);
}

it('keeps the DPI under any rotation', async () => {
  const property = fc.asyncProperty(
    transformArbitrary,
    fc.integer({ min: 0, max: 3599 }),
    (transform, tenthDegrees) => {
      const radians = (tenthDegrees * Math.PI) / 1800;
      const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
      const rotation = [cosine, sine, -sine, cosine, 0, 0]
        .map((value) => value.toFixed(12))
        .join(' ');
      const content = `${transform} /Im0 Do`;
      return expectSameDpi(buildImagePage(`${rotation} cm ${content}`), content);
    },
  );
  await fc.assert(property, SETTINGS);
});

it('keeps the DPI when cm operators become nested forms', async () => {
  const scaleArbitrary = fc.integer({ min: 5, max: 20 }).map((tenths) => tenths / 10);
  const matrixArbitrary = fc
    .tuple(scaleArbitrary, scaleArbitrary, fc.boolean())
    .map(([x, y, isTurned]) => (isTurned ? `0 ${x} -${y} 0 5 7` : `${x} 0 0 ${y} 5 7`));
  const property = fc.asyncProperty(
    transformArbitrary,
    fc.array(matrixArbitrary, { maxLength: 6 }),
    (transform, matrices) => {
      const builder = new PdfBuilder();
      let page = { content: `${transform} /Im0 Do`, resources: addImageResources(builder) };
      let flatContent = page.content;
      for (const matrix of matrices) {
        const form = builder.addForm({ ...page, entries: `/Matrix [${matrix}]` });
        page = { content: '/Fm0 Do', resources: `/XObject << /Fm0 ${form} >>` };
        flatContent = `${matrix} cm ${flatContent}`;
      }
      builder.addPage(page);
      return expectSameDpi(builder.build(), flatContent);
    },
  );
  await fc.assert(property, SETTINGS);
});

it('keeps the DPI when the content is split between any tokens', async () => {
  const property = fc.asyncProperty(
    transformArbitrary,
    fc.uniqueArray(fc.nat(25)),
    (transform, splitIndexes) => {
      const content = `q 9 0 0 9 0 0 cm Q q ${transform} /Im0 Do Q`;
      const parts = content
        .split(' ')
        .map((token, index) => token + (splitIndexes.includes(index) ? '|' : ' '))
        .join('')
        .split('|');
      const builder = new PdfBuilder();
      const contents = parts.map((part) => builder.addStream('', part)).join(' ');
      builder.addPageDictionary(
        `/Resources << ${addImageResources(builder)} >> /Contents [${contents}]`,
      );
      return expectSameDpi(builder.build(), content);
    },
  );
  await fc.assert(property, SETTINGS);
});
