import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { formatCsvRecord } from '@/services/export/csvRecord';

it.each([
  ['plain', 'plain'],
  ['a,b', '"a,b"'],
  ['5" wide', '"5"" wide"'],
  ['a\nb', '"a\nb"'],
  ['a\rb', '"a\rb"'],
])('writes %j as %j', (text, field) => {
  expect(formatCsvRecord([text, 'next'])).toBe(`${field},next\r\n`);
});

it.each(['=', '+', '-', '@', '\t', '\r'])('keeps a field that starts with %j as text', (start) => {
  expect(parse(formatCsvRecord([`${start}1+1`]))).toEqual([[`'${start}1+1`]]);
});

it('round-trips any text through an independent parser, apart from the formula guard', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'",\r\n\t=+-@\' ;'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });
  const recordArbitrary = fc.array(textArbitrary, { minLength: 3, maxLength: 3 });
  const addGuard = (text: string) =>
    text && '=+-@\t\r'.includes(text.charAt(0)) ? `'${text}` : text;
  fc.assert(
    fc.property(fc.array(recordArbitrary), (records) => {
      const csv = records.map(formatCsvRecord).join('');
      expect(parse(csv)).toEqual(records.map((record) => record.map(addGuard)));
    }),
    { seed: 2027, numRuns: 300 },
  );
});
