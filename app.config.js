const { version } = require('./package.json');

const BRAND_COLOR = '#0F3D26';
const NOTIFICATION_ICON = './assets/notification-icon.png';

/** Returns EXPO_PUBLIC_API_URL without a trailing slash. Only a development build may lack it. */
function getApiUrl({ EXPO_PUBLIC_API_URL: value, NODE_ENV }) {
  const isRelease = NODE_ENV === 'production';
  if (!value && !isRelease) return undefined;

  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!protocols.includes(url?.protocol) || url.href !== url.origin + url.pathname) {
    throw new Error(
      `EXPO_PUBLIC_API_URL=${value ?? ''} must be the ${protocols.join(' or ')} address of the ` +
        'server, with no credentials or query, such as https://doorstamp.example.com',
    );
  }
  return url.href.replace(/\/+$/, '');
}

module.exports = () => {
  const apiUrl = getApiUrl(process.env);
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

  return {
    name: 'Doorstamp',
    slug: 'doorstamp',
    scheme: 'doorstamp',
    version,
    platforms: ['android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    extra: { apiUrl, hasMapsKey: Boolean(mapsKey) },
    android: {
      package: 'com.doorstamp.agent',
      versionCode: 1,
      // A backup would copy consignees' data and the location task's registration to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#FFFFFF',
      },
      // expo-task-manager persists its jobs, and crashes without RECEIVE_BOOT_COMPLETED.
      permissions: ['CAMERA', 'RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      'expo-secure-store',
      ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
      [
        'expo-build-properties',
        { android: { usesCleartextTraffic: Boolean(apiUrl?.startsWith('http:')) } },
      ],
      [
        'expo-location',
        {
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
        },
      ],
      ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BRAND_COLOR },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ],
  };
};
