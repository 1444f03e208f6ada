import { type Matrix, transformPoint } from '@/domain/matrix';

import { type DisplayItem, PLAIN_PAINT_STATE } from './displayList';
import { Dict, type XRef } from './pdfjs';
import { decodeName, isAbsent, toBox, toDict, toName } from './pdfObjects';
import type { ResourceReader } from './resourceReader';
import type { Form } from './resourceTypes';

const HIDDEN_FLAG = 2;
const PRINT_FLAG = 4;

/** Returns the unresolved normal appearance for the annotation's state, or undefined. */
function findAppearance(annotation: Dict): unknown {
  const appearances = toDict(annotation.get('AP'));
  const states = appearances?.get('N');
  if (!(states instanceof Dict)) return appearances?.getRaw('N');
  // `/AS` is required here. Without it, viewers show the only state, or else Off.
  const [firstState = 'Off', secondState] = states.getKeys();
  const defaultState = secondState === undefined ? firstState : 'Off';
  return states.getRaw(toName(annotation.get('AS')) ?? defaultState);
}

/** Returns matrix A of ISO 32000, 12.5.5, which fits the transformed BBox to the Rect. */
function computeAppearanceMatrix(annotation: Dict, { stream, matrix }: Form): Matrix | null {
  const rect = toBox(annotation.getArray('Rect'));
  const box = toBox(stream.dict.getArray('BBox'));
  if (rect === null || box === null || matrix === null) return null;

  const corners = [box.left, box.right].flatMap((x) =>
    [box.bottom, box.top].map((y) => transformPoint(matrix, x, y)),
  );
  const xValues = corners.map(({ x }) => x);
  const yValues = corners.map(({ y }) => y);
  const left = Math.min(...xValues);
  const bottom = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - bottom;
  const xScale = width === 0 ? 0 : (rect.right - rect.left) / width;
  const yScale = height === 0 ? 0 : (rect.top - rect.bottom) / height;
  return [xScale, 0, 0, yScale, rect.left - left * xScale, rect.bottom - bottom * yScale];
}

/** Returns what an element of `/Annots` prints, or null. Throws if the element is damaged. */
export function readAnnotation(
  xref: XRef,
  resources: ResourceReader,
  value: unknown,
): DisplayItem | null {
  const annotation = xref.fetchIfRef(value);
  if (isAbsent(annotation)) return null;
  if (!(annotation instanceof Dict)) throw new Error('The annotation is not a dictionary');
  const flags = annotation.get('F');
  if (typeof flags !== 'number' || (flags & (PRINT_FLAG | HIDDEN_FLAG)) !== PRINT_FLAG) return null;

  const appearance = findAppearance(annotation);
  if (isAbsent(appearance)) return null;
  const name = decodeName(toName(annotation.get('Subtype')) ?? '');
  const form = resources.getForm(appearance);
  if (form.kind === 'failure') return { ...form, name };
  return {
    kind: 'form',
    form,
    name,
    matrix: computeAppearanceMatrix(annotation, form),
    isHidden: form.isHidden || resources.optionalContent.isHidden(annotation.getRaw('OC')),
    paintState: PLAIN_PAINT_STATE,
  };
}
