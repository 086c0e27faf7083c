import { RADII, SIZES } from './theme';
import { createThemedStyles } from './themedStyles';

const COLUMN = { width: '100%', maxWidth: 760, alignSelf: 'center' };

export const SCAN_BUTTON_MARGIN = 16;
export const SCAN_BUTTON_CLEARANCE = 92;

export const useHomeStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  content: { ...COLUMN, gap: 10, padding: SIZES.gutter },

  headerPanel: { paddingHorizontal: 0, paddingBottom: 6 },
  headerContent: { ...COLUMN, paddingHorizontal: 16 },
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  counters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 10 },
  counter: { flexGrow: 1, minWidth: 64 },
  progressTrack: {
    flexDirection: 'row',
    height: 8,
    marginTop: 8,
    marginBottom: 2,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: colors.headerControl,
  },
  progressDone: { backgroundColor: colors.headerSuccess },
  progressFailed: { backgroundColor: colors.headerError },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  badgeTarget: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 10,
  },

  emptyCard: { padding: 0 },
  nextStop: { gap: 6 },
  nextStopTop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  nextStopArrow: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },

  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%', padding: 12 },
  tabletTile: { flexBasis: '20%' },
  tileTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tileTitle: { marginTop: 6, fontSize: 15 },

  menu: { paddingVertical: 4 },
  divider: { height: 1, backgroundColor: colors.border },
  switchTrack: {
    width: 46,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  switchThumb: {
    width: 20,
    height: 20,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
  switchThumbOn: { backgroundColor: colors.onPrimary },

  scanButton: {
    position: 'absolute',
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: RADII.round,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
