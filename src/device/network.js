import NetInfo from '@react-native-community/netinfo';

// The library's own reachability check would poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A private network can reach the server without passing Android's internet validation.
const isConnected = (state) => state.isConnected !== false;

export const network = {
  isConnected: async () => isConnected(await NetInfo.fetch()),
  subscribe(listener) {
    let previous = null;
    // NetInfo also reports changes such as signal strength, which are no reason to sync.
    return NetInfo.addEventListener((state) => {
      const hasChanged = !previous || isConnected(state) !== isConnected(previous);
      const hasBecomeReachable = state.isInternetReachable && !previous?.isInternetReachable;
      previous = state;
      if (hasChanged || hasBecomeReachable) listener({ isConnected: isConnected(state) });
    });
  },
};
