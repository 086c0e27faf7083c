import { CENTERED_COLUMN } from './theme';
import { createThemedStyles } from './themedStyles';

export const usePermissionsStyles = createThemedStyles((colors) => ({
  introduction: { ...CENTERED_COLUMN, gap: 4, padding: 8 },
  currentStep: { borderColor: colors.primary, borderWidth: 2 },
}));
