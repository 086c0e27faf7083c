import { CENTERED_COLUMN, RADII, SIZES } from './theme';
import { createThemedStyles } from './themedStyles';

export const useScanningStyles = createThemedStyles((colors) => ({
  cameraFill: { position: 'absolute', inset: 0 },
  frame: {
    width: '78%',
    maxWidth: 360,
    height: 124,
    flexShrink: 1,
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: colors.cameraFrame,
  },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  entryField: { flex: 1 },
  entryButton: { minWidth: 76 },
  // Android gives no focus to a view without a size.
  wedgeInput: { position: 'absolute', width: 1, height: 1, opacity: 0 },

  listBody: { ...CENTERED_COLUMN, flex: 1 },
  wideListBody: { flexDirection: 'row', maxWidth: 2 * SIZES.formMaxWidth },
  scannerPane: { flexGrow: 0 },
  scannerPaneContent: { gap: 8, padding: SIZES.gutter, paddingBottom: 8 },
  pane: { flex: 1, flexGrow: 1 },
  listPane: { flex: 1, minHeight: 96 },
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: 18,
    borderRadius: RADII.card,
    backgroundColor: colors.camera,
  },
  collapsedWrapper: { height: 0, overflow: 'hidden' },
  listContent: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SIZES.gutter,
  },
  sideListPane: { gap: 8, paddingTop: SIZES.gutter },
  sideNotice: { paddingHorizontal: SIZES.gutter },
  listMessage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 16 },

  parcelRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  parcelTexts: { flex: 1 },
  parcelTitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  parcelAwb: { flexShrink: 1 },
  parcelAction: { marginHorizontal: -10 },
}));
