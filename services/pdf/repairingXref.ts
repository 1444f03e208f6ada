import { checkLimit } from './limits';
import { type BaseStream, Ref, XRef, type XRefEntry, XRefEntryException } from './pdfjs';
import { MAX_REPAIR_BYTES } from './pdfReader';

const MAX_REFERENCE_CHAIN_LENGTH = 32;

/** pdf.js's cross-reference table, with two gaps in its object lookup closed. */
export class ExtendedXref extends XRef {
  private readonly objectStreamErrors = new Map<number, unknown>();

  /** `xrefOffset` does not matter to `parse(true)`, which scans the whole file. */
  constructor(stream: BaseStream, xrefOffset = 0) {
    super(stream, {});
    this.setStartXRef(xrefOffset);
  }

  /** Also follows an indirect object whose value is another reference. */
  override fetch(ref: Ref, suppressEncryption?: boolean): unknown {
    let value = super.fetch(ref, suppressEncryption);
    for (let length = 1; value instanceof Ref; length++) {
      if (length > MAX_REFERENCE_CHAIN_LENGTH) throw new Error(`Object ${ref.num} is circular`);
      value = super.fetch(value, suppressEncryption);
    }
    return value;
  }

  /** Decodes a damaged object stream once, not once for each object in it. */
  override fetchCompressed(ref: Ref, entry: XRefEntry, suppressEncryption?: boolean): unknown {
    const streamNumber = entry.offset;
    if (this.objectStreamErrors.has(streamNumber)) throw this.objectStreamErrors.get(streamNumber);
    try {
      return super.fetchCompressed(ref, entry, suppressEncryption);
    } catch (error) {
      if (!(error instanceof XRefEntryException)) this.objectStreamErrors.set(streamNumber, error);
      throw error;
    }
  }
}

/**
 * Looks an object up by scanning the file if its own entry is wrong. Intact entries stay in
 * force, because only they say reliably which revision of an object is current.
 */
export class RepairingXref extends ExtendedXref {
  private scannedXref: XRef | null = null;

  constructor(
    stream: BaseStream,
    xrefOffset: number,
    private readonly fileLength: number,
  ) {
    super(stream, xrefOffset);
  }

  override fetchUncompressed(ref: Ref, entry: XRefEntry, suppressEncryption?: boolean): unknown {
    try {
      return super.fetchUncompressed(ref, entry, suppressEncryption);
    } catch (error) {
      // Any other error may be damage to the object itself, which is no reason to refuse a file.
      const isWrongEntry = error instanceof XRefEntryException && entry.gen === ref.gen;
      if (!isWrongEntry && this.fileLength > MAX_REPAIR_BYTES) throw error;
      const scannedEntry = this.getScannedXref().getEntry(ref.num);
      if (!scannedEntry?.uncompressed) throw error;
      return super.fetchUncompressed(ref, scannedEntry, suppressEncryption);
    }
  }

  private getScannedXref(): XRef {
    checkLimit('repairBytes', this.fileLength);
    if (this.scannedXref === null) {
      this.scannedXref = new ExtendedXref(this.stream);
      this.scannedXref.parse(true);
    }
    return this.scannedXref;
  }
}
