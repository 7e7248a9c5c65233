import NetInfo from '@react-native-community/netinfo';

// Our own server's answers say whether it is in reach, so no third party is asked.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (listener: (isConnected: boolean) => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
