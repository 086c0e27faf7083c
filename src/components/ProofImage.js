import { useState } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaKind } from '../constants/enums';
import { MEDIA_PRESENTATION } from '../constants/taskPresentation';
import { useMediaUri } from '../hooks/useAgentQueries';
import { RADII } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { AppModal } from './AppModal';
import { Header } from './Header';
import { Screen } from './Screen';
import { Touchable } from './Touchable';

/** A thumbnail of a stored Media record, which opens full screen. */
export function ProofImage({ media, label = MEDIA_PRESENTATION[media.kind].label, size = 92 }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const uri = useMediaUri(media.path);
  const [isExpanded, setIsExpanded] = useState(false);
  // A signature is dark ink on a transparent background.
  const isSignature = media.kind === MediaKind.SIGNATURE;
  const collapse = () => setIsExpanded(false);

  function renderImage(resizeMode) {
    const style = [styles.image, isSignature && styles.paper];
    return uri && <Image source={{ uri }} resizeMode={resizeMode} style={style} />;
  }

  return (
    <>
      <Touchable
        label={`View ${label}`}
        onPress={() => setIsExpanded(true)}
        style={[styles.thumbnail, { width: size, height: size }]}
      >
        {renderImage(isSignature ? 'contain' : 'cover')}
      </Touchable>
      {isExpanded && (
        <AppModal label={label} onClose={collapse}>
          <Screen background="camera">
            <Header
              isOverCamera
              title={label}
              leftAction={{ icon: 'close', label: 'Close', onPress: collapse }}
            />
            <View style={[styles.image, { marginBottom: insets.bottom }]}>
              {renderImage('contain')}
            </View>
          </Screen>
        </AppModal>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  image: { flex: 1 },
  paper: { backgroundColor: colors.paper },
}));
