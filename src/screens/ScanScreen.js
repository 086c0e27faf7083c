import { useRef, useState } from 'react';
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
  const [unknownAwb, setUnknownAwb] = useState(null);
  // Frames keep arriving during the transition to the next screen.
  const isLeavingRef = useRef(false);
  const scanner = useAwbScanner({
    knownAwbs: tasks.map((task) => task.awb),
    isPaused: unknownAwb !== null,
    onAwb: openAwb,
  });
  const dismissUnknownAwb = () => setUnknownAwb(null);

  function replaceScreen(name, params) {
    isLeavingRef.current = true;
    setUnknownAwb(null);
    navigation.replace(name, params);
  }

  function openAwb(awb) {
    if (isLeavingRef.current) return;
    // One AWB can have a delivery and a pickup; `tasks` lists the open ones first.
    const task = tasks.find((candidate) => candidate.awb === awb);
    Keyboard.dismiss();
    scanner.setNotice(null);
    scanner.signalResult(task ? 'success' : 'warning');
    if (task) replaceScreen('TaskDetail', { taskId: task.id });
    else setUnknownAwb(awb);
  }

  return (
    <>
      {scanner.camera.problem ? (
        <ManualLayout scanner={scanner} />
      ) : (
        <CameraLayout scanner={scanner} />
      )}
      {unknownAwb && (
        <Dialog
          icon="help"
          tone="tertiary"
          title="Not on your run sheet"
          message={`${unknownAwb} is not one of your shipments today.`}
          onDismiss={dismissUnknownAwb}
          actions={[
            {
              title: 'Add to self-DRS',
              onPress: () => replaceScreen('SelfRunSheet', { awb: unknownAwb }),
            },
            { title: 'Dismiss', onPress: dismissUnknownAwb },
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
