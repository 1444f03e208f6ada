import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { LicenseNotice } from '@/services/licenses';

import { EMBEDDED_WORKS, SHIPPED_PACKAGE_PATHS } from './shippedPackages';

const MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)(\.(md|txt))?$/i;

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
});

function readText(...segments: string[]): string {
  return readFileSync(path.join(MODULES_DIRECTORY, ...segments), 'utf8')
    .replaceAll('\r\n', '\n')
    .trim();
}

function readManifest(packagePath: string) {
  return manifestSchema.parse(JSON.parse(readText(packagePath, 'package.json')));
}

function readPackageNotice(packagePath: string): LicenseNotice {
  const { name, version, license, author } = readManifest(packagePath);
  const text = readdirSync(path.join(MODULES_DIRECTORY, packagePath))
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .map((fileName) => readText(packagePath, fileName))
    .join('\n\n');
  // Some packages name their license without including its text.
  const declaration = `Published by ${author ?? `the ${name} authors`} under the ${license} license.`;
  return { name, version, license, text: text || declaration };
}

/** Returns one notice for each shipped package and embedded work, sorted by name. */
export function collectNotices(): LicenseNotice[] {
  const packageNotices = [...SHIPPED_PACKAGE_PATHS]
    // An upgrade can move a package, which must not fail the install. `check:bundles` reports it.
    .filter((packagePath) => existsSync(path.join(MODULES_DIRECTORY, packagePath)))
    .map(readPackageNotice);
  const embeddedNotices = EMBEDDED_WORKS.map(([name, license, packagePath, licensePath]) => ({
    name,
    version: readManifest(packagePath).version,
    license,
    text: readText(packagePath, licensePath),
  }));
  return [...packageNotices, ...embeddedNotices].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}
