import { RADII, SIZES, TYPOGRAPHY } from './theme';
import { createThemedStyles } from './themedStyles';

export const usePodCaptureStyles = createThemedStyles((colors) => ({
  receiver: { gap: 8 },
  cashInput: { fontFamily: TYPOGRAPHY.header.fontFamily, fontSize: TYPOGRAPHY.header.fontSize },

  // The label row keeps its height while the Clear button keeps a full touch target.
  signatureField: { marginTop: -12, gap: 0 },
  signatureBox: {
    height: 168,
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  invalidSignatureBox: { borderColor: colors.error },
  signaturePad: { flex: 1 },
  signatureOverlay: { position: 'absolute', inset: 0 },
  signaturePrompt: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },

  documentCard: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  documentTexts: { flex: 1, marginLeft: 12 },

  parcelList: { paddingVertical: 0 },
  parcelRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  parcelSummary: { minHeight: SIZES.control + 12 },
  parcelDivider: { borderTopWidth: 1, borderTopColor: colors.border },
  parcelTexts: { flex: 1 },
}));
