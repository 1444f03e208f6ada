/** Seeded mutation fuzzing: any input gives a well-formed result or a `PdfReadError`. */
import assert from 'node:assert/strict';

import { strFromU8 } from 'fflate';

import { classifyBand } from '@/domain/bands';
import { type PdfAnalysis, PdfReadError } from '@/services/pdf/pdfReader';

import { buildFeaturePdf } from './featurePdf';
import { buildNestedForms } from './limitPdfs';
import { concatenateBytes } from './pdfBuilder';
import { appendCompressedUpdate, appendUpdate, buildEncryptedPdf } from './pdfEdits';
import { createRandom, type Random } from './random';
import { analyzeBytes, buildEncodedPage } from './readerFixtures';

const PAGE_TREE = '<< /Type /Pages /MediaBox [0 0 9 9] /Count 1 /Kids [<< /Type /Page >>] >>';
const ORIGINALS = [
  buildFeaturePdf(false),
  buildFeaturePdf(false),
  buildFeaturePdf(true),
  appendUpdate(buildFeaturePdf(false), '3 0 R', '<< /Type /OCG >>'),
  appendCompressedUpdate(buildFeaturePdf(true), '2 0 R', PAGE_TREE, 100),
  buildEncodedPage(
    '/Filter [/AHx /RL] /DecodeParms [null << /Predictor 12 >>]',
    '06 2F496D3020446F 80>',
  ),
  buildEncodedPage(
    '/Filter /LZWDecode /DecodeParms << /Predictor 2 /Columns 4 /Colors 1 >>',
    '\x80\x0b\x60\x50\x22\x0c\x0c\x85\x01',
  ),
  buildNestedForms(4, 2),
  buildEncryptedPdf(''),
].map((bytes) => strFromU8(bytes, true));

const NUMBERS = [
  '0',
  '-1',
  '1',
  '2',
  '0.0000000001',
  '2147483648',
  '9'.repeat(38),
  '9'.repeat(400),
  `0.${'0'.repeat(310)}1`,
];
const TOKENS = [
  ...NUMBERS,
  ...'null true [ ] [] << >> <<>> ( ) < % / R q Q cm Do BI ID EI BX EMC stream endstream endobj'.split(
    ' ',
  ),
];

function pickItem<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[random(items.length)];
}

function replaceMatch(
  text: string,
  pattern: RegExp,
  replacement: string | undefined,
  random: Random,
): string {
  const match = pickItem([...text.matchAll(pattern)], random);
  if (match === undefined) return text;
  // Padding keeps the xref offsets valid, so that the mutation is not always met in repair.
  const paddedReplacement = (replacement ?? '').padEnd(match[0].length);
  return text.slice(0, match.index) + paddedReplacement + text.slice(match.index + match[0].length);
}

/** Replaces one match of `pattern` with another from the same file. */
function swapMatch(text: string, pattern: RegExp, random: Random): string {
  return replaceMatch(text, pattern, pickItem(text.match(pattern) ?? [], random), random);
}

const MUTATIONS: ((text: string, random: Random, offset: number) => string)[] = [
  (text, random, offset) =>
    text.slice(0, offset) + String.fromCharCode(random(256)) + text.slice(offset + 1),
  (text, random, offset) => text.slice(0, offset) + text.slice(offset + 1 + random(60)),
  (text, random, offset) => text.slice(0, offset + random(200)) + text.slice(offset),
  (text, random, offset) => text.slice(0, Math.max(offset, random(text.length))),
  (text, random) => replaceMatch(text, /[^\s[\]<>]+/g, pickItem(TOKENS, random), random),
  (text, random) =>
    replaceMatch(text, /(?<=[ [])[\d.]+(?![\d.]| 0 R| obj| n)/g, pickItem(NUMBERS, random), random),
  (text, random) => swapMatch(text, /\d+ 0 R/g, random),
  (text, random) => swapMatch(text, /\/\w+/g, random),
];

function createMutatedPdf(seed: number): Uint8Array {
  const random = createRandom(seed);
  let text = pickItem(ORIGINALS, random) ?? '';
  for (let count = 1 + random(4); count > 0; count--) {
    text = pickItem(MUTATIONS, random)?.(text, random, random(text.length)) ?? text;
  }
  return concatenateBytes([text]);
}

function assertWellFormed({ pages, placements }: PdfAnalysis): void {
  JSON.stringify({ pages, placements }, (key, value: unknown) => {
    assert(
      value !== undefined && (typeof value !== 'number' || Number.isFinite(value)),
      `${key} is ${value}`,
    );
    return value;
  });
  assert(pages.length > 0, 'pages is empty');
  for (const { box } of pages)
    assert(box.right > box.left && box.top > box.bottom, 'box has no area');
  placements.forEach((row, index) => {
    assert.equal(row.paintOrder, index);
    assert.equal(pages[row.pageIndex - 1]?.pageIndex, row.pageIndex);
    assert.equal(row.band, row.minDpi === null ? 'unmeasured' : classifyBand(row.minDpi));
    assert.equal(row.unmeasuredReason === null, row.minDpi !== null);
  });
}

/** Returns "ok" or the failure code for the seed's input. Rejects on any other outcome. */
export async function fuzzReader(seed: number): Promise<string> {
  try {
    assertWellFormed(await analyzeBytes(createMutatedPdf(seed)));
    return 'ok';
  } catch (error) {
    if (error instanceof PdfReadError) return error.failure.code;
    throw new Error(`Seed ${seed} failed: ${error}`, { cause: error });
  }
}
