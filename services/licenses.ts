export interface LicenseNotice {
  name: string;
  /** For a font or decoder inside a package, the version of that package. */
  version: string;
  /** A short name, such as "MIT". */
  license: string;
  text: string;
}

/** Returns the notices sorted by name. The inline `require` keeps their text out of start-up. */
export function loadLicenseNotices(): LicenseNotice[] {
  return require('@/assets/generated/licenses.json');
}
