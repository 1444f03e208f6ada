import {
  type ColorSpace,
  findDeviceColorSpace,
  readColorSpace,
  UNKNOWN_COLOR_SPACE,
} from './colorSpace';
import { readImageXObject } from './imageFacts';
import { OptionalContent } from './optionalContent';
import type { PdfDocument } from './pdfDocument';
import { BaseStream, Dict, Ref } from './pdfjs';
import {
  getObjectRef,
  isAbsent,
  isSpecified,
  readMatrixEntry,
  toDict,
  toList,
  toName,
} from './pdfObjects';
import {
  type Failure,
  type Form,
  type GraphicsStateParameters,
  type Image,
  MISSING_RESOURCE,
  PARSE_FAILURE,
  type Shading,
  type TilingPattern,
  type Type3Font,
} from './resourceTypes';

/** Resource dictionaries in lookup order. */
export type ResourceScope = readonly Dict[];

function getDict(object: unknown): Dict {
  if (object instanceof BaseStream) return object.dict;
  if (object instanceof Dict) return object;
  throw new Error('The resource is neither a dictionary nor a stream');
}

/** Returns the unresolved entry for `name`, or undefined. */
export function findResource(scope: ResourceScope, category: string, name: string): unknown {
  for (const resources of scope) {
    const value = toDict(resources.get(category))?.getRaw(name);
    if (value !== undefined) return value;
  }
  return undefined;
}

/** Reads each resource once for the document. Methods take a reference or a direct object. */
export class ResourceReader {
  readonly optionalContent: OptionalContent;
  private readonly xObjects = new Map<unknown, Image | Form | Failure>();
  private readonly forms = new Map<unknown, Form | Failure>();
  private readonly patterns = new Map<unknown, TilingPattern | Shading | Failure>();
  private readonly shadings = new Map<unknown, Shading | Failure>();
  private readonly fonts = new Map<unknown, Type3Font | Failure | null>();
  private readonly graphicsStates = new Map<unknown, GraphicsStateParameters | Failure>();
  private readonly colorSpaces = new Map<number, ColorSpace>();

  constructor(private readonly document: PdfDocument) {
    this.optionalContent = new OptionalContent(document);
  }

  getXObject(value: unknown, scope: ResourceScope): Image | Form | Failure {
    return this.getCached(this.xObjects, value, (stream) => {
      if (!(stream instanceof BaseStream)) return PARSE_FAILURE;
      const subtype = toName(stream.dict.get('Subtype'));
      if (subtype === 'Form') return this.readForm(stream);
      if (subtype !== 'Image') return PARSE_FAILURE;
      return {
        kind: 'image',
        facts: readImageXObject(this.document, stream, (space) => this.getColorSpace(space, scope)),
        isHidden: this.optionalContent.isHidden(stream.dict.getRaw('OC')),
      };
    });
  }

  /** For a stream that can only be a form, whether or not it has a `/Subtype`. */
  getForm(value: unknown): Form | Failure {
    return this.getCached(this.forms, value, (stream) => this.readForm(stream));
  }

  getPattern(value: unknown): TilingPattern | Shading | Failure {
    return this.getCached(this.patterns, value, (pattern) => {
      const dict = getDict(pattern);
      return dict.get('PatternType') === 2
        ? { kind: 'shading', objectRef: getObjectRef(dict) }
        : { kind: 'tilingPattern', cell: this.readForm(pattern) };
    });
  }

  getShading(value: unknown): Shading | Failure {
    return this.getCached(this.shadings, value, (shading) => ({
      kind: 'shading',
      objectRef: getObjectRef(getDict(shading)),
    }));
  }

  /** Returns null for any other font, and for a missing one, which a printer substitutes. */
  getType3Font(value: unknown): Type3Font | Failure | null {
    const font = this.getCached(this.fonts, value, (object) => {
      const dict = getDict(object);
      if (toName(dict.get('Subtype')) !== 'Type3') return null;
      return {
        kind: 'type3Font',
        objectRef: getObjectRef(dict),
        glyphProcedures: getDict(dict.get('CharProcs')),
        resources: toDict(dict.get('Resources')),
      };
    });
    return font === MISSING_RESOURCE ? null : font;
  }

  getGraphicsState(value: unknown): GraphicsStateParameters | Failure {
    return this.getCached(this.graphicsStates, value, (object) => {
      const dict = getDict(object);
      const softMask = dict.get('SMask');
      const [fontRef] = toList(dict.get('Font'));
      const group = softMask instanceof Dict ? this.getForm(softMask.getRaw('G')) : null;
      const font = fontRef === undefined ? undefined : this.getType3Font(fontRef);
      if (group?.kind === 'failure') return group;
      if (font?.kind === 'failure') return font;
      return { kind: 'graphicsState', softMaskGroup: isAbsent(softMask) ? undefined : group, font };
    });
  }

  getColorSpace(value: unknown, scope: ResourceScope): ColorSpace {
    return findDeviceColorSpace(value) ?? this.resolveColorSpace(value, scope);
  }

  private resolveColorSpace(value: unknown, scope: ResourceScope): ColorSpace {
    const { document } = this;
    // The meaning of a direct name depends on `scope`, so only references are cached.
    const cacheKey = value instanceof Ref ? value.num : null;
    let colorSpace = cacheKey === null ? undefined : this.colorSpaces.get(cacheKey);
    colorSpace ??= document.readOrElse(
      () => readColorSpace(document.xref, value, (name) => findResource(scope, 'ColorSpace', name)),
      UNKNOWN_COLOR_SPACE,
    );
    if (cacheKey !== null) this.colorSpaces.set(cacheKey, colorSpace);
    return colorSpace;
  }

  private readForm(stream: unknown): Form {
    if (!(stream instanceof BaseStream)) throw new Error('The form is not a stream');
    const { dict } = stream;
    return {
      kind: 'form',
      objectRef: getObjectRef(dict),
      stream,
      matrix: readMatrixEntry(dict),
      resources: isSpecified(dict, 'Resources') ? getDict(dict.get('Resources')) : null,
      isHidden: this.optionalContent.isHidden(dict.getRaw('OC')),
    };
  }

  private getCached<Resource>(
    cache: Map<unknown, Resource | Failure>,
    value: unknown,
    read: (object: unknown) => NoInfer<Resource> | Failure,
  ): Resource | Failure {
    const key = value instanceof Ref ? value.num : value;
    let resource = cache.get(key);
    if (resource === undefined) {
      try {
        const object = this.document.xref.fetchIfRef(value);
        resource = isAbsent(object) ? MISSING_RESOURCE : read(object);
      } catch (error) {
        this.document.rethrowIfFatal(error);
        resource = PARSE_FAILURE;
      }
      cache.set(key, resource);
    }
    return resource;
  }
}
