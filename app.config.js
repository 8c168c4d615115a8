const BLACK = '#080808';
const webHost = process.env.EXPO_PUBLIC_WEB_ORIGIN && new URL(process.env.EXPO_PUBLIC_WEB_ORIGIN).host;

const permissionTexts = (camera, photos) => ({
  ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos },
});

const locales = {
  en: permissionTexts(
    'Canasto uses the camera to scan QR codes.',
    'Canasto uses the photo that you pick for your profile.',
  ),
  es: permissionTexts(
    'Canasto usa la cámara para escanear códigos QR.',
    'Canasto usa la foto que elijas para tu perfil.',
  ),
  pt: permissionTexts(
    'O Canasto usa a câmara para ler códigos QR.',
    'O Canasto usa a foto que escolheres para o teu perfil.',
  ),
};

module.exports = {
  name: 'Canasto',
  slug: 'canasto',
  scheme: 'canasto',
  version: require('./package.json').version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  backgroundColor: BLACK,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  locales,
  ios: {
    bundleIdentifier: 'app.canasto',
    supportsTablet: true,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    associatedDomains: webHost ? [`applinks:${webHost}`] : [],
  },
  android: {
    package: 'app.canasto',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLACK },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would carry the login and the roster to another phone.
    allowBackup: false,
    // Expo's template asks for these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: webHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: webHost, pathPrefix: '/join' }],
          },
        ]
      : [],
  },
  web: { output: 'single' },
  plugins: [
    '@react-native-community/datetimepicker',
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    // Firebase comes as Swift packages, and `pod install` refuses those with static frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-camera',
      {
        cameraPermission: locales.en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: locales.en.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#D4FF44' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLACK }],
  ],
  experiments: { reactCompiler: true },
};
