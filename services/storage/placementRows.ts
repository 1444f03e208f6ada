import { z } from 'zod';

import { BANDS } from '@/domain/bands';
import { PAGE_ROTATIONS, type PageGeometry } from '@/domain/page';
import {
  type Advisory,
  attachToAudit,
  getImageKey,
  type Placement,
  type PlacementFacts,
  UNMEASURED_REASONS,
} from '@/domain/placement';
import type { PlacementFilter } from '@/domain/placementQuery';

import { countSchema, createJsonSchema, parseRow } from './rowValidation';
import { createNaturalSortKey } from './textKeys';

/** Stored in `band_rank` and `filter_rank`. Bands ascend with DPI, and unmeasured is last. */
export const FILTER_RANKS: Record<PlacementFilter, number> = {
  all: -1,
  blocker: 0,
  review: 1,
  ok: 2,
  oversampled: 3,
  unmeasured: 4,
};

const advisorySchema: z.ZodType<Advisory> = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['outsidePage', 'hiddenLayer', 'solidFill', 'lineArt', 'unevenScale']) }),
  z.object({ code: z.literal('maskedFill'), maskDpi: z.number() }),
  z.object({ code: z.literal('nearThreshold'), thresholdDpi: z.number() }),
]);

const matrixSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()])
  .readonly();

/** An array is a third of the size of an object. `encodeFacts` names the positions. */
const factsSchema = z.tuple([
  countSchema,
  countSchema,
  z.string(),
  z.string(),
  z.number(),
  z.number(),
  z.number(),
  z.number(),
  z.number().nullable(),
  z.number().nullable(),
  z.number().nullable(),
  z.enum(BANDS),
  z.number().nullable(),
  z.string(),
  z.array(z.string()),
  z.boolean(),
  z.boolean(),
  z.boolean(),
  z.enum(UNMEASURED_REASONS).nullable(),
  matrixSchema.nullable(),
  z.string().nullable(),
  z.array(advisorySchema),
]);

/** Compiled, because an export or a comparison validates every placement of an audit. */
const placementRowSchema = z.compile(z.object({ facts: createJsonSchema(factsSchema) }));

const pageRowSchema = z.object({
  page_index: countSchema,
  geometry: createJsonSchema(
    z.object({
      box: z.object({ left: z.number(), bottom: z.number(), right: z.number(), top: z.number() }),
      rotation: z.literal(PAGE_ROTATIONS),
    }),
  ),
});

function encodeFacts(facts: PlacementFacts): z.infer<typeof factsSchema> {
  return [
    facts.paintOrder,
    facts.pageIndex,
    facts.resourceName,
    facts.objectRef,
    facts.pixelWidth,
    facts.pixelHeight,
    facts.placedWidthPt,
    facts.placedHeightPt,
    facts.effDpiH,
    facts.effDpiV,
    facts.minDpi,
    facts.band,
    facts.bitsPerComponent,
    facts.colorSpace,
    facts.filters,
    facts.hasSoftMask,
    facts.isRotatedOrSkewed,
    facts.isInline,
    facts.unmeasuredReason,
    facts.matrix,
    facts.imageFingerprint,
    facts.advisories,
  ];
}

/** Returns the values of the `placements` columns that follow `analysis_id`. */
export function encodePlacement(facts: PlacementFacts): unknown[] {
  return [
    facts.paintOrder,
    facts.pageIndex,
    FILTER_RANKS[facts.band],
    facts.minDpi ?? 0,
    createNaturalSortKey(facts.resourceName),
    getImageKey(facts),
    encodeFacts(facts),
  ];
}

export function decodePlacement(row: unknown, auditId: string): Placement {
  const { facts } = parseRow(placementRowSchema, row);
  return attachToAudit(
    {
      paintOrder: facts[0],
      pageIndex: facts[1],
      resourceName: facts[2],
      objectRef: facts[3],
      pixelWidth: facts[4],
      pixelHeight: facts[5],
      placedWidthPt: facts[6],
      placedHeightPt: facts[7],
      effDpiH: facts[8],
      effDpiV: facts[9],
      minDpi: facts[10],
      band: facts[11],
      bitsPerComponent: facts[12],
      colorSpace: facts[13],
      filters: facts[14],
      hasSoftMask: facts[15],
      isRotatedOrSkewed: facts[16],
      isInline: facts[17],
      unmeasuredReason: facts[18],
      matrix: facts[19],
      imageFingerprint: facts[20],
      advisories: facts[21],
    },
    auditId,
  );
}

/** Returns the values of the `pages` columns that follow `analysis_id`. */
export function encodePage({ pageIndex, box, rotation }: PageGeometry): unknown[] {
  return [pageIndex, { box, rotation }];
}

export function decodePage(row: unknown): PageGeometry {
  const { page_index: pageIndex, geometry } = parseRow(pageRowSchema, row);
  return { pageIndex, ...geometry };
}
