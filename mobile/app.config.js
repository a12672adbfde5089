const INK = '#0A0A0A';
const APP_ID = 'app.boattours.jetty';

module.exports = {
  name: 'Boat Tours',
  slug: 'boat-tours',
  version: require('./package.json').version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Cached guest data stays out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: INK },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: INK }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the QR codes on guests’ tickets.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-secure-store',
    'expo-localization',
    // iOS 27 does not start an app that lacks the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};
