import { Linking } from 'react-native';

export const links = {
  // `canOpenURL` is false for tel: and geo: unless the manifest lists them; `openURL` is not.
  openUrl: async (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
