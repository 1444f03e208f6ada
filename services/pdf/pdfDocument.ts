import type { ByteSource } from '@/services/platform';

import { BlockCache } from './blockCache';
import { findHeaderOffset, findXrefOffset } from './fileMarkers';
import { FileStream } from './fileStream';
import { checkLimit } from './limits';
import { type Dict, PasswordException, type XRef } from './pdfjs';
import { PdfReadError } from './pdfReader';
import { ExtendedXref, RepairingXref } from './repairingXref';

/** An open PDF: its objects, and the raw data of its streams. */
export class PdfDocument {
  readonly xref: XRef;
  readonly catalog: Dict;
  readonly bytes: BlockCache;
  private sourceFailure: { error: unknown } | null = null;

  /** Throws `PdfReadError`, or the error that `source` threw. */
  constructor(source: ByteSource) {
    this.bytes = new BlockCache(this.observeSource(source));
    this.xref = this.readXref();
    this.catalog = this.xref.getCatalogObj();
  }

  /** pdf.js catches most errors, which would make a failed read of the source look like damage. */
  throwIfSourceFailed(): void {
    if (this.sourceFailure !== null) throw this.sourceFailure.error;
  }

  /** Returns if `error` is damage to the file, which the caller reports and reads past. */
  rethrowIfFatal(error: unknown): void {
    this.throwIfSourceFailed();
    if (error instanceof PdfReadError) throw error;
  }

  /** Returns the result of `read`, or `fallback` if it meets damage. */
  readOrElse<Result>(read: () => Result, fallback: Result): Result {
    try {
      return read();
    } catch (error) {
      this.rethrowIfFatal(error);
      return fallback;
    }
  }

  private observeSource(source: ByteSource): ByteSource {
    return {
      byteLength: source.byteLength,
      readRange: (offset, length) => {
        this.throwIfSourceFailed();
        try {
          return source.readRange(offset, length);
        } catch (error) {
          this.sourceFailure = { error };
          throw error;
        }
      },
    };
  }

  private readXref(): XRef {
    const { byteLength } = this.bytes;
    const headerOffset = findHeaderOffset(this.bytes);
    if (headerOffset === null) {
      throw new PdfReadError({ code: 'notPdf' }, 'The file has no %PDF- header');
    }
    const stream = new FileStream(this.bytes, headerOffset, byteLength);

    const xrefOffset = findXrefOffset(this.bytes);
    if (xrefOffset !== null) {
      const xref = new RepairingXref(stream, xrefOffset, byteLength);
      // pdf.js skips an unreadable section silently, which would lose that revision's objects.
      if (this.parseXref(xref, false) && xref.countUpdatesAfter(0) !== null) return xref;
    }

    checkLimit('repairBytes', byteLength);
    const scannedXref = new ExtendedXref(stream);
    if (this.parseXref(scannedXref, true)) return scannedXref;
    throw new PdfReadError({ code: 'corrupt' }, 'The file has no readable catalog and page tree');
  }

  /** Returns false if the catalog cannot be reached. */
  private parseXref(xref: XRef, isRecovery: boolean): boolean {
    let isParsed = true;
    try {
      xref.parse(isRecovery);
    } catch (error) {
      this.rethrowIfFatal(error);
      if (error instanceof PasswordException) {
        throw new PdfReadError({ code: 'passwordProtected' }, 'The file needs a user password');
      }
      isParsed = false;
    }
    this.throwIfSourceFailed();
    if (xref.trailer?.getRaw('Encrypt')) {
      throw new PdfReadError({ code: 'encrypted' }, 'The trailer has an Encrypt entry');
    }
    return isParsed;
  }
}
