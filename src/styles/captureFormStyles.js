import { StyleSheet } from 'react-native';

export const captureFormStyles = StyleSheet.create({
  fields: { gap: 12 },
  lockedFields: { pointerEvents: 'none' },
  actions: { gap: 10 },
  actionRow: { flexDirection: 'row', alignItems: 'center' },
  rowNotice: { flex: 2 },
  rowButton: { flex: 1 },
  locationLine: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  locationText: { flex: 1 },
});
