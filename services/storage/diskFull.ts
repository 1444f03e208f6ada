/** Native modules report a full disk only in the error message. */
const DISK_FULL_MESSAGES = [
  /database or disk is full/, // SQLITE_FULL
  /ENOSPC|No space left on device/, // POSIX
  /isn.t enough space|is out of space|NSCocoaErrorDomain Code=640/, // NSFileWriteOutOfSpaceError
];

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_MESSAGES.some((pattern) => pattern.test(String(error)));
}
