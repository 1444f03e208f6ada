export type ExportFormat = 'pdf' | 'csv';

const MAX_FILE_NAME_BYTES = 255;

/** Reserved on Windows or Android, controls, direction overrides and unpaired surrogates. */
const UNSAFE_CHARACTERS =
  /[\\/:*?"<>|\u0000-\u001F\u007F-\u009F\u2028-\u202E\u2066-\u2069\uD800-\uDFFF\uFFFE\uFFFF]/gu;
/** A leading dot hides a file, and Windows reads "NUL.anything" as the device NUL. */
const UNSAFE_FIRST_DOT = /^((?:con|prn|aux|nul|com[0-9¹²³]|lpt[0-9¹²³]) *)?\./i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns "<job name>-audit.<format>", which is valid on iOS, Android and Windows. */
export function createExportFileName(jobName: string, format: ExportFormat): string {
  const suffix = `-audit.${format}`;
  const baseName = jobName
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(UNSAFE_FIRST_DOT, '$1-');
  return truncateToBytes(baseName, MAX_FILE_NAME_BYTES - suffix.length) + suffix;
}
