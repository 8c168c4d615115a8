const BLACK = '#080808';
const webHost = process.env.EXPO_PUBLIC_WEB_ORIGIN && new URL(process.env.EXPO_PUBLIC_WEB_ORIGIN).host;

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
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Canasto uses the camera to scan QR codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Canasto uses the photo that you pick for your profile.', microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'pt'] }],
    ['expo-notifications', { color: '#D4FF44' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLACK }],
  ],
  experiments: { reactCompiler: true },
};
