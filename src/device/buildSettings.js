import Constants from 'expo-constants';

/** The values that app.config.js validated when the app was built. */
export const { apiUrl, hasMapsKey } = Constants.expoConfig.extra;

if (!apiUrl) {
  throw new Error(
    'EXPO_PUBLIC_API_URL is not set. Set it to the address of the Doorstamp server and start Metro again.',
  );
}
