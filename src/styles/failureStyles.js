import { RADII, SIZES } from './theme';
import { createThemedStyles } from './themedStyles';

export const PHOTO_SIZE = 100;

export const useFailureStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  removePhotoTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
  removePhotoCircle: { padding: 4, borderRadius: RADII.round, backgroundColor: colors.scrim },
  addPhoto: {
    minWidth: PHOTO_SIZE,
    minHeight: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidAddPhoto: { borderColor: colors.error },
  dateOption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SIZES.cardPadding,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDateOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
