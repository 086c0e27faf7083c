import { CENTERED_COLUMN, RADII, SIZES } from './theme';
import { createThemedStyles } from './themedStyles';

export const useScanStyles = createThemedStyles((colors) => ({
  headerShade: { backgroundColor: colors.scrim },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 16 },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.scrim,
  },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  sheetContent: { ...CENTERED_COLUMN, gap: 12, padding: 16, paddingBottom: SIZES.gutter + 8 },
}));
