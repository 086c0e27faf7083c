import { StyleSheet } from 'react-native';

export const captureFormStyles = StyleSheet.create({
  fields: { gap: 12 },
  lockedFields: { pointerEvents: 'none' },
  locationLine: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  locationText: { flex: 1 },
});
