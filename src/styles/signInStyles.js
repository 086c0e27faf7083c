import { createThemedStyles } from './themedStyles';

export const useSignInStyles = createThemedStyles(() => ({
  hero: { alignItems: 'center', gap: 0, paddingBottom: 40 },
  compactHero: { paddingBottom: 20 },
  compactLogo: { marginTop: 0 },
  logo: { marginTop: 56, marginBottom: 10 },
  productName: { fontSize: 30, lineHeight: 38 },
  form: { gap: 18, paddingHorizontal: 8, paddingVertical: 12 },
}));
