import NetInfo from '@react-native-community/netinfo';

// Left alone, the library would poll a third party's server to judge the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with the present state, then with each change. Returns a function that stops it. */
export const onConnection = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
