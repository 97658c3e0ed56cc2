import type { ExpoConfig } from 'expo/config';
import colors from './plugins/colors.json';

// The publisher's own values: see docs/phones.md. Every other identifier follows from these.
const APP_ID = 'com.example.gutdiary';
const APPLE_TEAM_ID = 'XXXXXXXXXX';
const EAS_PROJECT_ID: string | undefined = undefined;

// Without these a store build would have no groups, and a privacy policy that names nobody.
if (process.env.EAS_BUILD_PROFILE === 'production')
  for (const name of ['EXPO_PUBLIC_PUBLISHER', 'EXPO_PUBLIC_CONTACT_EMAIL', 'EXPO_PUBLIC_GROUPS_URL'])
    if (!process.env[name]) throw new Error(`A store build needs ${name}: see docs/phones.md`);

const iCloud = process.env.EXPO_PUBLIC_ICLOUD !== 'off' && {
  'com.apple.developer.icloud-services': ['CloudKit'],
  'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
};

/** What React Native and the libraries declare for themselves, gathered as Apple asks. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** What reaches the groups server, from those who join a group. */
const COLLECTED = ['UserID', 'OtherUserContent', 'Health', 'PurchaseHistory'];

/** Asked for by the template or by libraries, for things that the app does not do: overlays, shared storage, push, badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Gut Diary',
  slug: 'gut-diary',
  version: '0.4.0',
  scheme: 'gutdiary',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  web: { bundler: 'metro', output: 'single' },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    // EAS numbers only the app, and the store refuses a watch app or widget whose number differs.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    // Without words of the app's own, expo-dev-launcher removes this from a release build.
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Gut Diary syncs with a WebDAV server on your own network, if you choose one.',
    },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`], ...iCloud },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.light.accent,
    },
  },
  plugins: [
    // Listed first so that it runs last, after the plugins whose work it corrects.
    './plugins/withEntitlements',
    './plugins/withBackupRules',
    './plugins/withQuickLog',
    './plugins/withLanguages',
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-sqlite',
    'expo-font',
    'expo-iap',
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your diary.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.light.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: colors.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: colors.dark.page },
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
