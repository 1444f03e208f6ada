/** The core classes that patches/pdfjs-dist+*.patch exports, as far as the reader uses them. */
declare module 'pdfjs-dist/build/pdf.worker.mjs' {
  export const EOF: unique symbol;

  export function setVerbosityLevel(level: number): void;
  /** Empties the global tables of interned `Name`, `Cmd` and `Ref` objects. */
  export function clearPrimitiveCaches(): void;

  export class Name {
    /** One character for each byte, with `#xx` decoded. */
    readonly name: string;
  }

  export class Cmd {
    readonly cmd: string;
  }

  export class Ref {
    readonly num: number;
    readonly gen: number;
  }

  export class Dict {
    constructor(xref?: XRef | null);
    readonly xref: XRef | null;
    /** "12R" or "12R1" if the dictionary, or its stream, is an indirect object. */
    readonly objId: string | null;
    /** Resolves an indirect value. */
    get(key: string, alternativeKey?: string): unknown;
    /** Resolves an indirect value and, in an array, each indirect element. */
    getArray(key: string, alternativeKey?: string): unknown;
    getRaw(key: string): unknown;
    getKeys(): Iterable<string>;
    has(key: string): boolean;
    set(key: string, value: unknown): void;
  }

  export abstract class BaseStream {
    pos: number;
    dict: Dict;
    /** Returns -1 at the end. */
    getByte(): number;
    /** Returns the rest of the stream if `length` is absent or 0. */
    getBytes(length?: number): Uint8Array;
    reset(): void;
    makeSubStream(start: number, length?: number, dict?: Dict | null): BaseStream;
  }

  export class Stream extends BaseStream {
    constructor(bytes: Uint8Array);
    readonly bytes: Uint8Array;
    end: number;
  }

  export class DecodeStream extends BaseStream {
    /** Added by the patch. Decoding more bytes than this throws a `RangeError`. */
    static maxBufferLength: number;
    readonly buffer: Uint8Array;
    readonly bufferLength: number;
    readonly eof: boolean;
    readBlock(): void;
  }

  /** The constructor returns `stream` itself if `parameters` name no predictor. */
  export class PredictorStream extends DecodeStream {
    constructor(stream: BaseStream, encodedLength: number, parameters: unknown);
  }

  type OperatorMap = Record<string, { id: number } | null | undefined>;

  export class Lexer {
    constructor(stream: BaseStream, knownCommands?: OperatorMap);
    /** The look-ahead byte, which `stream.pos` has already passed, or -1 at the end. */
    readonly currentChar: number;
    nextChar(): number;
    getObj(): unknown;
  }

  export class Parser {
    constructor(options: { lexer: Lexer; xref?: XRef | null });
    /** The next token. */
    readonly buf1: unknown;
    getObj(): unknown;
    /** Returns a stream that is not a `DecodeStream` if the filter cannot be set up. */
    makeFilter(stream: BaseStream, name: string, length: number, parameters: unknown): BaseStream;
    /** Each of these moves `stream` past `EI` and the byte after it. */
    findDefaultInlineStreamEnd(stream: BaseStream): number;
    findDCTDecodeInlineStreamEnd(stream: BaseStream): number;
    findASCII85DecodeInlineStreamEnd(stream: BaseStream): number;
    findASCIIHexDecodeInlineStreamEnd(stream: BaseStream): number;
  }

  export class EvaluatorPreprocessor {
    static readonly opMap: OperatorMap;
  }

  interface XRefEntry {
    /** The file offset, or the number of the containing object stream if not `uncompressed`. */
    offset: number;
    gen: number;
    uncompressed: boolean;
  }

  export class XRef {
    constructor(stream: BaseStream, pdfManager: { password?: string });
    readonly stream: BaseStream;
    readonly trailer: Dict | undefined;
    setStartXRef(offset: number): void;
    /** In recovery mode, reads the whole file into memory and indexes its objects. */
    parse(recoveryMode: boolean): void;
    /** Returns null if a cross-reference section was unreadable or `parse` ran in recovery mode. */
    countUpdatesAfter(offset: number): number | null;
    getCatalogObj(): Dict;
    getEntry(objectNumber: number): XRefEntry | null;
    /** Returns null if the object does not exist. Caches every object except streams. */
    fetch(ref: Ref, suppressEncryption?: boolean): unknown;
    fetchIfRef(value: unknown): unknown;
    fetchCompressed(ref: Ref, entry: XRefEntry, suppressEncryption?: boolean): unknown;
    fetchUncompressed(ref: Ref, entry: XRefEntry, suppressEncryption?: boolean): unknown;
  }

  export class PasswordException extends Error {}
  export class XRefEntryException extends Error {}
}
