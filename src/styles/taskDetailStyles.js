import { CENTERED_COLUMN, SIZES } from './theme';
import { createThemedStyles } from './themedStyles';

export const useTaskDetailStyles = createThemedStyles(() => ({
  content: { ...CENTERED_COLUMN, gap: 10, padding: SIZES.gutter },
  shrink: { flexShrink: 1 },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },

  contactCard: { gap: 3 },
  contactActions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
  contactAction: { flexGrow: 1, minWidth: '45%', minHeight: SIZES.touchTarget },

  shortcuts: { paddingVertical: 4 },

  history: { gap: 10 },
  attempt: { flexDirection: 'row', gap: 12 },
  attemptTexts: { flex: 1, gap: 2 },
  attachments: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },

  secondaryAction: { flexGrow: 1 },
  mainAction: { flexGrow: 3, flexShrink: 1 },
}));
