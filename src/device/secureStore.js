import * as SecureStore from 'expo-secure-store';

// Without `requireAuthentication`, a background task can read the token while the phone is locked.
export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  deleteItem: (key) => SecureStore.deleteItemAsync(key),
};
