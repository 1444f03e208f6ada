import { BaseStream, type XRef } from './pdfjs';
import { decodeName, toList, toName, toPositiveInteger } from './pdfObjects';

const MAX_NESTING_DEPTH = 8;

export interface ColorSpace {
  /** Such as "DeviceCMYK" or "Separation (PANTONE 186 C)". Empty if unknown. */
  description: string;
  componentCount: number | null;
}

export const UNKNOWN_COLOR_SPACE: ColorSpace = { description: '', componentCount: null };

const GRAY = { description: 'DeviceGray', componentCount: 1 };
const RGB = { description: 'DeviceRGB', componentCount: 3 };
const CMYK = { description: 'DeviceCMYK', componentCount: 4 };

const DEVICE_SPACES = new Map<string, ColorSpace>([
  ['DeviceGray', GRAY],
  ['DeviceRGB', RGB],
  ['DeviceCMYK', CMYK],
]);
const ABBREVIATED_SPACES = new Map<string, ColorSpace>([
  ['G', GRAY],
  ['RGB', RGB],
  ['CMYK', CMYK],
]);
const ICC_MODELS = new Map([
  [1, 'Gray'],
  [3, 'RGB'],
  [4, 'CMYK'],
]);

function describeFamily(family: string, detail: string, componentCount: number | null): ColorSpace {
  return { description: detail === '' ? family : `${family} (${detail})`, componentCount };
}

export function findDeviceColorSpace(value: unknown): ColorSpace | undefined {
  return DEVICE_SPACES.get(toName(value) ?? '');
}

/** `findNamedSpace` looks a name up in the `ColorSpace` resources. */
export function readColorSpace(
  xref: XRef,
  value: unknown,
  findNamedSpace: (name: string) => unknown,
  depth = 0,
): ColorSpace {
  if (depth > MAX_NESTING_DEPTH) return UNKNOWN_COLOR_SPACE;
  const readNested = (nested: unknown) => readColorSpace(xref, nested, findNamedSpace, depth + 1);
  const readName = (name: unknown) => decodeName(toName(xref.fetchIfRef(name)) ?? '');

  const space = xref.fetchIfRef(value);
  const name = toName(space);
  if (name !== null) {
    const deviceSpace = findDeviceColorSpace(space);
    if (deviceSpace !== undefined) return deviceSpace;
    const namedSpace = findNamedSpace(name);
    return (namedSpace ? null : ABBREVIATED_SPACES.get(name)) ?? readNested(namedSpace);
  }
  if (!Array.isArray(space)) return UNKNOWN_COLOR_SPACE;

  const family = readName(space[0]);
  const parameter: unknown = space[1];
  switch (family) {
    case 'ICCBased': {
      const profile = xref.fetchIfRef(parameter);
      const count = profile instanceof BaseStream ? toPositiveInteger(profile.dict.get('N')) : null;
      return describeFamily(family, ICC_MODELS.get(count ?? 0) ?? '', count);
    }
    case 'I':
    case 'Indexed':
      return describeFamily('Indexed', readNested(parameter).description, 1);
    case 'Separation':
      return describeFamily(family, readName(parameter), 1);
    case 'DeviceN': {
      const colorants = toList(xref.fetchIfRef(parameter)).map(readName);
      return describeFamily(family, colorants.join(', '), colorants.length);
    }
    case 'CalGray':
      return describeFamily(family, '', 1);
    case 'CalRGB':
    case 'Lab':
      return describeFamily(family, '', 3);
    default:
      return DEVICE_SPACES.get(family) ?? describeFamily(family, '', null);
  }
}
