import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useScanningStyles } from '../../styles/scanningStyles';
import { SIZES } from '../../styles/theme';
import { AppText } from '../AppText';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { AwbEntry } from './AwbEntry';
import { ScannerCamera } from './ScannerCamera';
import { ScannerProblem } from './ScannerProblem';
import { ScanNotice } from './ScanNotice';

const VIEWPORT_FRACTION = 0.22;
const LARGE_VIEWPORT_FRACTION = 0.36;

function Viewport({ scanner, height }) {
  const styles = useScanningStyles();
  // On a small phone the keyboard would cover the field below the camera.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (scanner.camera.problem) {
    return isKeyboardVisible ? null : <ScannerProblem scanner={scanner} />;
  }
  return (
    // The wrapper collapses, not the viewport: a camera view without a size has no surface to run on.
    <View collapsable={false} style={isKeyboardVisible && styles.collapsedWrapper}>
      <View style={[styles.viewport, { height }]}>
        <ScannerCamera scanner={scanner} />
        <View style={styles.frame} />
      </View>
    </View>
  );
}

function ListMessage({ title, message }) {
  const styles = useScanningStyles();

  return (
    <View style={styles.listMessage}>
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textVariant" isCentered>
        {message}
      </AppText>
    </View>
  );
}

/** Continuous scanning above a list, or beside it in landscape. `list` is FlatList props. */
export function ScanListScreen({
  title,
  subtitle,
  scanner,
  entryTitle,
  list,
  emptyText,
  children,
}) {
  const styles = useScanningStyles();
  const { width, height } = useWindowDimensions();
  const isWide = width > height && width >= SIZES.tabletMinWidth;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const viewportHeight =
    height * (isWide && !isShortWindow ? LARGE_VIEWPORT_FRACTION : VIEWPORT_FRACTION);

  return (
    <Screen>
      <Header title={title} subtitle={subtitle} rightAction={scanner.camera.torchAction} />
      <View style={[styles.listBody, isWide && styles.wideListBody]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={isWide ? styles.pane : styles.scannerPane}
          contentContainerStyle={styles.scannerPaneContent}
        >
          <Viewport scanner={scanner} height={viewportHeight} />
          <AwbEntry scanner={scanner} buttonTitle={entryTitle} isLabelHidden />
          {!isWide && <ScanNotice scanner={scanner} />}
        </ScrollView>
        <View style={[styles.listPane, isWide && styles.sideListPane]}>
          {isWide && scanner.notice && (
            <View style={styles.sideNotice}>
              <ScanNotice scanner={scanner} />
            </View>
          )}
          <FlatList
            keyboardShouldPersistTaps="handled"
            // Without a soft keyboard, a drag would only take the focus from a wedge scanner.
            keyboardDismissMode={isKeyboardVisible ? 'on-drag' : 'none'}
            contentContainerStyle={styles.listContent}
            ListEmptyComponent={<ListMessage {...emptyText} />}
            {...list}
          />
        </View>
      </View>
      {children}
    </Screen>
  );
}
