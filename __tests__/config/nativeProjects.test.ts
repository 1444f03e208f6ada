import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import easJson from '@/eas.json';

const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'dotgate-prebuild-'));

function runExpo(args: string[], variant: string): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      APP_VARIANT: variant,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the file without the white space between its XML tags. */
function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

// Prebuild unpacks the template that ships in the expo package. It needs no SDK and no network.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/images']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], 'production');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each(Object.entries(easJson.build))(
  'builds the %s profile as the production variant',
  (_, profile) => {
    expect(profile.env.APP_VARIANT).toBe('production');
  },
);

describe('the production Android project', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const listPermissionTags = () => readManifest().match(/<uses-permission [^>]*>/g) ?? [];

  it('requests no permission', () => {
    expect(listPermissionTags().filter((tag) => !tag.includes('tools:node="remove"'))).toEqual([]);
  });

  it.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s from the manifests of libraries',
    (name) => {
      expect(listPermissionTags()).toContain(
        `<uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
      );
    },
  );

  it('disallows backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (section) => {
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const exclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map(
      (domain) => `<exclude domain="${domain}" path="." />`,
    );

    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(rules).toContain(`<${section}>${exclusions.join('')}</${section}>`);
  });

  it('opens PDFs from content providers', () => {
    expect(readManifest()).toContain(
      '<action android:name="android.intent.action.VIEW"/>' +
        '<data android:scheme="content" android:mimeType="application/pdf"/>' +
        '<category android:name="android.intent.category.DEFAULT"/>',
    );
  });

  it.each([
    ['values', LIGHT_THEME],
    ['values-night', DARK_THEME],
  ])("uses the theme's background for the splash screen in %s", (directoryName, theme) => {
    expect(readGeneratedFile(`android/app/src/main/res/${directoryName}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${theme.colors.background}</color>`,
    );
  });
});

describe('the production iOS project', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Dotgate/Info.plist');

  it('excludes the document directory from backup before React Native starts', () => {
    expect(readGeneratedFile('ios/Dotgate/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  it('excludes AsyncStorage from backup', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('does not expose the document directory to the Files app', () => {
    expect(readInfoPlist()).not.toContain('UIFileSharingEnabled');
  });

  it('opens PDFs as copies', () => {
    expect(readInfoPlist()).toContain('<string>com.adobe.pdf</string>');
    expect(readInfoPlist()).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readGeneratedFile('ios/Dotgate/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });
});

it('keeps the network permission in a debug build, for Metro', () => {
  const { android } = JSON.parse(runExpo(['config', '--json'], 'development'));

  expect(android.blockedPermissions).not.toContain('android.permission.INTERNET');
});
