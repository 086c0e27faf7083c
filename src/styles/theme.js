/** Colours that do not follow the system setting: the header, the camera view and proof images. */
const FIXED_COLORS = {
  header: '#0F3D26',
  headerControl: '#315843',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#C9DDD1',
  headerSuccess: '#6EE7A0',
  headerWarning: '#FCD34D',
  onHeaderWarning: '#3B2A0A',
  headerError: '#FCA5A5',
  onHeaderError: '#451717',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  camera: '#14130F',
  cameraControl: '#3A3833',
  onCamera: '#FFFFFF',
  cameraFrame: '#6EE7A0',
  paper: '#FFFFFF',
  ink: '#0F172A',
  inkVariant: '#526074',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  logoPanel: '#2E6B4A',
  logoStamp: '#EA580C',
  // Google Maps keeps only the hue of a pin's colour.
  pinPending: '#0369A1',
  pinToVerify: '#7C3AED',
  pinDone: '#15803D',
  pinFailed: '#DC2626',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#0F3D26',
  onPrimary: '#FFFFFF',
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  border: '#E2E8F0',
  outline: '#8592A5',
  text: '#0F172A',
  textVariant: '#526074',
  success: '#166534',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  info: '#075985',
  infoContainer: '#E0F2FE',
  tertiary: '#5B21B6',
  tertiaryContainer: '#EDE9FE',
  neutral: '#526074',
  neutralContainer: '#F1F5F9',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: '#6EE7A0',
  onPrimary: '#052E16',
  background: '#0B1210',
  surface: '#151F1B',
  surfaceVariant: '#1E2A25',
  border: '#2A3832',
  outline: '#64766D',
  text: '#F1F5F3',
  textVariant: '#A3B3AB',
  success: '#86EFAC',
  successContainer: '#12351F',
  warning: '#FCD34D',
  warningContainer: '#3B2A0A',
  error: '#FCA5A5',
  errorContainer: '#451717',
  info: '#7DD3FC',
  infoContainer: '#0C3045',
  tertiary: '#C4B5FD',
  tertiaryContainer: '#2B1F55',
  neutral: '#A3B3AB',
  neutralContainer: '#1E2A25',
};

/** A tone is the name of a text colour that has a `<tone>Container` background. */
export const TONES = ['success', 'warning', 'error', 'info', 'tertiary', 'neutral'];

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const TYPOGRAPHY = {
  chip: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  input: { fontFamily: FONTS.medium, fontSize: 16 },
  title: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  header: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 25 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 30 },
  display: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32 },
};

export const RADII = { chip: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const SIZES = {
  gutter: 12,
  cardPadding: 14,
  touchTarget: 48,
  control: 52,
  formMaxWidth: 560,
  tabletMinWidth: 600,
};

export const CENTERED_COLUMN = { width: '100%', maxWidth: SIZES.formMaxWidth, alignSelf: 'center' };
