import type { ExpoConfig } from 'expo/config';

const green = '#1F6B3A';

const variants = {
  development: { name: 'Lawn Care Dev', idSuffix: '.dev' },
  preview: { name: 'Lawn Care Preview', idSuffix: '.preview' },
  production: { name: 'Lawn Care', idSuffix: '' },
};

/** What iOS shows when it asks for each permission. */
const purposes = {
  en: {
    NSLocationWhenInUseUsageDescription: "Your location places your yard's pin on the map.",
    NSCameraUsageDescription: 'The camera takes photos of a yard, for a job, a quote or a support ticket.',
    NSPhotoLibraryUsageDescription:
      'You can add a photo from your library to a job, a quote or a support ticket.',
  },
  es: {
    NSLocationWhenInUseUsageDescription: 'Tu ubicación coloca el marcador de tu jardín en el mapa.',
    NSCameraUsageDescription:
      'La cámara toma fotos de un jardín para un trabajo, una cotización o una solicitud de ayuda.',
    NSPhotoLibraryUsageDescription:
      'Puedes agregar una foto de tu galería a un trabajo, una cotización o una solicitud de ayuda.',
  },
};

/** Libraries and the project template ask for these, and the app uses none of them. */
const unusedAndroidPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** The screens that mail links to. The server's own pages stay in the browser. */
const linkedPaths = ['/orders', '/plans', '/support', '/code', '/jobs', '/route', '/office'];

function readSettings(env: Record<string, string | undefined>) {
  const variant = env.APP_VARIANT ?? 'development';
  if (!(variant in variants)) throw new Error('APP_VARIANT must be development, preview or production');
  const apiUrl = env.API_URL?.replace(/\/+$/, '') || undefined;
  const isDevelopment = variant === 'development';
  if (apiUrl ? !/^https?:\/\/[^/]+\/api$/.test(apiUrl) : !isDevelopment)
    throw new Error("Set API_URL to the server's API, such as https://app.example.com/api");
  if (!isDevelopment && !apiUrl?.startsWith('https:'))
    throw new Error(`API_URL must be https in a ${variant} build`);
  if (!isDevelopment && !env.APP_ID)
    throw new Error('Set APP_ID to your own identifier, such as com.yourcompany.lawncare');
  const { name, idSuffix } = variants[variant as keyof typeof variants];
  const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).hostname : undefined;
  return { name, id: (env.APP_ID ?? 'com.example.lawncare') + idSuffix, apiUrl, linkHost, isDevelopment };
}

export default function appConfig(): ExpoConfig {
  const { env } = process;
  const { name, id, apiUrl, linkHost, isDevelopment } = readSettings(env);
  const mapsKey = env.GOOGLE_MAPS_ANDROID_KEY;
  return {
    name,
    slug: 'on-demand-lawn-care',
    version: '1.1.0',
    scheme: 'lawncare',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    locales: { en: { ios: purposes.en }, es: { ios: purposes.es } },
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
      },
    },
    android: {
      package: id,
      // The cache holds addresses and gate notes, which do not belong in a cloud backup.
      allowBackup: false,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: green,
      },
      blockedPermissions: unusedAndroidPermissions.map((permission) => `android.permission.${permission}`),
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: linkedPaths.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
            },
          ]
        : undefined,
    },
    web: { name: 'On Demand Lawn Care', output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 120,
          backgroundColor: '#F7F8F3',
          dark: { backgroundColor: '#0F1511' },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: purposes.en.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: purposes.en.NSCameraUsageDescription,
          photosPermission: purposes.en.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: green,
          mode: isDevelopment ? 'development' : 'production',
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ],
    extra: { apiUrl, hasGoogleMapsKey: Boolean(mapsKey), eas: { projectId: env.EAS_PROJECT_ID } },
  };
}
