import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { LicenseNotice } from '@/services/licenses';

import { EMBEDDED_WORKS, parsePackageName, SHIPPED_PACKAGE_NAMES } from './shippedPackages';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)(\.(md|txt))?$/i;

const lockfileSchema = z.object({
  packages: z.record(z.string(), z.object({ dev: z.boolean().optional() })),
});
const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
});

function readText(...segments: string[]): string {
  return readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8')
    .replaceAll('\r\n', '\n')
    .trim();
}

function readManifest(packageDirectory: string) {
  return manifestSchema.parse(JSON.parse(readText(packageDirectory, 'package.json')));
}

function readPackageNotice(packageDirectory: string): LicenseNotice {
  const { name, version, license, author } = readManifest(packageDirectory);
  const text = readdirSync(path.join(ROOT_DIRECTORY, packageDirectory))
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .map((fileName) => readText(packageDirectory, fileName))
    .join('\n\n');
  // Some packages name their license without including its text.
  const declaration = `Published by ${author ?? `the ${name} authors`} under the ${license} license.`;
  return { name, version, license, text: text || declaration };
}

function listShippedPackageDirectories(): string[] {
  const { packages } = lockfileSchema.parse(JSON.parse(readText('package-lock.json')));
  return Object.entries(packages)
    .filter(
      ([directory, { dev }]) =>
        !dev && SHIPPED_PACKAGE_NAMES.has(parsePackageName(directory) ?? ''),
    )
    .map(([directory]) => directory);
}

/** Returns one notice for each shipped package version and embedded work, sorted by name. */
export function collectNotices(): LicenseNotice[] {
  const embeddedNotices = EMBEDDED_WORKS.map(([name, license, packageName, licensePath]) => ({
    name,
    version: readManifest(`node_modules/${packageName}`).version,
    license,
    text: readText('node_modules', packageName, licensePath),
  }));
  const notices = [...listShippedPackageDirectories().map(readPackageNotice), ...embeddedNotices];
  const noticesByKey = new Map(
    notices.map((notice) => [`${notice.name}@${notice.version}`, notice]),
  );
  return [...noticesByKey.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}
