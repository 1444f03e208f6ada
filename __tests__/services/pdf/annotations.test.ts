import { addImageResources, buildPage, listOutcomes, listRows } from '@/test/readerFixtures';

/** In `annotation`, FORM refers to a 36 × 18 pt appearance that a 300 × 150 px image fills. */
function buildAnnotatedPage(annotation: string, formEntries = ''): Uint8Array {
  return buildPage((builder) => {
    const form = builder.addForm({
      content: '36 0 0 18 10 10 cm /Im0 Do',
      resources: addImageResources(builder, { width: 300, height: 150 }),
      entries: `/BBox [10 10 46 28] ${formEntries}`,
    });
    const entries = annotation.replace('FORM', form);
    return {
      content: '',
      entries: `/Annots [null << /Subtype /Stamp /Rect [100 200 244 272] ${entries} >>]`,
    };
  });
}

it('fits the appearance to the Rect', async () => {
  const rows = await listRows(buildAnnotatedPage('/F 4 /AP << /N FORM >>'));
  expect(rows).toMatchObject([{ minDpi: 150, matrix: [144, 0, 0, 72, 100, 200] }]);
});

it('fits the BBox after the form matrix has turned it', async () => {
  const rows = await listRows(
    buildAnnotatedPage('/F 4 /AP << /N FORM >>', '/Matrix [0 1 -1 0 0 0]'),
  );
  expect(rows).toMatchObject([{ effDpiH: 300, effDpiV: 75, isRotatedOrSkewed: true }]);
});

it.each([
  ['no flags', '/AP << /N FORM >>', []],
  ['Print and Hidden', '/F 6 /AP << /N FORM >>', []],
  ['Print and NoView', '/F 36 /AP << /N FORM >>', [150]],
  ['no appearance', '/F 4', []],
  ['object 0 as its appearance', '/F 4 /AP << /N 0 0 R >>', []],
  ['only a rollover appearance', '/F 4 /AP << /R FORM >>', []],
  ['a state that has an image', '/F 4 /AS /On /AP << /N << /Off null /On FORM >> >>', [150]],
  ['a state that has no appearance', '/F 4 /AS /Off /AP << /N << /On FORM >> >>', []],
  ['one state and no AS', '/F 4 /AP << /N << /On FORM >> >>', [150]],
  ['a lost appearance', '/F 4 /AP << /N 99 0 R >>', ['missingResource']],
  ['an invalid Rect', '/F 4 /Rect [0 0] /AP << /N FORM >>', ['contentParseError']],
  ['an empty Rect', '/F 4 /Rect [0 0 0 0] /AP << /N FORM >>', ['degenerateMatrix']],
])('handles an annotation with %s', async (_, annotation, outcomes) => {
  expect(await listOutcomes(buildAnnotatedPage(annotation))).toEqual(outcomes);
});

it.each(['[7]', '7'])('reports /Annots %s as unreadable', async (annotations) => {
  const pdf = buildPage(() => ({ content: '', entries: `/Annots ${annotations}` }));
  expect(await listOutcomes(pdf)).toEqual(['contentParseError']);
});
