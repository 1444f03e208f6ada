/** What a content stream operator means to the reader. Each value is one bit of a mask. */
export const Operator = {
  saveState: 1 << 0,
  restoreState: 1 << 1,
  transform: 1 << 2,
  paintXObject: 1 << 3,
  inlineImage: 1 << 4,
  paintShading: 1 << 5,
  setGraphicsState: 1 << 6,
  setFillColor: 1 << 7,
  setStrokeColor: 1 << 8,
  /** `scn` and `SCN` with a name operand. Without one they set a plain color. */
  setFillPattern: 1 << 9,
  setStrokePattern: 1 << 10,
  setFont: 1 << 11,
  fill: 1 << 12,
  stroke: 1 << 13,
  fillAndStroke: 1 << 14,
  showText: 1 << 15,
  beginMarkedContent: 1 << 16,
  endMarkedContent: 1 << 17,
  beginCompatibility: 1 << 18,
  endCompatibility: 1 << 19,
  /** Valid, and without effect on any image. */
  other: 1 << 20,
} as const;

const KEYWORDS: [operator: number, keywords: string][] = [
  [Operator.saveState, 'q'],
  [Operator.restoreState, 'Q'],
  [Operator.transform, 'cm'],
  [Operator.paintXObject, 'Do'],
  [Operator.inlineImage, 'BI'],
  [Operator.paintShading, 'sh'],
  [Operator.setGraphicsState, 'gs'],
  [Operator.setFillColor, 'g rg k cs sc'],
  [Operator.setStrokeColor, 'G RG K CS SC'],
  [Operator.setFillPattern, 'scn'],
  [Operator.setStrokePattern, 'SCN'],
  [Operator.setFont, 'Tf'],
  [Operator.fill, 'f F f*'],
  [Operator.stroke, 'S s'],
  [Operator.fillAndStroke, 'B B* b b*'],
  [Operator.showText, 'Tj TJ \' "'],
  [Operator.beginMarkedContent, 'BMC BDC'],
  [Operator.endMarkedContent, 'EMC'],
  [Operator.beginCompatibility, 'BX'],
  [Operator.endCompatibility, 'EX'],
  [Operator.other, 'w J j M d ri i m l c v y h re n W W* d0 d1 MP DP'],
  [Operator.other, 'BT ET Tc Tw Tz TL Tr Ts Td TD Tm T*'],
];

/** The operators of ISO 32000, annex A. `ID` and `EI` are valid only inside an inline image. */
export const OPERATORS_BY_KEYWORD: ReadonlyMap<string, number> = new Map(
  KEYWORDS.flatMap(([operator, keywords]) =>
    keywords.split(' ').map((keyword) => [keyword, operator] as const),
  ),
);
