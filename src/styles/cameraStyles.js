import { CENTERED_COLUMN, RADII, SIZES } from './theme';
import { createThemedStyles } from './themedStyles';

// Keeps the handles inside their parent, which Android requires for touches, and away from the
// system's back gesture at the screen edges.
export const CROP_MARGIN = SIZES.touchTarget / 2;

export const useCameraStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden', borderRadius: RADII.card },
  controls: { ...CENTERED_COLUMN, gap: 12, padding: SIZES.gutter },
  row: { flexDirection: 'row' },
  sideControls: { width: 240 },
  problem: { ...CENTERED_COLUMN, flex: 1, justifyContent: 'center', padding: SIZES.gutter },
  shutter: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: RADII.round,
    borderWidth: 4,
    borderColor: colors.onCamera,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.onCamera,
  },
  disabledShutter: { opacity: 0.45 },

  cropStage: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SIZES.gutter },
  cropImageArea: { margin: CROP_MARGIN, overflow: 'hidden' },
  cropImage: { position: 'absolute' },
  cropShade: { position: 'absolute', inset: 0, borderColor: colors.scrim },
  cropOutline: { position: 'absolute', borderWidth: 2, borderColor: colors.cameraFrame },
  cropHandle: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cropHandleDot: {
    width: 24,
    height: 24,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.onCamera,
    backgroundColor: colors.cameraFrame,
  },
  mainAction: { flex: 1 },
}));
