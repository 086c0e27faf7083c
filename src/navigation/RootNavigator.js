import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { ErrorState } from '../components/ErrorState';
import { StatusBarBackdrop } from '../components/Header';
import { Screen } from '../components/Screen';
import { SessionStatus } from '../constants/enums';
import { useAssignmentToasts } from '../hooks/useAssignmentToasts';
import { useDevice, useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useTrackingStatus } from '../hooks/useStatus';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DaySummaryScreen } from '../screens/DaySummaryScreen';
import { FailureScreen } from '../screens/FailureScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LoadCheckScreen } from '../screens/LoadCheckScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { PodCaptureScreen } from '../screens/PodCaptureScreen';
import { RunSheetScreen } from '../screens/RunSheetScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SelfRunSheetScreen } from '../screens/SelfRunSheetScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SyncQueueScreen } from '../screens/SyncQueueScreen';
import { TaskDetailScreen } from '../screens/TaskDetailScreen';
import { useColors } from '../styles/themedStyles';

const Stack = createNativeStackNavigator();

const AGENT_ROUTES = {
  Home: HomeScreen,
  RunSheet: RunSheetScreen,
  TaskDetail: TaskDetailScreen,
  SyncQueue: SyncQueueScreen,
  DaySummary: DaySummaryScreen,
  ChangePassword: ChangePasswordScreen,
  PodCapture: PodCaptureScreen,
  Failure: FailureScreen,
  Scan: ScanScreen,
  SelfRunSheet: SelfRunSheetScreen,
  LoadCheck: LoadCheckScreen,
};

function getRoutes({ status, hasSeenIntroduction }) {
  if (status !== SessionStatus.SIGNED_IN) {
    return { SignIn: SignInScreen };
  }
  return hasSeenIntroduction ? AGENT_ROUTES : { Permissions: PermissionsScreen };
}

export function RootNavigator() {
  const colors = useColors();
  const device = useDevice();
  const { session } = useServices();
  const { status } = useSession();
  const hasSeenIntroduction = useTrackingStatus((tracking) => tracking.hasSeenIntroduction);
  const isLoading = status === SessionStatus.LOADING;

  useAssignmentToasts();

  useEffect(() => {
    if (!isLoading) {
      device.splash.hide();
    }
  }, [device, isLoading]);

  if (isLoading) {
    return <Screen background="header" />;
  }

  if (status === SessionStatus.UNAVAILABLE) {
    return (
      <Screen>
        <StatusBarBackdrop />
        <ErrorState
          title="Doorstamp could not open its storage"
          message="Nothing was deleted. Free some space on this phone, then retry."
          onRetry={() => session.restore()}
        />
      </Screen>
    );
  }

  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(getRoutes({ status, hasSeenIntroduction })).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
