import { createThemedStyles } from './themedStyles';

export const useDaySummaryStyles = createThemedStyles(() => ({
  overview: { gap: 10 },
}));
