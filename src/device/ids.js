import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

export const ids = {
  // Ids are idempotency keys, and the library's own source of randomness is Math.random.
  create: () => uuid.v4({ random: Array.from(getRandomValues(new Uint8Array(16))) }),
};
