import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Dialog } from '../components/Dialog';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { LoadingScreen } from '../components/LoadingScreen';
import { AwbEntry } from '../components/scanning/AwbEntry';
import { ScannerCamera } from '../components/scanning/ScannerCamera';
import { ScannerProblem } from '../components/scanning/ScannerProblem';
import { ScanNotice } from '../components/scanning/ScanNotice';
import { Screen } from '../components/Screen';
import { useWorkday } from '../hooks/useAgentQueries';
import { useAwbScanner } from '../hooks/useAwbScanner';
import { useScanningStyles } from '../styles/scanningStyles';
import { useScanStyles } from '../styles/scanStyles';

const TITLE = 'Scan';

function CameraLayout({ scanner }) {
  const styles = useScanStyles();
  const scanningStyles = useScanningStyles();
  const insets = useSafeAreaInsets();

  return (
    <Screen background="camera">
      <ScannerCamera scanner={scanner} />
      <Header
        isOverCamera
        title={TITLE}
        rightAction={scanner.camera.torchAction}
        style={styles.headerShade}
      />
      <View style={styles.target}>
        <View style={scanningStyles.frame} />
        <AppText color="onCamera" isCentered style={styles.hint}>
          Point at the barcode on the label
        </AppText>
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.sheetContent}>
            <ScanNotice scanner={scanner} />
            <AwbEntry scanner={scanner} label="Or type the AWB" buttonTitle="Open" />
          </View>
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

function ManualLayout({ scanner }) {
  return (
    <FormScreen header={<Header title={TITLE} />}>
      <ScannerProblem scanner={scanner} />
      <AwbEntry scanner={scanner} buttonTitle="Open" />
      <ScanNotice scanner={scanner} />
    </FormScreen>
  );
}

function TaskScanner({ navigation, tasks }) {
  const [scannedAwb, setScannedAwb] = useState(null);
  // One AWB can have a delivery and a pickup; `tasks` lists the open ones first.
  const findTask = (awb) => tasks.find((task) => task.awb === awb);
  // Derived on each render, so that a task that arrives after the scan still opens.
  const scannedTaskId = findTask(scannedAwb)?.id;
  const scanner = useAwbScanner({
    knownAwbs: tasks.map((task) => task.awb),
    isPaused: scannedAwb !== null,
    onAwb: acceptAwb,
  });
  const dismissAwb = () => setScannedAwb(null);

  useEffect(() => {
    if (scannedTaskId) navigation.replace('TaskDetail', { taskId: scannedTaskId });
  }, [navigation, scannedTaskId]);

  function acceptAwb(awb) {
    Keyboard.dismiss();
    scanner.setNotice(null);
    scanner.signalResult(findTask(awb) ? 'success' : 'warning');
    // A second frame can arrive before the render that pauses the scanner.
    setScannedAwb((currentAwb) => currentAwb ?? awb);
  }

  return (
    <>
      {scanner.camera.problem ? (
        <ManualLayout scanner={scanner} />
      ) : (
        <CameraLayout scanner={scanner} />
      )}
      {scannedAwb && !scannedTaskId && (
        <Dialog
          icon="help"
          tone="tertiary"
          title="Not on your run sheet"
          message={`${scannedAwb} is not one of your shipments today.`}
          onDismiss={dismissAwb}
          actions={[
            {
              title: 'Add to self-DRS',
              onPress: () => navigation.replace('SelfRunSheet', { awb: scannedAwb }),
            },
            { title: 'Dismiss', onPress: dismissAwb },
          ]}
        />
      )}
    </>
  );
}

export function ScanScreen({ navigation }) {
  const workdayQuery = useWorkday();

  if (!workdayQuery.data) return <LoadingScreen title={TITLE} queries={[workdayQuery]} />;
  return <TaskScanner navigation={navigation} tasks={workdayQuery.data.tasks} />;
}
