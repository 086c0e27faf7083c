import { RADII, SIZES, TYPOGRAPHY } from './theme';
import { createThemedStyles } from './themedStyles';

export const useRunSheetStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '45%', minWidth: 320, maxWidth: 440 },
  detailPane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  splitHeader: { borderBottomRightRadius: 0 },

  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  searchBox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.headerControl,
  },
  searchInput: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    height: SIZES.touchTarget,
    padding: 0,
    marginRight: 6,
    fontSize: 15,
    color: colors.onHeader,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },

  tabs: { flexDirection: 'row', paddingHorizontal: 6 },
  // With large text a tab shrinks, and its count wraps below its label.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  activeTab: { borderBottomColor: colors.primary },

  rowCell: { paddingHorizontal: SIZES.gutter, paddingBottom: 8 },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingVertical: 11 },
  activeRow: { borderColor: colors.primary },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.successContainer },
  marker: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceVariant,
  },
  selectedMarker: { backgroundColor: colors.primary },
  rowLine: { flexDirection: 'row', alignItems: 'flex-start', columnGap: 8 },
  wrappingLine: { flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  awb: { flexShrink: 1, lineHeight: 20 },
  footnote: { padding: SIZES.gutter },

  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, padding: SIZES.gutter },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The bottom offset leaves Google's logo visible, as its terms require.
  stopCard: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
    bottom: 36,
    maxWidth: 440,
  },
}));
