/** What users are told about each typed error. */
import { formatFileSize, formatNumber } from '@/utils/formatNumbers';

import { FileAccessError } from './audits/importAudit';
import {
  MAX_FORM_DEPTH,
  MAX_FORM_INVOCATION_COUNT,
  MAX_PAGE_CONTENT_BYTES,
  MAX_PLACEMENT_COUNT,
  MAX_REPAIR_BYTES,
  MAX_SAVED_STATE_COUNT,
  PdfReadError,
  type PdfReadFailure,
  type ReaderLimit,
} from './pdf/pdfReader';
import { StorageError, type StorageErrorCode } from './storage/auditRepository';
import { isDiskFullError } from './storage/diskFull';

export type ErrorCategory =
  'file' | 'security' | 'limit' | 'diskFull' | 'database' | 'missing' | 'unexpected';

export interface ErrorDescription {
  category: ErrorCategory;
  title: string;
  /** The cause and what to do next. It also reads correctly without the title. */
  message: string;
}

const EXPORT_WITHOUT_SECURITY =
  'Export it again from the layout program with security turned off, or in Acrobat set Properties › Security to No Security and save a copy.';

const LIMIT_MESSAGES: Record<ReaderLimit, string> = {
  formDepth: `Its artwork is nested ${MAX_FORM_DEPTH} or more levels deep. Flatten the artwork and export it again.`,
  savedStateCount: `A page opens more than ${formatNumber(MAX_SAVED_STATE_COUNT)} graphics states without closing them. Export the PDF again from the layout program.`,
  pageContentBytes: `One page holds more than ${formatFileSize(MAX_PAGE_CONTENT_BYTES)} of drawing data. Simplify that page's artwork and export it again.`,
  formInvocationCount: `It repeats artwork more than ${formatNumber(MAX_FORM_INVOCATION_COUNT)} times. Split it into smaller PDFs and import each one.`,
  placementCount: `It has more than ${formatNumber(MAX_PLACEMENT_COUNT)} placements. Split it into smaller PDFs and import each one.`,
  repairBytes: `It is damaged, and files over ${formatFileSize(MAX_REPAIR_BYTES)} cannot be repaired on a phone. Save a fresh copy on a computer and import that.`,
};

const DISK_FULL: ErrorDescription = {
  category: 'diskFull',
  title: 'Not enough storage',
  message: 'This device is out of storage. Free up some space and try again.',
};

const UNREADABLE_FILE: ErrorDescription = {
  category: 'file',
  title: 'The file could not be opened',
  message:
    'It may have been moved, or may still be in the cloud. Download it to this device and try again.',
};

const UNEXPECTED_ERROR: ErrorDescription = {
  category: 'unexpected',
  title: 'Something went wrong',
  message: 'Your saved audits are safe. Try again, and restart Dotgate if it keeps happening.',
};

const STORAGE_ERRORS: Record<StorageErrorCode, ErrorDescription> = {
  openFailed: {
    category: 'database',
    title: 'Your audits could not be opened',
    message: 'Nothing was deleted. Check that this device has free storage, then try again.',
  },
  newerSchema: {
    category: 'database',
    title: 'Update Dotgate',
    message: 'Your audits were saved by a newer version and are untouched. Update to open them.',
  },
  notFound: {
    category: 'missing',
    title: 'This audit no longer exists',
    message: 'It was deleted from this device. Import the PDF again to measure it.',
  },
  invalidRow: {
    category: 'database',
    title: 'This audit cannot be read',
    message:
      'Part of its saved data is damaged. Your other audits are not affected. Import the PDF again to measure it.',
  },
  diskFull: DISK_FULL,
  queryFailed: {
    category: 'database',
    title: 'Storage did not respond',
    message: 'Storage on this device reported an error. Nothing was changed. Try again.',
  },
};

function describePdfReadFailure(failure: PdfReadFailure): ErrorDescription {
  switch (failure.code) {
    case 'notPdf':
      return {
        category: 'file',
        title: 'This is not a PDF',
        message: 'The file is empty or in another format. Export the job as a PDF and import that.',
      };
    case 'corrupt':
      return {
        category: 'file',
        title: 'This PDF is damaged',
        message: 'It may have been cut short in transfer. Download or export it again.',
      };
    case 'passwordProtected':
      return {
        category: 'security',
        title: 'This PDF needs a password',
        message: `Dotgate does not open password-protected files. ${EXPORT_WITHOUT_SECURITY}`,
      };
    case 'encrypted':
      return {
        category: 'security',
        title: 'This PDF has security settings',
        message: `It opens without a password, but it is encrypted. ${EXPORT_WITHOUT_SECURITY}`,
      };
    case 'limitExceeded':
      return {
        category: 'limit',
        title: 'This PDF is too complex to measure',
        message: LIMIT_MESSAGES[failure.limit],
      };
  }
}

export function describeError(error: unknown): ErrorDescription {
  if (error instanceof PdfReadError) return describePdfReadFailure(error.failure);
  if (error instanceof StorageError) return STORAGE_ERRORS[error.code];
  if (error instanceof FileAccessError) {
    return error.code === 'diskFull' ? DISK_FULL : UNREADABLE_FILE;
  }
  return isDiskFullError(error) ? DISK_FULL : UNEXPECTED_ERROR;
}

/** True if repeating the operation cannot succeed. */
export function isPermanentStorageError(error: unknown): boolean {
  return (
    error instanceof StorageError && ['notFound', 'invalidRow', 'newerSchema'].includes(error.code)
  );
}
