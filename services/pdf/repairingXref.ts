import { checkLimit } from './limits';
import { type BaseStream, Ref, XRef, type XRefEntry, XRefEntryException } from './pdfjs';
import { MAX_REPAIR_BYTES } from './pdfReader';

const MAX_REFERENCE_CHAIN_LENGTH = 32;

/** Returns an `XRef` for `parse(true)`, which reads the whole file into memory. */
export function createScanningXref(stream: BaseStream): XRef {
  const xref = new XRef(stream, {});
  xref.setStartXRef(0);
  return xref;
}

/**
 * Looks an object up by scanning the file if its own entry is wrong. Intact entries stay in
 * force, because only they say reliably which revision of an object is current.
 */
export class RepairingXref extends XRef {
  private scannedXref: XRef | null = null;

  constructor(
    stream: BaseStream,
    private readonly fileLength: number,
  ) {
    super(stream, {});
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
      this.scannedXref = createScanningXref(this.stream);
      this.scannedXref.parse(true);
    }
    return this.scannedXref;
  }
}
