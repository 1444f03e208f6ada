import { createExportFileName } from '@/services/export/exportFileName';

it.each([
  ['Spring catalog (rev 2)', 'Spring catalog (rev 2)'],
  ['Łódź 春 Привет 😀', 'Łódź 春 Привет 😀'],
  ['50% off #3, v1.2', '50% off #3, v1.2'],
  ['a/b\\c:d*e?f"g<h>i|j', 'a-b-c-d-e-f-g-h-i-j'],
  ['a\u0000b\nc\u202Ed', 'a-b-c-d'],
  ['a\uD83Db', 'a-b'],
  ['.hidden', '-hidden'],
  ['../parent', '-.-parent'],
  ['nul.v2', 'nul-v2'],
  ['Contract.v2', 'Contract.v2'],
])('names the report of %j after %j', (jobName, baseName) => {
  expect(createExportFileName(jobName, 'pdf')).toBe(`${baseName}-audit.pdf`);
});

it('gives the manifest the extension .csv', () => {
  expect(createExportFileName('Job', 'csv')).toBe('Job-audit.csv');
});

it('shortens a name to 255 bytes between characters', () => {
  expect(createExportFileName('😀'.repeat(80), 'pdf')).toBe(`${'😀'.repeat(61)}-audit.pdf`);
});
