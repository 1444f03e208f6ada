/** The resources that can put an image, or something that needs a visual check, on a page. */
import type { Matrix } from '@/domain/matrix';

import type { ImageFacts } from './imageFacts';
import type { BaseStream, Dict } from './pdfjs';

/** A content stream of its own: a form XObject, an appearance, a pattern cell or a glyph. */
export interface Form {
  kind: 'form';
  objectRef: string;
  stream: BaseStream;
  /** Null if malformed. */
  matrix: Matrix | null;
  /** Null if the form uses the resources of the content that paints it. */
  resources: Dict | null;
  isHidden: boolean;
}

export interface Image {
  kind: 'image';
  facts: ImageFacts;
  isHidden: boolean;
}

export interface TilingPattern {
  kind: 'tilingPattern';
  cell: Form;
}

/** A shading, or a shading pattern. */
export interface Shading {
  kind: 'shading';
  objectRef: string;
}

export interface Type3Font {
  kind: 'type3Font';
  objectRef: string;
  glyphProcedures: Dict;
  resources: Dict | null;
}

export interface GraphicsStateParameters {
  kind: 'graphicsState';
  /** Undefined leaves the current value. Null sets one that cannot hold an image. */
  softMaskGroup: Form | null | undefined;
  font: Type3Font | null | undefined;
}

export interface Failure {
  kind: 'failure';
  reason: 'missingResource' | 'contentParseError';
}

export const MISSING_RESOURCE: Failure = { kind: 'failure', reason: 'missingResource' };
export const PARSE_FAILURE: Failure = { kind: 'failure', reason: 'contentParseError' };
