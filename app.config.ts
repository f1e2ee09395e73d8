import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.outdoorgps.app';
const GPX_TYPE = 'com.topografix.gpx';
const LOCKED_SCREEN_REASON =
  'Outdoor GPS keeps recording your track and warns you when you leave a route, also while the screen is locked.';

const config: ExpoConfig = {
  name: 'Outdoor GPS',
  slug: 'outdoor-gps',
  version,
  scheme: ['outdoorgps', 'geo'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'GPX file',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [GPX_TYPE],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE,
          UTTypeDescription: 'GPX file',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': ['application/gpx+xml'],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#007AFF' },
    // Each background delivery of fixes is a persisted job, which crashes without the first of these.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [
          'application/gpx+xml',
          'application/gpx',
          'application/xml',
          'text/xml',
          'application/octet-stream',
        ].map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withTilesOutOfBackup',
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: '#FFFFFF' },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationWhenInUsePermission:
          'Outdoor GPS shows where you are on the map, records your track and guides you along a route.',
        locationAlwaysAndWhenInUsePermission: LOCKED_SCREEN_REASON,
        locationAlwaysPermission: LOCKED_SCREEN_REASON,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#007AFF' }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
