import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.dotgate';
const LIGHT_BACKGROUND = '#F8FAFC';
const DARK_BACKGROUND = '#000000';

/** The template and libraries request these. The picker and the share sheet need none. */
const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'VIBRATE'];
/** A debug build needs these for Metro and the developer overlay. */
const DEBUG_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

/** The APIs that React Native and the Expo modules link, with Apple's reason codes. */
const API_REASONS = {
  FileTimestamp: ['C617.1'], // Files in the app's container
  DiskSpace: ['E174.1'], // Checking for space before a write
  SystemBootTime: ['35F9.1'], // Measuring elapsed time
  UserDefaults: ['CA92.1'], // The app's own settings
};

const isProduction = process.env.APP_VARIANT === 'production';

const config: ExpoConfig = {
  name: 'Dotgate',
  slug: 'dotgate',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  // Phones only: tablets rotate regardless.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF document',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
      // iOS then hands over a copy. A URL in place would lose its security scope in Linking.
      LSSupportsOpeningDocumentsInPlace: false,
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-background.png',
      foregroundImage: './assets/images/adaptive-foreground.png',
      // The foreground is one color, so it is also the themed icon's mask.
      monochromeImage: './assets/images/adaptive-foreground.png',
    },
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isProduction ? DEBUG_PERMISSIONS : [])].map(
      (name) => `android.permission.${name}`,
    ),
    // Without a storage permission the app cannot read a `file:` URI, so it accepts none.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content', mimeType: 'application/pdf' }],
      },
    ],
    // The back action is handled in JavaScript, to save notes and to cancel an import.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/withAndroidBackupExclusion',
    './plugins/withIosBackupExclusion',
  ],
};

export default config;
