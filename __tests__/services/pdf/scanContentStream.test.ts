import * as fc from 'fast-check';

import { Operator, OPERATORS_BY_KEYWORD } from '@/services/pdf/operators';
import { Cmd, EOF, EvaluatorPreprocessor, Lexer, Name, Parser, Stream } from '@/services/pdf/pdfjs';
import { scanContentStream } from '@/services/pdf/scanContentStream';
import { concatenateBytes } from '@/test/pdfBuilder';
import { runInTimeSlices } from '@/utils/timeSlices';

interface Operation {
  operator: number;
  /** Absent unless every operand is a number or a name, which is all that the reader reads. */
  operands?: unknown[];
}

const KEYWORDS = [...OPERATORS_BY_KEYWORD.keys()].filter(
  (keyword) => !['BI', 'BX', 'EX'].includes(keyword),
);

function createOperation(operator: number, operands: unknown[]): Operation {
  const isSimple = operands.every(
    (operand) => typeof operand === 'number' || operand instanceof Name,
  );
  return isSimple ? { operator, operands } : { operator };
}

function classifyKeyword(keyword: string, operands: unknown[]): number {
  const hasName = operands.some((operand) => operand instanceof Name);
  if (keyword === 'scn' && !hasName) return Operator.setFillColor;
  if (keyword === 'SCN' && !hasName) return Operator.setStrokeColor;
  return OPERATORS_BY_KEYWORD.get(keyword) ?? Operator.other;
}

function parseEveryToken(bytes: Uint8Array, operatorMask: number): Operation[] {
  const parser = new Parser({ lexer: new Lexer(new Stream(bytes), EvaluatorPreprocessor.opMap) });
  const operations: Operation[] = [];
  let operands: unknown[] = [];
  for (let object = parser.getObj(); object !== EOF; object = parser.getObj()) {
    if (object instanceof Cmd) {
      operations.push(createOperation(classifyKeyword(object.cmd, operands), operands));
      operands = [];
    } else {
      operands.push(object);
    }
  }
  return operations.filter(({ operator }) => (operator & operatorMask) !== 0);
}

const keywordArbitrary = fc.constantFrom(...KEYWORDS);
const separatorArbitrary = fc.constantFrom(
  ' ',
  '\n',
  '\r\n',
  '\t',
  '\0',
  '\f',
  ' % Q (/Im0 Do\n',
  '%\r',
);
const stringArbitrary = fc
  .array(
    fc.oneof(
      keywordArbitrary,
      fc.constantFrom(
        ' ',
        '\\(',
        '\\)',
        '\\\\',
        '\\051',
        '\\\n',
        '(Q)',
        '%',
        '<',
        '>',
        ']',
        '\xe9',
      ),
    ),
  )
  .map((parts) => `(${parts.join('')})`);
const simpleOperandArbitrary = fc.oneof(
  fc.constantFrom('0', '-12', '+3', '.5', '-.25', '7.', '360.125'),
  fc.constantFrom('/Im0', '/Do', '/q', '/A#20B', '/cm1.5', '/\xc4\x99', '/'),
);
const operandArbitrary = fc.oneof(
  { weight: 6, arbitrary: simpleOperandArbitrary },
  stringArbitrary,
  fc.constantFrom('<>', '<bc f\nB>', 'true', 'false', 'null'),
  fc.tuple(stringArbitrary, stringArbitrary).map(([first, second]) => `[${first}-20${second}<b>]`),
);
const dictionaryOperationArbitrary = stringArbitrary.map(
  (text) => `/Span<</Q${text}/Do<</f true/b<bc>>>>>BDC `,
);
const operationArbitrary = fc
  .tuple(
    fc.array(fc.tuple(operandArbitrary, separatorArbitrary), { maxLength: 6 }),
    keywordArbitrary,
    separatorArbitrary,
  )
  .map((parts) => parts.flat(2).join(''));
/** Operators without separators, as some producers write them. */
const compactOperationArbitrary = fc.constantFrom(
  'Qq ',
  'q1 0 0 1 0 0cm/Im0 DoQ ',
  "(a)Tj(b)'",
  'f*Q ',
  'ET/GS0 gs ',
);
const contentArbitrary = fc
  .array(
    fc.oneof(
      { weight: 8, arbitrary: operationArbitrary },
      dictionaryOperationArbitrary,
      compactOperationArbitrary,
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((operations) => operations.join(''));

it('finds the same operators and operands as a full pdf.js parse', async () => {
  const maskArbitrary = fc.oneof(fc.constant(-1), fc.integer());
  // Padding moves the content across the boundary at which the scanner yields.
  const paddingArbitrary = fc.integer({ min: 16_000, max: 16_384 });
  const property = fc.asyncProperty(
    contentArbitrary,
    maskArbitrary,
    paddingArbitrary,
    async (content, operatorMask, paddingLength) => {
      const bytes = concatenateBytes([' '.repeat(paddingLength), content]);
      const operations: Operation[] = [];
      const isValid = await runInTimeSlices(
        scanContentStream(bytes, {
          operatorMask,
          handleOperator: (operator, scanner) =>
            operations.push(createOperation(operator, scanner.readOperands())),
        }),
      );
      expect({ isValid, operations }).toEqual({
        isValid: true,
        operations: parseEveryToken(bytes, operatorMask),
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

it('knows every operator that pdf.js knows', () => {
  const pdfjsKeywords = Object.entries(EvaluatorPreprocessor.opMap)
    .filter(([, value]) => value)
    .map(([keyword]) => keyword);
  expect([...OPERATORS_BY_KEYWORD.keys(), 'ID', 'EI'].sort()).toEqual(pdfjsKeywords.sort());
});
