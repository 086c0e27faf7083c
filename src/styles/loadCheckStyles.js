import { RADII } from './theme';
import { createThemedStyles } from './themedStyles';

export const useLoadCheckStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: 8 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mainAction: { flex: 1 },
}));
